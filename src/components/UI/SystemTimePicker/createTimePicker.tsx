import type DateTimePicker from '@react-native-community/datetimepicker';
import {useCallback, useState, type ComponentType} from 'react';
import {Platform} from 'react-native';
import {
  createReferenceDate,
  formatAlarmTime,
} from '../../../domain/alarms/alarmFormat';
import {colors} from '../../../theme';
import AlarmTime from '../../Features/Alarms/AlarmTime';
import type {TimePickerProps} from '../../platformComponents';
import TapTarget from '../TapTarget';
import styles from './styles';

function getTimeOfDay(date: Date) {
  return {hour: date.getHours(), minute: date.getMinutes()};
}

/** A spinner on iOS. On Android the large time opens the system's dialog. */
export function createTimePicker(
  SystemPicker: typeof DateTimePicker,
  platformName = Platform.OS,
): ComponentType<TimePickerProps> {
  function SpinnerPicker({hour, minute, onChange}: TimePickerProps) {
    return (
      <SystemPicker
        mode="time"
        display="spinner"
        themeVariant="dark"
        textColor={colors.text}
        value={createReferenceDate({hour, minute})}
        onValueChange={(_event, date) => onChange(getTimeOfDay(date))}
        style={styles.spinner}
      />
    );
  }

  function DialogPicker({
    hour,
    minute,
    uses24HourClock,
    onChange,
  }: TimePickerProps) {
    const [isOpen, setIsOpen] = useState(false);
    // The library resets the open dialog whenever a callback changes.
    const closeDialog = useCallback(() => setIsOpen(false), []);
    const confirmTime = useCallback(
      (_event: unknown, date: Date) => {
        setIsOpen(false);
        onChange(getTimeOfDay(date));
      },
      [onChange],
    );

    return (
      <>
        <TapTarget
          label={`Time, ${formatAlarmTime({hour, minute}, uses24HourClock)}`}
          onPress={() => setIsOpen(true)}
          style={styles.dialogButton}>
          <AlarmTime hour={hour} minute={minute} variant="timeMedium" />
        </TapTarget>
        {isOpen && (
          <SystemPicker
            mode="time"
            is24Hour={uses24HourClock}
            value={createReferenceDate({hour, minute})}
            onValueChange={confirmTime}
            onDismiss={closeDialog}
          />
        )}
      </>
    );
  }

  return platformName === 'android' ? DialogPicker : SpinnerPicker;
}
