import {useEffect, useReducer} from 'react';
import {useIsVisible} from './useIsVisible';

/**
 * The current time. While the screen is visible, re-renders the caller at each
 * whole `intervalMs` before or after `anchorMs`, such as a countdown's end.
 */
export function useNow(intervalMs: number, anchorMs = 0): number {
  const isVisible = useIsVisible();
  const [tickCount, tick] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const elapsedMs =
      (((Date.now() - anchorMs) % intervalMs) + intervalMs) % intervalMs;
    const timeout = setTimeout(tick, intervalMs - elapsedMs);
    return () => clearTimeout(timeout);
  }, [isVisible, intervalMs, anchorMs, tickCount]);

  return Date.now();
}
