import {createAppBlocker} from '../../src/services/appBlocker/createAppBlocker';
import {GraphAudioEngine} from '../../src/services/audioEngine/GraphAudioEngine';
import {createNotificationScheduler} from '../../src/services/notificationScheduler/createNotificationScheduler';
import type {Services} from '../../src/services/Services';
import {FakeAlarmSystem} from '../fakes/FakeAlarmSystem';
import {FakeAudioOutput} from '../fakes/FakeAudioOutput';
import {FakeFileStorage} from '../fakes/FakeFileStorage';
import {FakeKeyValueStorage} from '../fakes/FakeKeyValueStorage';
import {FakeLockScreenWidget} from '../fakes/FakeLockScreenWidget';
import {FakeNativeBlocker} from '../fakes/FakeNativeBlocker';
import {FakeNetworkMonitor} from '../fakes/FakeNetworkMonitor';
import {FakeNotificationCenter} from '../fakes/FakeNotificationCenter';
import {FakeSoundDownloader} from '../fakes/FakeSoundDownloader';
import {FakeSystemMonitor} from '../fakes/FakeSystemMonitor';
import type {AppProcess} from './AppProcess';

/** Everything that outlives the app's process. */
export class FakeDevice {
  readonly audio = new FakeAudioOutput();
  readonly storage = new FakeKeyValueStorage();
  readonly system = new FakeSystemMonitor();
  readonly files = new FakeFileStorage();
  readonly network = new FakeNetworkMonitor();
  readonly downloader = new FakeSoundDownloader();
  readonly notificationCenter = new FakeNotificationCenter();
  readonly alarmSystem = new FakeAlarmSystem();
  readonly lockScreenWidget = new FakeLockScreenWidget();
  readonly nativeBlocker: FakeNativeBlocker;
  /** Names of asynchronous methods, on any of the fakes, that reject. */
  readonly rejectingMethods = new Set<string | symbol>();

  constructor(readonly platform: 'ios' | 'android' = 'ios') {
    this.nativeBlocker = new FakeNativeBlocker(platform);
    this.alarmSystem.platform = platform;
  }

  createServices(process: AppProcess): Services {
    const audioEngine = new GraphAudioEngine(process.connect(this.audio));
    const notificationScheduler = createNotificationScheduler(
      process.connect(this.notificationCenter),
    );
    return {
      audioEngine,
      keyValueStorage: process.connect(this.storage),
      systemMonitor: process.connect(this.system),
      fileStorage: process.connect(this.files),
      networkMonitor: process.connect(this.network),
      soundDownloader: process.connect(this.downloader),
      notificationScheduler,
      alarmScheduler: process.connect(
        this.alarmSystem.createScheduler(audioEngine, notificationScheduler),
      ),
      lockScreenWidget: process.connect(this.lockScreenWidget),
      appBlocker: createAppBlocker(
        process.connect(this.nativeBlocker),
        this.platform,
      ),
    };
  }
}
