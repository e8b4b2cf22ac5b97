import {createSelector} from '@reduxjs/toolkit';
import {isPomodoroLocked} from '../../domain/blocking/block';
import {getSound} from '../../domain/library/catalog';
import {getArtworkSoundId} from '../../domain/mixes/mix';
import {getDayStartMs, getFocusedMs} from '../../domain/pomodoro/focusedTime';
import {getPhaseAt, listScheduledPhases} from '../../domain/pomodoro/session';
import type {TimeWindow} from '../../domain/time/timeWindow';
import type {RootState} from '../store';
import {selectNowMs} from './app';
import {selectMixes} from './mixes';

export type SessionStatus = 'idle' | 'running' | 'paused' | 'finished';

export const selectDurations = (state: RootState) => state.focus.durations;
export const selectFocusItem = (state: RootState) => state.focus.focusItem;
export const selectSession = (state: RootState) => state.focus.session;

export function selectSessionStatus(state: RootState): SessionStatus {
  const session = selectSession(state);
  if (!session) {
    return 'idle';
  }
  if (!getPhaseAt(session, selectNowMs(state))) {
    return 'finished';
  }
  return session.isPaused ? 'paused' : 'running';
}

export const selectIsPomodoroLocked = (state: RootState) =>
  isPomodoroLocked(state.focus.block, selectNowMs(state));

export const selectScheduledPhases = createSelector([selectSession], session =>
  session ? listScheduledPhases(session) : [],
);

export const selectRunningPhase = (state: RootState) =>
  selectScheduledPhases(state).find(({endMs}) => selectNowMs(state) < endMs);

const selectFocusedMs = (state: RootState, range: TimeWindow) =>
  getFocusedMs(state.focus.focusLog, selectSession(state), range);

/** The focus time from local midnight until `nowMs`. */
export const selectTodayFocusedMs = (state: RootState, nowMs: number) =>
  selectFocusedMs(state, {startMs: getDayStartMs(nowMs), endMs: nowMs});

export function selectSessionFocusedMs(state: RootState): number {
  const session = selectSession(state);
  return session
    ? selectFocusedMs(state, {
        startMs: Date.parse(session.startedAt),
        endMs: selectNowMs(state),
      })
    : 0;
}

export const selectFocusSound = createSelector(
  [selectFocusItem, selectMixes],
  (item, mixes) => {
    if (item?.type === 'sound') {
      return {title: getSound(item.id).title, artworkId: item.id};
    }
    const mix = mixes.find(({id}) => id === item?.id);
    return mix
      ? {title: mix.name, artworkId: getArtworkSoundId(mix.layers)}
      : null;
  },
);
