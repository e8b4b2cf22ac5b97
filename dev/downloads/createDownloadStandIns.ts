import type {NetworkMonitor} from '../../src/services/networkMonitor/NetworkMonitor';
import {createSoundDownloader} from '../../src/services/soundDownloader/createSoundDownloader';
import type {SoundDownloader} from '../../src/services/soundDownloader/SoundDownloader';
import {getSoundHost} from '../soundServer/serverModes';
import {CacheFileStorage} from './CacheFileStorage';
import {
  getDownloadConditions,
  subscribeToDownloadConditions,
} from './downloadConditions';

export function createDownloadStandIns() {
  const networkMonitor: NetworkMonitor = {
    subscribe(listener) {
      const reportNetworkType = () =>
        listener(getDownloadConditions().networkType);
      subscribeToDownloadConditions(reportNetworkType);
      reportNetworkType();
    },
  };

  // The phone's downloader, pointed at the server mode that the panel selects.
  const soundDownloader: SoundDownloader = {
    downloadFile(file, options) {
      const {serverMode} = getDownloadConditions();
      const soundHost = getSoundHost(location.origin, serverMode);
      return createSoundDownloader(soundHost).downloadFile(file, options);
    },
  };

  return {
    fileStorage: new CacheFileStorage('downloads'),
    networkMonitor,
    soundDownloader,
  };
}
