import {GENTLE_DELAY_SEC, type BlockSession} from '../../domain/blocking/block';
import {toEpochSec} from '../../domain/time/units';
import type {
  BlockActivity,
  BlockPlan,
  BlockText,
  BlockWindow,
} from '../../native/blockerFormats';

// A DeviceActivity interval must last from 15 minutes to one week.
const MIN_ACTIVITY_SEC = 16 * 60;
const FINAL_ACTIVITY_SEC = 6 * 24 * 60 * 60;
// An interval that starts exactly now may not count as ongoing.
const BACKDATE_SEC = 60;

const SHIELD_SUBTITLES: Record<BlockSession['intensity'], string> = {
  gentle: 'You chose to keep this app closed until {time}.',
  firm: 'Blocked until {time}. To end the block early, open White Noise Focus.',
  locked: 'You locked in until {time}. It opens again then.',
};

function createText({intensity, mode}: BlockSession): BlockText {
  return {
    shieldTitle: 'Stay with your focus',
    shieldSubtitle: SHIELD_SUBTITLES[intensity],
    closeLabel: 'Close',
    dismissLabel: 'Open anyway',
    dismissWaitSubtitle:
      'Take a breath. In {seconds} s, tap “Open anyway” again.',
    dismissCountdownLabel: 'Open anyway in {seconds} s',
    notificationChannelName: 'App blocking',
    notificationTitle: 'Block Apps is on',
    notificationBody:
      mode === 'fixed'
        ? 'Your chosen apps are blocked until {time}.'
        : 'Your chosen apps are blocked during focus phases until {time}.',
  };
}

function createActivity(startSec: number, endSec: number): BlockActivity {
  return {name: `segment-${startSec}-${endSec}`, startSec, endSec};
}

/**
 * iOS calls back only if the phone is used during an interval. With one
 * activity per segment between boundaries, the first use in any segment
 * reconciles the shields. Padding a short segment only adds a callback.
 */
function listActivities(windows: BlockWindow[], nowSec: number) {
  const boundaries = windows
    .flatMap(({startSec, endSec}) => [startSec, endSec])
    .filter(boundarySec => boundarySec > nowSec);
  const currentActivities = boundaries
    .slice(0, 1)
    .map(endSec =>
      createActivity(
        Math.min(nowSec - BACKDATE_SEC, endSec - MIN_ACTIVITY_SEC),
        endSec,
      ),
    );
  const laterActivities = boundaries.map((startSec, index) => {
    const endSec = boundaries[index + 1] ?? startSec + FINAL_ACTIVITY_SEC;
    return createActivity(
      startSec,
      Math.max(endSec, startSec + MIN_ACTIVITY_SEC),
    );
  });
  return [...currentActivities, ...laterActivities];
}

/** Null if no window of `block` remains. */
export function createBlockPlan(
  block: BlockSession,
  nowMs: number,
): BlockPlan | null {
  const nowSec = toEpochSec(nowMs);
  const windows = block.windows
    .map(({startMs, endMs}) => ({
      startSec: toEpochSec(startMs),
      endSec: toEpochSec(endMs),
    }))
    .filter(({startSec, endSec}) => endSec > Math.max(startSec, nowSec));
  if (windows.length === 0) {
    return null;
  }
  return {
    version: 1,
    sessionId: block.id,
    intensity: block.intensity,
    selectionToken: block.selection.selectionToken,
    windows,
    activities: listActivities(windows, nowSec),
    dismissDelaySec: GENTLE_DELAY_SEC,
    text: createText(block),
  };
}
