import {shallowEqual} from 'react-redux';
import routes from '../../constants/routes';
import {isInProgress} from '../../domain/downloads/download';
import {getSound, type Sound} from '../../domain/library/catalog';
import {createSerialTask} from '../../services/createSerialTask';
import type {FileStorage} from '../../services/fileStorage/FileStorage';
import type {NetworkMonitor} from '../../services/networkMonitor/NetworkMonitor';
import type {SoundDownloader} from '../../services/soundDownloader/SoundDownloader';
import {
  selectCompletedDownloads,
  selectDownloads,
  selectDownloadState,
  selectFirstSoundIdInState,
  selectNetworkRefusal,
} from '../selectors/downloads';
import {
  downloadCancelled,
  downloadCompleted,
  downloadFailed,
  downloadProgressed,
  downloadQueued,
  downloadsInterrupted,
  downloadStarted,
  networkChanged,
} from '../slice/downloadsSlice';
import {toastShown} from '../slice/toastSlice';
import type {RootState} from '../store';
import {REFUSAL_TOASTS} from '../thunks/downloads';
import type {ListenerContext} from './ListenerContext';
import {syncDownloadedFiles} from './syncDownloadedFiles';

interface DownloadServices {
  fileStorage: FileStorage;
  networkMonitor: NetworkMonitor;
  soundDownloader: SoundDownloader;
}

const INTERRUPTION_TOASTS = {
  ...REFUSAL_TOASTS,
  offline: {message: 'Download stopped. Retry when you’re back online.'},
};

function selectQueueInputs(state: RootState) {
  return [
    selectDownloads(state),
    state.downloads.networkType,
    selectNetworkRefusal(state),
  ];
}

/** Once `signal` aborts, the record belongs to whoever aborted, and is left alone. */
async function downloadSound(
  {dispatch}: ListenerContext,
  {fileStorage, soundDownloader}: DownloadServices,
  sound: Sound,
  signal: AbortSignal,
) {
  let failureMessage = `${sound.title} couldn’t be downloaded.`;
  try {
    const freeSpaceBytes = await fileStorage.getFreeSpaceBytes();
    if (signal.aborted) {
      return;
    }
    if (freeSpaceBytes < sound.sizeBytes) {
      dispatch(downloadCancelled(sound.id));
      dispatch(
        toastShown({
          message: `Not enough storage for ${sound.title}`,
          button: {label: 'Settings', route: routes.SETTINGS},
        }),
      );
      return;
    }
    const content = await soundDownloader.downloadFile(sound, {
      signal,
      onProgress: progress => dispatch(downloadProgressed(progress)),
    });
    failureMessage = `${sound.title} couldn’t be saved. Free up some storage.`;
    await fileStorage.writeFile(sound.fileName, [content]);
    if (signal.aborted) {
      await fileStorage.deleteFile(sound.fileName);
    } else {
      dispatch(downloadCompleted(sound.id));
    }
  } catch {
    if (!signal.aborted) {
      dispatch(downloadFailed(sound.id));
      dispatch(
        toastShown({
          message: failureMessage,
          button: {label: 'Retry', action: downloadQueued(sound.id)},
        }),
      );
    }
  }
}

export function startDownloadListeners(
  context: ListenerContext,
  services: DownloadServices,
): void {
  const {dispatch, getState, startListening} = context;
  let activeDownload: {soundId: string; controller: AbortController} | null =
    null;

  // Not a registered sync, because `waitUntilIdle` must not wait for the network.
  const requestNextDownload = createSerialTask(async () => {
    const soundId = selectFirstSoundIdInState(getState(), 'queued');
    if (!soundId || getState().downloads.networkType === null) {
      return;
    }
    const controller = new AbortController();
    dispatch(downloadStarted(soundId));
    activeDownload = {soundId, controller};
    await downloadSound(
      context,
      services,
      getSound(soundId),
      controller.signal,
    );
    activeDownload = null;
  });

  function syncQueue() {
    const state = getState();
    const refusal = selectNetworkRefusal(state);
    if (
      refusal &&
      selectDownloads(state).some(download => isInProgress(download.state))
    ) {
      dispatch(downloadsInterrupted());
      dispatch(toastShown(INTERRUPTION_TOASTS[refusal]));
      return;
    }
    if (
      activeDownload &&
      selectDownloadState(state, activeDownload.soundId) !== 'downloading'
    ) {
      activeDownload.controller.abort();
    }
    requestNextDownload();
  }

  // A stored record that is still in progress outlived its process.
  dispatch(downloadsInterrupted());

  startListening({
    predicate: (_action, state, previousState) =>
      !shallowEqual(selectQueueInputs(state), selectQueueInputs(previousState)),
    effect: syncQueue,
  });
  context.registerSync({
    selectInputs: state => [selectCompletedDownloads(state)],
    sync: () => syncDownloadedFiles(context, services.fileStorage),
    failureMessage:
      'Your downloads couldn’t be checked. Please restart the app.',
  });
  services.networkMonitor.subscribe(networkType =>
    dispatch(networkChanged(networkType)),
  );
}
