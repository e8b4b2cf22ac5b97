import type {AlarmScheduler} from '../../src/services/alarmScheduler/AlarmScheduler';
import {createAndroidAlarmScheduler} from '../../src/services/alarmScheduler/createAndroidAlarmScheduler';
import {createIosAlarmScheduler} from '../../src/services/alarmScheduler/createIosAlarmScheduler';
import {AlarmSoundFiles} from '../../src/services/alarmScheduler/sounds/AlarmSoundFiles';
import type {ExcerptShape} from '../../src/services/alarmScheduler/sounds/encodeExcerpt';
import type {AudioEngine} from '../../src/services/audioEngine/AudioEngine';
import type {NotificationScheduler} from '../../src/services/notificationScheduler/NotificationScheduler';
import {FakeAlarmClock} from './FakeAlarmClock';
import {FakeAlarmKit} from './FakeAlarmKit';
import {FakeFileStorage} from './FakeFileStorage';

// Keeps screen tests fast. The real shapes have their own tests.
const SHORT_EXCERPT: ExcerptShape = {
  getDurationSec: () => 0.01,
  getGain: () => 1,
};

/** The native side of alarms, under the phone's own schedulers. */
export class FakeAlarmSystem {
  platform: 'ios' | 'android' = 'ios';
  readonly alarmKit = new FakeAlarmKit();
  readonly alarmClock = new FakeAlarmClock();
  readonly soundStorage = new FakeFileStorage();

  createScheduler(
    audioEngine: Pick<AudioEngine, 'decodeSource'>,
    notificationScheduler: NotificationScheduler,
  ): AlarmScheduler {
    const files = new AlarmSoundFiles(
      this.soundStorage,
      audioEngine,
      SHORT_EXCERPT,
    );
    return this.platform === 'android'
      ? createAndroidAlarmScheduler(this.alarmClock, files)
      : createIosAlarmScheduler(this.alarmKit, notificationScheduler, files);
  }
}
