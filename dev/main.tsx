import {createRoot} from 'react-dom/client';
import App from '../App';
import {launchStore} from '../src/redux/launchStore';
import {createAppBlocker} from '../src/services/appBlocker/createAppBlocker';
import {GraphAudioEngine} from '../src/services/audioEngine/GraphAudioEngine';
import {createNotificationScheduler} from '../src/services/notificationScheduler/createNotificationScheduler';
import {FakeAlarmSystem} from '../test/fakes/FakeAlarmSystem';
import {FakeLockScreenWidget} from '../test/fakes/FakeLockScreenWidget';
import {FakeNativeBlocker} from '../test/fakes/FakeNativeBlocker';
import {FakeNotificationCenter} from '../test/fakes/FakeNotificationCenter';
import {createDownloadStandIns} from './downloads/createDownloadStandIns';
import {DownloadsPanel} from './downloads/DownloadsPanel';
import {AudioPanel} from './playback/AudioPanel';
import {BrowserAudioOutput} from './playback/BrowserAudioOutput';
import {previewComponents} from './previewComponents';
import {installPreviewClock} from './system/previewClock';
import {previewSystemMonitor} from './system/previewSystemMonitor';
import {SystemPanel} from './system/SystemPanel';

installPreviewClock();

const downloadStandIns = createDownloadStandIns();
const audioOutput = new BrowserAudioOutput(localPath =>
  downloadStandIns.fileStorage.readFile(localPath),
);

const audioEngine = new GraphAudioEngine(audioOutput);

const store = launchStore({
alarmScheduler: new FakeAlarmSystem().createScheduler(audioEngine, createNotificationScheduler(new FakeNotificationCenter())), lockScreenWidget: new FakeLockScreenWidget(),
  ...downloadStandIns,
  audioEngine,
  keyValueStorage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
  },
  systemMonitor: previewSystemMonitor,
  notificationScheduler: createNotificationScheduler(
    new FakeNotificationCenter(),
  ),
  appBlocker: createAppBlocker(new FakeNativeBlocker('ios'), 'ios'),
});

createRoot(document.getElementById('app')!).render(
  <App
    store={store}
    platformComponents={previewComponents}
    initialMetrics={null}
  />,
);

// Outside the body, which is the phone's frame.
const panel = document.documentElement.appendChild(
  document.createElement('aside'),
);
panel.id = 'panel';
createRoot(panel).render(
  <>
    <SystemPanel />
    <DownloadsPanel />
    <AudioPanel output={audioOutput} />
  </>,
);
