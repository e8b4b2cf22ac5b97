import Info from 'lucide-react-native/icons/info';
import type {AlarmPath} from '../../../../domain/alarms/alarmReport';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectAlarmAccess} from '../../../../redux/selectors/alarms';
import {alarmSettingsPageRequested} from '../../../../redux/slice/alarmsSlice';
import Banner from '../../../UI/Banner';

const NOTES: Record<AlarmPath, string> = {
  alarmClock:
    'Rings with the full fade-in at your phone’s alarm volume, even in silent mode.',
  alarmKit:
    'Rings at your ringer volume, even in silent mode or a Focus. The full fade-in plays on the ringing screen: tap Open.',
  notification:
    'The fade-in plays on the ringing screen. The notification itself sounds for 30 seconds at your phone’s volume, and silent mode mutes it.',
};

/** What this phone can and cannot do when the alarm rings. */
export default function PhoneLimitsNote() {
  const dispatch = useAppDispatch();
  const access = useAppSelector(selectAlarmAccess);
  if (!access) {
    return null;
  }
  const settingsButton = {
    title: 'Allow Alarms in Settings',
    onPress: () => dispatch(alarmSettingsPageRequested('alarmKit')),
  };
  return (
    <Banner
      icon={Info}
      message={NOTES[access.path]}
      button={access.isAlarmKitDenied ? settingsButton : undefined}
    />
  );
}
