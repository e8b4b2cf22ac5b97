import {getSound} from '../../domain/library/catalog';
import type {
  FileStorage,
  StoredFile,
} from '../../services/fileStorage/FileStorage';
import {
  selectCompletedDownloads,
  selectFirstSoundIdInState,
} from '../selectors/downloads';
import {downloadsRemoved} from '../slice/downloadsSlice';
import type {RootState} from '../store';
import type {ListenerContext} from './ListenerContext';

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
export async function syncDownloadedFiles(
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
