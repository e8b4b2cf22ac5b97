import {View} from 'react-native';
import {formatAlarmTime} from '../../../../domain/alarms/alarmFormat';
import type {TimeOfDay} from '../../../../domain/time/wallClock';
import {useAppSelector} from '../../../../redux/hooks';
import {selectUses24HourClock} from '../../../../redux/selectors/app';
import type {ColorRole} from '../../../../theme';
import Typography from '../../../UI/Typography';
import styles from './styles';

interface AlarmTimeProps extends TimeOfDay {
  variant: 'timeSmall' | 'timeMedium' | 'timeLarge';
  color?: ColorRole;
}

/** Large digits, followed by a small AM or PM on a 12-hour clock. */
export default function AlarmTime({
  hour,
  minute,
  variant,
  color,
}: AlarmTimeProps) {
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const time = formatAlarmTime({hour, minute}, uses24HourClock);
  const [digits, period] = time.split(' ');
  return (
    <View style={styles.row}>
      <Typography variant={variant} color={color} aria-label={time}>
        {digits}
      </Typography>
      {period && (
        <Typography
          aria-hidden
          variant={variant === 'timeSmall' ? 'body' : 'heading'}
          color={color}
          maxFontSizeMultiplier={1}>
          {period}
        </Typography>
      )}
    </View>
  );
}
