import dayjs from 'dayjs';
import type {TimeWindow} from '../time/timeWindow';
import {MINUTE_MS} from '../time/units';
import {listFocusWindows, type PomodoroSession} from './session';

function clipWindows(windows: TimeWindow[], range: TimeWindow): TimeWindow[] {
  return windows
    .map(({startMs, endMs}) => ({
      startMs: Math.max(startMs, range.startMs),
      endMs: Math.min(endMs, range.endMs),
    }))
    .filter(({startMs, endMs}) => startMs < endMs);
}

/** The whole minutes of `durationMs`, in seconds. */
export function floorToMinuteSec(durationMs: number): number {
  return Math.floor(durationMs / MINUTE_MS) * 60;
}

export function getDayStartMs(timeMs: number): number {
  return dayjs(timeMs).startOf('day').valueOf();
}

/** The focus time of `session` between its latest change and `nowMs`. */
export function listElapsedFocusWindows(
  session: PomodoroSession,
  nowMs: number,
): TimeWindow[] {
  return clipWindows(listFocusWindows(session), {startMs: 0, endMs: nowMs});
}

/** `focusLog` holds the focus time before the session's latest change. */
export function getFocusedMs(
  focusLog: TimeWindow[],
  session: PomodoroSession | null,
  range: TimeWindow,
): number {
  const windows = [...focusLog, ...(session ? listFocusWindows(session) : [])];
  return clipWindows(windows, range).reduce(
    (totalMs, {startMs, endMs}) => totalMs + endMs - startMs,
    0,
  );
}
