import type {AudioEngine} from './audioEngine/AudioEngine';
import type {KeyValueStorage} from './keyValueStorage/KeyValueStorage';
import type {SystemMonitor} from './systemMonitor/SystemMonitor';

/** Everything that the app needs from the device. */
export interface Services {
  audioEngine: AudioEngine;
  keyValueStorage: KeyValueStorage;
  systemMonitor: SystemMonitor;
}
