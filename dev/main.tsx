import {createRoot} from 'react-dom/client';
import App from '../App';
import {launchStore} from '../src/redux/launchStore';
import {createAppBlocker} from '../src/services/appBlocker/createAppBlocker';
import {GraphAudioEngine} from '../src/services/audioEngine/GraphAudioEngine';
import {AlarmsPanel} from './alarms/AlarmsPanel';
import {createAlarmStandIns} from './alarms/createAlarmStandIns';
import {BlockingPanel} from './blocking/BlockingPanel';
import {PreviewNativeBlocker} from './blocking/PreviewNativeBlocker';
import {createDownloadStandIns} from './downloads/createDownloadStandIns';
import {DownloadsPanel} from './downloads/DownloadsPanel';
import {NotificationsPanel} from './notifications/NotificationsPanel';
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

const nativeBlocker = new PreviewNativeBlocker();
const audioEngine = new GraphAudioEngine(audioOutput);

const store = launchStore({
  ...createAlarmStandIns(audioEngine),
  ...downloadStandIns,
  audioEngine,
  keyValueStorage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
  },
  systemMonitor: previewSystemMonitor,
  appBlocker: createAppBlocker(nativeBlocker, nativeBlocker.platform),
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
    <BlockingPanel blocker={nativeBlocker} />
    <AlarmsPanel />
    <NotificationsPanel />
  </>,
);
