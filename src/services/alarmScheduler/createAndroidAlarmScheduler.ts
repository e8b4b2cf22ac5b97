import {getAlarmTitle, RING_TIMEOUT_SEC} from '../../domain/alarms/alarm';
import {formatSnoozeLabel} from '../../domain/alarms/alarmFormat';
import type {
  AlarmClockPermissions,
  AlarmClockPlan,
  AlarmClockStatus,
  AlarmClockText,
} from '../../native/alarmClockFormats';
import type {Spec} from '../../native/NativeAlarmClockAndroid';
import type {AlarmScheduler} from './AlarmScheduler';
import type {AlarmSoundFiles} from './sounds/AlarmSoundFiles';

const TEXT: AlarmClockText = {
  ringingChannelName: 'Ringing alarms',
  ringingBody: '{time}',
  stopLabel: 'Stop',
  missedChannelName: 'Missed alarms',
  missedBody: 'Missed alarm at {time}',
};

export function createAndroidAlarmScheduler(
  alarmClock: Spec,
  soundFiles: AlarmSoundFiles,
): AlarmScheduler {
  return {
    async getAccess() {
      const permissions: AlarmClockPermissions = JSON.parse(
        await alarmClock.getPermissions(),
      );
      return {
        path: 'alarmClock',
        isAlarmKitDenied: false,
        canScheduleExactly: permissions.canScheduleExactAlarms,
        canUseFullScreen: permissions.canUseFullScreenIntent,
      };
    },

    // Android grants both permissions in Settings only.
    async requestAccess() {},

    openSettings: page => alarmClock.openPermissionSettings(page),

    async getReport() {
      const statuses: AlarmClockStatus[] = JSON.parse(
        await alarmClock.getAlarmStatuses(),
      );
      return {type: 'statuses', statuses};
    },

    async applyAlarms(alarms) {
      const files = await soundFiles.listPreparedFiles();
      const plan: AlarmClockPlan = {
        version: 1,
        alarms: alarms.map(alarm => ({
          id: alarm.id,
          armedAtSec: alarm.armedAtSec,
          hour: alarm.hour,
          minute: alarm.minute,
          repeatDays: alarm.repeatDays,
          dueDate: alarm.dueDate,
          title: getAlarmTitle(alarm),
          snoozeLabel: formatSnoozeLabel(alarm),
          snoozeMin: alarm.snoozeMin,
          fadeInSec: alarm.fadeInSec,
          soundPath: files.get(alarm.soundId)?.path ?? null,
        })),
        ringTimeoutSec: RING_TIMEOUT_SEC,
        text: TEXT,
      };
      await alarmClock.applyAlarmPlan(JSON.stringify(plan));
    },

    sendResponse: ({alarmId, action}) =>
      action === 'snooze'
        ? alarmClock.snoozeAlarm(alarmId)
        : alarmClock.stopAlarm(alarmId),

    prepareSounds: sources => soundFiles.prepareFiles(sources),

    subscribe(listener) {
      alarmClock.onAlarmStatusChange(listener);
      soundFiles.subscribe(listener);
    },
  };
}
