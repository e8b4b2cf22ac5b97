import type {
  Timeline,
  TimelineEntry,
} from '../../src/domain/alarms/alarmTimeline';
import {getLocalInstantMs} from '../../src/domain/time/wallClock';
import type {LockScreenWidget} from '../../src/services/lockScreenWidget/LockScreenWidget';

export class FakeLockScreenWidget implements LockScreenWidget {
  timeline: Timeline = {entries: [], isTruncated: false};

  /** What the widget shows at `Date.now()`. Null is "No alarm set". */
  getShownEntry(): TimelineEntry | null {
    return (
      this.timeline.entries.find(
        entry => getLocalInstantMs(entry.date, entry) > Date.now(),
      ) ?? null
    );
  }

  async setNextAlarm(timeline: Timeline) {
    this.timeline = timeline;
  }
}
