import {View} from 'react-native';
import {
  formatWeekday,
  listWeekdays,
} from '../../../../domain/alarms/alarmFormat';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import {useAppSelector} from '../../../../redux/hooks';
import {selectFirstWeekday} from '../../../../redux/selectors/app';
import {CONTROL_VARIANTS} from '../../../UI/controlVariants';
import TapTarget from '../../../UI/TapTarget';
import Typography from '../../../UI/Typography';
import styles from './styles';

interface RepeatDayPickerProps {
  repeatDays: number[];
  onChange(repeatDays: number[]): void;
}

export default function RepeatDayPicker({
  repeatDays,
  onChange,
}: RepeatDayPickerProps) {
  const firstWeekday = useAppSelector(selectFirstWeekday);
  const isNarrow = useIsNarrow();

  function toggleDay(weekday: number) {
    onChange(
      repeatDays.includes(weekday)
        ? repeatDays.filter(other => other !== weekday)
        : [...repeatDays, weekday].sort(),
    );
  }

  return (
    <View style={[styles.row, isNarrow && styles.narrowRow]}>
      {listWeekdays(firstWeekday).map(weekday => {
        const name = formatWeekday(weekday);
        const isChecked = repeatDays.includes(weekday);
        const {surface, color} =
          CONTROL_VARIANTS[isChecked ? 'primary' : 'secondary'];
        return (
          <TapTarget
            key={weekday}
            label={`Repeat on ${name}`}
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => toggleDay(weekday)}
            style={styles.target}>
            <View style={[styles.day, surface]}>
              <Typography color={color} maxFontSizeMultiplier={1.4}>
                {name.charAt(0)}
              </Typography>
            </View>
          </TapTarget>
        );
      })}
    </View>
  );
}
