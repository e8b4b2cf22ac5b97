import type {UnknownAction} from '@reduxjs/toolkit';
import BellOff from 'lucide-react-native/icons/bell-off';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectAlarmProblem,
  type AlarmProblem,
} from '../../../../redux/selectors/alarms';
import {
  alarmSchedulingRetried,
  alarmSettingsPageRequested,
} from '../../../../redux/slice/alarmsSlice';
import {
  notificationPermissionRequested,
  notificationSettingsRequested,
} from '../../../../redux/slice/notificationsSlice';
import Banner from '../../../UI/Banner';

const BANNERS: Record<
  AlarmProblem,
  {message: string; action: UnknownAction; title?: string}
> = {
  notificationsDenied: {
    message: 'Alarms can’t ring while notifications are off for this app.',
    action: notificationSettingsRequested('notifications'),
  },
  notificationsNotRequested: {
    message: 'Alarms can’t ring until you allow notifications.',
    action: notificationPermissionRequested(),
    title: 'Allow',
  },
  exactAlarm: {
    message: 'Alarms can’t ring on time until you allow “Alarms & reminders”.',
    action: alarmSettingsPageRequested('exactAlarm'),
  },
  schedulingFailed: {
    message: 'Your alarms couldn’t be set, so they may not ring.',
    action: alarmSchedulingRetried(),
    title: 'Try again',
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
  const {message, action, title = 'Open Settings'} = BANNERS[problem];
  return (
    <Banner
      icon={BellOff}
      variant="warning"
      message={message}
      button={{title, onPress: () => dispatch(action)}}
    />
  );
}
