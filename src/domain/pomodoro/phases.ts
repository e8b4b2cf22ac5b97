import {MINUTE_MS} from '../time/units';
import type {PomodoroDurations} from './durations';

export type PhaseType = 'focus' | 'short' | 'long';

export interface Phase {
  /** The position in the session. Even indexes are focus phases. */
  index: number;
  type: PhaseType;
  /** Starts at 1. A break belongs to the cycle of the focus phase before it. */
  cycle: number;
  durationMs: number;
}

export const PHASE_TITLES: Record<PhaseType, string> = {
  focus: 'Focus',
  short: 'Short break',
  long: 'Long break',
};

export function getPhaseCount(durations: PomodoroDurations): number {
  return durations.longBreakInterval * 2;
}

export function getPhase(durations: PomodoroDurations, index: number): Phase {
  const breakType = index === getPhaseCount(durations) - 1 ? 'long' : 'short';
  const type = index % 2 === 0 ? 'focus' : breakType;
  const durationMin = {
    focus: durations.focusMin,
    short: durations.shortBreakMin,
    long: durations.longBreakMin,
  }[type];
  return {
    index,
    type,
    cycle: Math.floor(index / 2) + 1,
    durationMs: durationMin * MINUTE_MS,
  };
}

export function listPhases(durations: PomodoroDurations): Phase[] {
  return Array.from({length: getPhaseCount(durations)}, (_, index) =>
    getPhase(durations, index),
  );
}

export function getSessionDurationMs(durations: PomodoroDurations): number {
  return listPhases(durations).reduce(
    (totalMs, {durationMs}) => totalMs + durationMs,
    0,
  );
}
