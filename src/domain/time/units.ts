export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export function toIsoString(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function toEpochSec(timeMs: number): number {
  return Math.floor(timeMs / SECOND_MS);
}
