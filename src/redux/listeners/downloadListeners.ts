import {shallowEqual} from 'react-redux';
import routes from '../../constants/routes';
import {isInProgress} from '../../domain/downloads/download';
import {getSound, type Sound} from '../../domain/library/catalog';
import {createSerialTask} from '../../services/createSerialTask';
import type {
  FileStorage,
  StoredFile,
} from '../../services/fileStorage/FileStorage';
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
  downloadsRemoved,
  downloadStarted,
  networkChanged,
} from '../slice/downloadsSlice';
import {toastShown, type Toast} from '../slice/toastSlice';
import type {RootState} from '../store';
import {REFUSAL_TOASTS} from '../thunks/downloads';
import type {ListenerContext} from './ListenerContext';

interface DownloadServices {
  fileStorage: FileStorage;
  networkMonitor: NetworkMonitor;
  soundDownloader: SoundDownloader;
}

const STORAGE_REFUSAL_TOAST: Toast = {
  message: 'Not enough storage',
  button: {label: 'Settings', route: routes.SETTINGS},
};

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

/** True for a downloaded file, and for the active download's file while it is written. */
function selectIsFileInUse(state: RootState, {localPath}: StoredFile) {
  const activeSoundId = selectFirstSoundIdInState(state, 'downloading');
  return (
    selectCompletedDownloads(state).some(
      download => download.localPath === localPath,
    ) ||
    (!!activeSoundId && localPath.startsWith(getSound(activeSoundId).fileName))
  );
}

/** Drops the records whose files are gone, and deletes the files without a record. */
async function syncDownloadedFiles(
  {dispatch, getState}: ListenerContext,
  fileStorage: FileStorage,
) {
  // Read first: a download that completes during `listFiles` may not be listed.
  const downloads = selectCompletedDownloads(getState());
  const files = await fileStorage.listFiles();
  const missingDownloads = downloads.filter(
    ({localPath, sizeBytes}) =>
      !files.some(
        file => file.localPath === localPath && file.sizeBytes === sizeBytes,
      ),
  );
  if (missingDownloads.length > 0) {
    dispatch(downloadsRemoved(missingDownloads.map(({soundId}) => soundId)));
  }
  for (const file of files) {
    if (!selectIsFileInUse(getState(), file)) {
      await fileStorage.deleteFile(file.localPath);
    }
  }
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
      dispatch(toastShown(STORAGE_REFUSAL_TOAST));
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
