import {isRinging, type Alarm} from '../../domain/alarms/alarm';
import {
  listAlarmNotifications,
  listMissedNotifications,
} from '../../domain/alarms/alarmNotifications';
import {getFadeEndSec, isDue} from '../../domain/alarms/alarmTransitions';
import {SECOND_MS} from '../../domain/time/units';
import type {
  AlarmKitAuthorization,
  AlarmKitStatus,
} from '../../native/alarmKitFormats';
import type {Spec} from '../../native/NativeAlarmKitIOS';
import type {NotificationScheduler} from '../notificationScheduler/NotificationScheduler';
import {createAlarmKitPlan} from './alarmKitPlan';
import type {AlarmScheduler} from './AlarmScheduler';
import type {AlarmSoundFiles} from './sounds/AlarmSoundFiles';

const BUNDLED_SOUND_FILE_NAME = 'morning-bells.wav';

/** Rings through AlarmKit where it is authorized, otherwise through notifications. */
export function createIosAlarmScheduler(
  alarmKit: Spec,
  notificationScheduler: NotificationScheduler,
  soundFiles: AlarmSoundFiles,
): AlarmScheduler {
  const getAuthorization = () =>
    alarmKit.getAuthorization() as Promise<AlarmKitAuthorization>;

  /** Snooze would have no effect on these. */
  function dismissHandledNotifications(alarms: Alarm[]) {
    const nowSec = Date.now() / SECOND_MS;
    const dueAlarmIds = new Set(
      alarms.filter(alarm => isDue(alarm, nowSec)).map(({id}) => id),
    );
    return notificationScheduler.dismissDelivered(
      request => request.kind === 'alarm' && !dueAlarmIds.has(request.alarmId),
    );
  }

  /** Silences the system while the ringing screen fades in. */
  async function silenceFadingAlarms(alarms: Alarm[]) {
    const fadingAlarms = alarms.filter(
      alarm =>
        isRinging(alarm) && Date.now() < getFadeEndSec(alarm) * SECOND_MS,
    );
    for (const {id} of fadingAlarms) {
      await alarmKit.stopAlert(id);
    }
  }

  return {
    async getAccess() {
      const authorization = await getAuthorization();
      return {
        path: authorization === 'authorized' ? 'alarmKit' : 'notification',
        isAlarmKitDenied: authorization === 'denied',
        canScheduleExactly: true,
        canUseFullScreen: true,
      };
    },

    async requestAccess() {
      if ((await getAuthorization()) === 'notDetermined') {
        await alarmKit.requestAuthorization();
      }
    },

    // iOS has one Settings page for all of an app's permissions.
    openSettings: () => notificationScheduler.openSettings('notifications'),

    async getReport() {
      const status: AlarmKitStatus = JSON.parse(
        await alarmKit.getAlarmStatus(),
      );
      return {type: 'alerts', ...status};
    },

    async applyAlarms(alarms) {
      const files = await soundFiles.listPreparedFiles();
      const getSoundFileName = (soundId: string) =>
        files.get(soundId)?.fileName ?? BUNDLED_SOUND_FILE_NAME;
      const usesAlarmKit = (await getAuthorization()) === 'authorized';
      const nowMs = Date.now();

      const replaceNotifications = (notifiedAlarms: Alarm[]) =>
        notificationScheduler.replaceNotifications('alarms', [
          ...listMissedNotifications(alarms),
          ...listAlarmNotifications(notifiedAlarms, getSoundFileName, nowMs),
        ]);

      if (usesAlarmKit) {
        const plan = createAlarmKitPlan(alarms, getSoundFileName, nowMs);
        try {
          await alarmKit.applyAlarmPlan(JSON.stringify(plan));
        } catch (error) {
          // It may hold some of the alarms, but ringing twice is better than never.
          await replaceNotifications(alarms);
          throw error;
        }
      }
      await replaceNotifications(usesAlarmKit ? [] : alarms);
      // Last, so that an alert ends only after its backup has been scheduled.
      await silenceFadingAlarms(alarms);
      await dismissHandledNotifications(alarms);
    },

    sendResponse: ({alarmId}) => alarmKit.stopAlert(alarmId),

    prepareSounds: sources => soundFiles.prepareFiles(sources),

    subscribe(listener) {
      alarmKit.onAlarmStatusChange(listener);
      soundFiles.subscribe(listener);
    },
  };
}
