/** The half-open interval [startMs, endMs) in epoch milliseconds. */
export interface TimeWindow {
  startMs: number;
  endMs: number;
}

export function isInsideWindows(
  windows: TimeWindow[],
  timeMs: number,
): boolean {
  return windows.some(
    ({startMs, endMs}) => startMs <= timeMs && timeMs < endMs,
  );
}

/** `windows` must be sorted. */
export function getNextBoundaryMs(
  windows: TimeWindow[],
  afterMs: number,
): number | null {
  const boundaries = windows.flatMap(({startMs, endMs}) => [startMs, endMs]);
  return boundaries.find(boundaryMs => boundaryMs > afterMs) ?? null;
}
