import type {Timeline} from '../../domain/alarms/alarmTimeline';

export interface LockScreenWidget {
  /** The widget shows the first entry, and advances through the rest by itself. */
  setNextAlarm(timeline: Timeline): Promise<void>;
}
