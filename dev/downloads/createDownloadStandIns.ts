import type {NetworkMonitor} from '../../src/services/networkMonitor/NetworkMonitor';
import {createSoundDownloader} from '../../src/services/soundDownloader/createSoundDownloader';
import type {SoundDownloader} from '../../src/services/soundDownloader/SoundDownloader';
import {getSoundHost} from '../soundServer/serverModes';
import {CacheFileStorage} from './CacheFileStorage';
import {networkTypeSetting, serverModeSetting} from './downloadSettings';

export function createDownloadStandIns() {
  const networkMonitor: NetworkMonitor = {
    subscribe(listener) {
      const reportNetworkType = () => listener(networkTypeSetting.getValue());
      networkTypeSetting.subscribe(reportNetworkType);
      reportNetworkType();
    },
  };

  // The phone's downloader, pointed at the server mode that the panel selects.
  const soundDownloader: SoundDownloader = {
    downloadFile(file, options) {
      const soundHost = getSoundHost(
        location.origin,
        serverModeSetting.getValue(),
      );
      return createSoundDownloader(soundHost).downloadFile(file, options);
    },
  };

  return {
    fileStorage: new CacheFileStorage('downloads'),
    networkMonitor,
    soundDownloader,
  };
}
