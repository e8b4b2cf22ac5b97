import type {UnknownAction} from '@reduxjs/toolkit';
import BellOff from 'lucide-react-native/icons/bell-off';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectAlarmProblem,
  type AlarmProblem,
} from '../../../../redux/selectors/alarms';
import {alarmSettingsPageRequested} from '../../../../redux/slice/alarmsSlice';
import {notificationSettingsRequested} from '../../../../redux/slice/notificationsSlice';
import Banner from '../../../UI/Banner';

const BANNERS: Record<AlarmProblem, {message: string; action: UnknownAction}> =
  {
    notificationsDenied: {
      message: 'Alarms can’t ring while notifications are off for this app.',
      action: notificationSettingsRequested('notifications'),
    },
    exactAlarm: {
      message:
        'Alarms can’t ring on time until you allow “Alarms & reminders”.',
      action: alarmSettingsPageRequested('exactAlarm'),
    },
    fullScreen: {
      message:
        'Alarms will ring, but can’t fill the lock screen until you allow full-screen notifications.',
      action: alarmSettingsPageRequested('fullScreenIntent'),
    },
    notificationLimit: {
      message:
        'Too many alarms are on, so some won’t ring. Turn a few off, or allow Alarms in Settings.',
      action: alarmSettingsPageRequested('alarmKit'),
    },
  };

export default function AlarmProblemBanner() {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectAlarmProblem);
  if (!problem) {
    return null;
  }
  const {message, action} = BANNERS[problem];
  return (
    <Banner
      icon={BellOff}
      variant="warning"
      message={message}
      button={{title: 'Open Settings', onPress: () => dispatch(action)}}
    />
  );
}
