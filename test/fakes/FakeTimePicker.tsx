import {TextInput} from 'react-native';
import type {TimePickerProps} from '../../src/components/platformComponents';
import {formatAlarmTime} from '../../src/domain/alarms/alarmFormat';

/** A field labelled "Time" that takes a 24-hour time such as "06:30". */
export default function FakeTimePicker({
  hour,
  minute,
  uses24HourClock,
  onChange,
}: TimePickerProps) {
  return (
    <TextInput
      aria-label="Time"
      value={formatAlarmTime({hour, minute}, uses24HourClock)}
      onChangeText={text =>
        onChange({
          hour: Number(text.slice(0, 2)),
          minute: Number(text.slice(3)),
        })
      }
    />
  );
}
