import {formatAlarmTime} from '../../../../domain/alarms/alarmFormat';
import type {TimeOfDay} from '../../../../domain/time/wallClock';
import {useAppSelector} from '../../../../redux/hooks';
import {selectUses24HourClock} from '../../../../redux/selectors/app';
import {typography, type ColorRole} from '../../../../theme';
import Typography from '../../../UI/Typography';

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
  const [digits, period] = formatAlarmTime(
    {hour, minute},
    uses24HourClock,
  ).split(' ');
  return (
    <Typography variant={variant} color={color} numberOfLines={1}>
      {digits}
      {period && (
        <Typography
          variant={variant === 'timeSmall' ? 'body' : 'heading'}
          color={color}
          maxFontSizeMultiplier={1}
          style={{lineHeight: typography[variant].lineHeight}}>
          {` ${period}`}
        </Typography>
      )}
    </Typography>
  );
}
