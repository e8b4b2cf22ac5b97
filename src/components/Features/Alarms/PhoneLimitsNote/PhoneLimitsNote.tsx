import {View} from 'react-native';
import type {AlarmPath} from '../../../../domain/alarms/alarmReport';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectAlarmAccess} from '../../../../redux/selectors/alarms';
import {alarmSettingsPageRequested} from '../../../../redux/slice/alarmsSlice';
import PillButton from '../../../UI/PillButton';
import Typography from '../../../UI/Typography';
import styles from './styles';

const NOTES: Record<AlarmPath, string> = {
  alarmClock:
    'Rings with the full fade-in at your phone’s alarm volume, even in silent mode.',
  alarmKit:
    'Rings at your ringer volume, even in silent mode or a Focus. The full fade-in plays on the ringing screen: tap Open.',
  notification:
    'The fade-in plays on the ringing screen, at media volume. The notification sounds for 30 s at ringer volume, and silent mode mutes it.',
};

/** What this phone can and cannot do when the alarm rings. */
export default function PhoneLimitsNote() {
  const dispatch = useAppDispatch();
  const access = useAppSelector(selectAlarmAccess);
  if (!access) {
    return null;
  }
  return (
    <View style={styles.note}>
      <Typography variant="caption" color="textSecondary">
        {NOTES[access.path]}
      </Typography>
      {access.isAlarmKitDenied && (
        <PillButton
          title="Allow Alarms to ring in silent mode"
          size="chip"
          variant="accent"
          onPress={() => dispatch(alarmSettingsPageRequested('alarmKit'))}
        />
      )}
    </View>
  );
}
