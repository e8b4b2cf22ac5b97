import type {AlarmScheduler} from './alarmScheduler/AlarmScheduler';
import type {AppBlocker} from './appBlocker/AppBlocker';
import type {AudioEngine} from './audioEngine/AudioEngine';
import type {FileStorage} from './fileStorage/FileStorage';
import type {KeyValueStorage} from './keyValueStorage/KeyValueStorage';
import type {LockScreenWidget} from './lockScreenWidget/LockScreenWidget';
import type {NetworkMonitor} from './networkMonitor/NetworkMonitor';
import type {NotificationScheduler} from './notificationScheduler/NotificationScheduler';
import type {SoundDownloader} from './soundDownloader/SoundDownloader';
import type {SystemMonitor} from './systemMonitor/SystemMonitor';

/** Everything that the app needs from the device. */
export interface Services {
  audioEngine: AudioEngine;
  keyValueStorage: KeyValueStorage;
  alarmScheduler: AlarmScheduler;
  appBlocker: AppBlocker;
  fileStorage: FileStorage;
  lockScreenWidget: LockScreenWidget;
  networkMonitor: NetworkMonitor;
  notificationScheduler: NotificationScheduler;
  soundDownloader: SoundDownloader;
  systemMonitor: SystemMonitor;
}
