import * as v from 'valibot';
import {createIntegerSchema} from '../numberRange';
import type {PomodoroDurations} from '../pomodoro/durations';
import {
  createSession,
  getPhaseAt,
  listFocusWindows,
  resumeSession,
  type PomodoroSession,
} from '../pomodoro/session';
import {timestampSchema} from '../time/timestampSchema';
import type {TimeWindow} from '../time/timeWindow';
import {timeWindowSchema} from '../time/timeWindowSchema';
import {MINUTE_MS, toIsoString} from '../time/units';
import {appSelectionSchema} from './appSelection';

export const BLOCK_RANGE_MIN = {min: 5, max: 240};
export const GENTLE_DELAY_SEC = 10;

const MAX_BLOCK_MS = BLOCK_RANGE_MIN.max * MINUTE_MS;

export const blockOptionsSchema = v.object({
  intensity: v.picklist(['gentle', 'firm', 'locked']),
  mode: v.picklist(['focusPhases', 'fixed']),
  /** Applies to the `fixed` mode. */
  durationMin: createIntegerSchema(BLOCK_RANGE_MIN),
});
export type BlockOptions = v.InferOutput<typeof blockOptionsSchema>;
export type BlockIntensity = BlockOptions['intensity'];
export type BlockMode = BlockOptions['mode'];

export const blockSessionSchema = v.object({
  id: v.string(),
  intensity: blockOptionsSchema.entries.intensity,
  mode: blockOptionsSchema.entries.mode,
  selection: appSelectionSchema,
  endsAt: timestampSchema,
  /** When the apps are shielded. Sorted, and none ends after `endsAt`. */
  windows: v.array(timeWindowSchema),
  /** The system has enforced this block at least once. */
  isConfirmed: v.boolean(),
  /** iOS voids the tokens of `selection` when Screen Time access is revoked. */
  isSelectionVoid: v.boolean(),
});
export type BlockSession = v.InferOutput<typeof blockSessionSchema>;
export type BlockSchedule = Pick<BlockSession, 'endsAt' | 'windows'>;

export const INTENSITY_TITLES: Record<BlockIntensity, string> = {
  gentle: 'Gentle',
  firm: 'Firm',
  locked: 'Locked',
};

export function getBlockEndMs(schedule: BlockSchedule): number {
  return Date.parse(schedule.endsAt);
}

export function isBlockActive(
  block: BlockSession | null,
  nowMs: number,
): block is BlockSession {
  return block !== null && nowMs < getBlockEndMs(block);
}

export function isBlockLocked(
  block: BlockSession | null,
  nowMs: number,
): boolean {
  return isBlockActive(block, nowMs) && block.intensity === 'locked';
}

/** Pause, Skip and Stop would move the windows of such a block. */
export function isPomodoroLocked(
  block: BlockSession | null,
  nowMs: number,
): boolean {
  return isBlockLocked(block, nowMs) && block?.mode === 'focusPhases';
}

function createSchedule(windows: TimeWindow[], nowMs: number): BlockSchedule {
  return {windows, endsAt: toIsoString(windows.at(-1)?.endMs ?? nowMs)};
}

function listRemainingFocusWindows(session: PomodoroSession, nowMs: number) {
  return listFocusWindows(session).filter(({endMs}) => endMs > nowMs);
}

/** The schedule of a "During focus phases" block. It ends at `nowMs` if no focus phase remains. */
export function getFocusSchedule(
  session: PomodoroSession | null,
  intensity: BlockIntensity,
  nowMs: number,
): BlockSchedule {
  if (!session) {
    return createSchedule([], nowMs);
  }
  const limitMs = nowMs + MAX_BLOCK_MS;
  if (session.isPaused) {
    const isInFocus = getPhaseAt(session, nowMs)?.type === 'focus';
    return {
      windows: isInFocus ? [{startMs: nowMs, endMs: limitMs}] : [],
      endsAt: toIsoString(limitMs),
    };
  }
  const windows = listRemainingFocusWindows(session, nowMs).filter(
    ({endMs}) => intensity !== 'locked' || endMs <= limitMs,
  );
  return createSchedule(windows, nowMs);
}

/** What Lock in at `nowMs` leads to. "During focus phases" resumes or starts a session. */
export function planLockIn(
  options: BlockOptions,
  pomodoro: {session: PomodoroSession | null; durations: PomodoroDurations},
  nowMs: number,
): {session: PomodoroSession | null; schedule: BlockSchedule} {
  if (options.mode === 'fixed') {
    const endMs = nowMs + options.durationMin * MINUTE_MS;
    return {
      session: pomodoro.session,
      schedule: createSchedule([{startMs: nowMs, endMs}], nowMs),
    };
  }
  const resumedSession =
    pomodoro.session && resumeSession(pomodoro.session, nowMs);
  const session =
    resumedSession &&
    listRemainingFocusWindows(resumedSession, nowMs).length > 0
      ? resumedSession
      : createSession(pomodoro.durations, nowMs);
  return {
    session,
    schedule: getFocusSchedule(session, options.intensity, nowMs),
  };
}
