import type * as ReactNativeFs from 'react-native-fs';
import type {Spec as AlarmClock} from '../../native/NativeAlarmClockAndroid';
import type {Spec as AlarmKit} from '../../native/NativeAlarmKitIOS';
import type {AudioEngine} from '../audioEngine/AudioEngine';
import {
  createFileStorage,
  type FileSystem,
} from '../fileStorage/createFileStorage';
import type {NotificationScheduler} from '../notificationScheduler/NotificationScheduler';
import type {AlarmScheduler} from './AlarmScheduler';
import {createAndroidAlarmScheduler} from './createAndroidAlarmScheduler';
import {createIosAlarmScheduler} from './createIosAlarmScheduler';
import {AlarmSoundFiles} from './sounds/AlarmSoundFiles';
import {LOOPING_EXCERPT, RISING_EXCERPT} from './sounds/encodeExcerpt';

interface AlarmSchedulerOptions {
  /** Null on iOS. */
  alarmClock: AlarmClock | null | undefined;
  /** Null on Android. */
  alarmKit: AlarmKit | null | undefined;
  fileSystem: FileSystem &
    Pick<
      typeof ReactNativeFs,
      'DocumentDirectoryPath' | 'LibraryDirectoryPath'
    >;
  audioEngine: Pick<AudioEngine, 'decodeSource'>;
  notificationScheduler: NotificationScheduler;
}

export function createAlarmScheduler({
  alarmClock,
  alarmKit,
  fileSystem,
  audioEngine,
  notificationScheduler,
}: AlarmSchedulerOptions): AlarmScheduler {
  if (alarmClock) {
    const path = `${fileSystem.DocumentDirectoryPath}/alarm-sounds`;
    const storage = createFileStorage(fileSystem, path);
    return createAndroidAlarmScheduler(
      alarmClock,
      new AlarmSoundFiles(storage, audioEngine, LOOPING_EXCERPT),
    );
  }
  if (alarmKit) {
    // The only writable directory in which iOS looks for an alert's sound.
    const path = `${fileSystem.LibraryDirectoryPath}/Sounds`;
    const storage = createFileStorage(fileSystem, path);
    return createIosAlarmScheduler(
      alarmKit,
      notificationScheduler,
      new AlarmSoundFiles(storage, audioEngine, RISING_EXCERPT),
    );
  }
  throw new Error('Expected alarmClock or alarmKit, received neither');
}
