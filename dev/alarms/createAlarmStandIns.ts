import type {TimelineEntry} from '../../src/domain/alarms/alarmTimeline';
import type {AlarmKitStatus} from '../../src/native/alarmKitFormats';
import type {Spec} from '../../src/native/NativeAlarmKitIOS';
import {createIosAlarmScheduler} from '../../src/services/alarmScheduler/createIosAlarmScheduler';
import {AlarmSoundFiles} from '../../src/services/alarmScheduler/sounds/AlarmSoundFiles';
import {RISING_EXCERPT} from '../../src/services/alarmScheduler/sounds/encodeExcerpt';
import type {AudioEngine} from '../../src/services/audioEngine/AudioEngine';
import type {LockScreenWidget} from '../../src/services/lockScreenWidget/LockScreenWidget';
import {createNotificationScheduler} from '../../src/services/notificationScheduler/createNotificationScheduler';
import {CacheFileStorage} from '../downloads/CacheFileStorage';
import {previewNotificationCenter} from '../notifications/previewNotificationCenter';
import {PreviewSetting} from '../system/PreviewSetting';

export const widgetEntries = new PreviewSetting<TimelineEntry[]>(
  'widgetEntries',
  [],
);

const EMPTY_STATUS: AlarmKitStatus = {alertingAlarmIds: [], responses: []};

// As on an iPhone before iOS 26, so the real scheduler rings through notifications.
const unavailableAlarmKit: Spec = {
  getAuthorization: async () => 'unavailable',
  requestAuthorization: async () => 'unavailable',
  applyAlarmPlan: async () => {},
  getAlarmStatus: async () => JSON.stringify(EMPTY_STATUS),
  stopAlert: async () => {},
  onAlarmStatusChange: () => ({remove() {}}),
};

export function createAlarmStandIns(audioEngine: AudioEngine) {
  const notificationScheduler = createNotificationScheduler(
    previewNotificationCenter,
  );
  const alarmScheduler = createIosAlarmScheduler(
    unavailableAlarmKit,
    notificationScheduler,
    new AlarmSoundFiles(
      new CacheFileStorage('alarm-sounds'),
      audioEngine,
      RISING_EXCERPT,
    ),
  );
  const lockScreenWidget: LockScreenWidget = {
    setNextAlarm: async ({entries}) => widgetEntries.setValue(entries),
  };
  return {notificationScheduler, alarmScheduler, lockScreenWidget};
}
