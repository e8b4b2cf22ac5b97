import * as v from 'valibot';
import {timestampSchema} from '../time/timestampSchema';
import type {TimeWindow} from '../time/timeWindow';
import {toIsoString} from '../time/units';
import {durationsSchema, type PomodoroDurations} from './durations';
import {getPhase, getPhaseCount, listPhases, type Phase} from './phases';

/**
 * The position of the session at `changedAt`, the latest Start, Pause, Resume
 * or Skip. Time passing never changes it: later phases are derived.
 */
export const sessionSchema = v.object({
  startedAt: timestampSchema,
  durations: durationsSchema,
  changedAt: timestampSchema,
  /** Equals the phase count after the last phase was skipped. */
  phaseIndex: v.pipe(v.number(), v.integer(), v.minValue(0)),
  phaseElapsedMs: v.pipe(v.number(), v.minValue(0)),
  isPaused: v.boolean(),
});
export type PomodoroSession = v.InferOutput<typeof sessionSchema>;

export type ScheduledPhase = Phase & TimeWindow;

export function createSession(
  durations: PomodoroDurations,
  nowMs: number,
): PomodoroSession {
  return {
    startedAt: toIsoString(nowMs),
    durations,
    changedAt: toIsoString(nowMs),
    phaseIndex: 0,
    phaseElapsedMs: 0,
    isPaused: false,
  };
}

/** The phases from `changedAt` on, with their times. Empty while paused. */
export function listScheduledPhases(
  session: PomodoroSession,
): ScheduledPhase[] {
  if (session.isPaused) {
    return [];
  }
  let startMs = Date.parse(session.changedAt);
  let endMs = startMs - session.phaseElapsedMs;
  return listPhases(session.durations)
    .slice(session.phaseIndex)
    .map(phase => {
      endMs += phase.durationMs;
      const scheduledPhase = {...phase, startMs, endMs};
      startMs = endMs;
      return scheduledPhase;
    });
}

export function listFocusWindows(session: PomodoroSession): TimeWindow[] {
  return listScheduledPhases(session)
    .filter(({type}) => type === 'focus')
    .map(({startMs, endMs}) => ({startMs, endMs}));
}

export function getRemainingMs(phase: ScheduledPhase, nowMs: number): number {
  // `nowMs` precedes `startMs` if the clock was set back.
  return Math.max(0, phase.endMs - Math.max(nowMs, phase.startMs));
}

/** Null once the session has finished. */
export function getPhaseAt(
  session: PomodoroSession,
  nowMs: number,
): (Phase & {remainingMs: number}) | null {
  if (session.phaseIndex >= getPhaseCount(session.durations)) {
    return null;
  }
  if (session.isPaused) {
    const phase = getPhase(session.durations, session.phaseIndex);
    return {...phase, remainingMs: phase.durationMs - session.phaseElapsedMs};
  }
  const phase = listScheduledPhases(session).find(({endMs}) => nowMs < endMs);
  return phase ? {...phase, remainingMs: getRemainingMs(phase, nowMs)} : null;
}

export function isSessionActive(
  session: PomodoroSession | null,
  nowMs: number,
): session is PomodoroSession {
  return session !== null && getPhaseAt(session, nowMs) !== null;
}

export function pauseSession(
  session: PomodoroSession,
  nowMs: number,
): PomodoroSession {
  const phase = getPhaseAt(session, nowMs);
  if (!phase || session.isPaused) {
    return session;
  }
  return {
    ...session,
    changedAt: toIsoString(nowMs),
    phaseIndex: phase.index,
    phaseElapsedMs: phase.durationMs - phase.remainingMs,
    isPaused: true,
  };
}

export function resumeSession(
  session: PomodoroSession,
  nowMs: number,
): PomodoroSession {
  return session.isPaused
    ? {...session, changedAt: toIsoString(nowMs), isPaused: false}
    : session;
}

/** Starts the next phase, also from a pause. */
export function skipPhase(
  session: PomodoroSession,
  nowMs: number,
): PomodoroSession {
  const phase = getPhaseAt(session, nowMs);
  if (!phase) {
    return session;
  }
  return {
    ...session,
    changedAt: toIsoString(nowMs),
    phaseIndex: phase.index + 1,
    phaseElapsedMs: 0,
    isPaused: false,
  };
}
