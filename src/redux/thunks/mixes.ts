import {selectCurrentMix, selectSelection} from '../selectors/playback';
import {mixCreated, mixEdited} from '../slice/mixesSlice';
import {toastShown} from '../slice/toastSlice';
import type {AppThunk} from '../store';

export function saveDraftAsMix(name: string): AppThunk {
  return (dispatch, getState) => {
    const selection = selectSelection(getState());
    // After a double tap on Save, the draft is already a mix.
    if (selection?.item.type === 'sound') {
      dispatch(mixCreated(name, selection.layers));
      dispatch(toastShown({message: 'Saved to My Mixes'}));
    }
  };
}

export function saveMixChanges(): AppThunk {
  return (dispatch, getState) => {
    const mix = selectCurrentMix(getState());
    const selection = selectSelection(getState());
    if (mix && selection) {
      dispatch(mixEdited({id: mix.id, layers: selection.layers}));
    }
  };
}
