import type {RootState} from '../store';

export const selectMixes = (state: RootState) => state.mixes.mixes;

export const selectMix = (state: RootState, mixId: string) =>
  selectMixes(state).find(({id}) => id === mixId);
