import type {NetworkRefusal} from '../../domain/downloads/download';
import routes from '../../constants/routes';
import {selectDownloads, selectNetworkRefusal} from '../selectors/downloads';
import {downloadQueued, downloadsRemoved} from '../slice/downloadsSlice';
import {toastShown, type Toast} from '../slice/toastSlice';
import type {AppThunk} from '../store';

export const REFUSAL_TOASTS: Record<NetworkRefusal, Toast> = {
  offline: {message: 'You’re offline. This sound needs to download first.'},
  cellular: {
    message: 'Wi-Fi only — change in Settings',
    button: {label: 'Settings', route: routes.SETTINGS},
  },
};

/** Queues the sounds, or says why the network does not allow it. Returns whether it does. */
export function requestDownloads(soundIds: string[]): AppThunk<boolean> {
  return (dispatch, getState) => {
    const refusal = selectNetworkRefusal(getState());
    if (refusal) {
      dispatch(toastShown(REFUSAL_TOASTS[refusal]));
      return false;
    }
    soundIds.forEach(soundId => dispatch(downloadQueued(soundId)));
    return true;
  };
}

/** Also cancels the downloads that are in progress. */
export function removeAllDownloads(): AppThunk {
  return (dispatch, getState) => {
    const soundIds = selectDownloads(getState()).map(({soundId}) => soundId);
    dispatch(downloadsRemoved(soundIds));
    dispatch(toastShown({message: 'All downloads removed'}));
  };
}
