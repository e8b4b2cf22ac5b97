export interface AlarmClockEntry {
  id: string;
  /**
   * When the alarm was last saved or switched on, in epoch seconds. Earlier
   * occurrences never ring. A new value resets the alarm's status.
   */
  armedAtSec: number;
  hour: number;
  minute: number;
  /** 0 is Sunday. Empty for a one-time alarm. */
  repeatDays: number[];
  /** The local date of a one-time alarm as YYYY-MM-DD, otherwise null. */
  dueDate: string | null;
  /** Never empty. */
  title: string;
  snoozeLabel: string;
  snoozeMin: number;
  fadeInSec: number;
  /** Absolute path of a WAV loop. If null or unreadable, Morning bells plays. */
  soundPath: string | null;
}

/** Native code replaces `{time}` with the time of the occurrence. */
export interface AlarmClockText {
  ringingChannelName: string;
  ringingBody: string;
  stopLabel: string;
  missedChannelName: string;
  missedBody: string;
}

export interface AlarmClockPlan {
  version: 1;
  /** Enabled alarms only. One that is absent stops ringing and is forgotten. */
  alarms: AlarmClockEntry[];
  /** Ringing ends this long after the fade-in, with a missed notification. */
  ringTimeoutSec: number;
  text: AlarmClockText;
}

/** Kotlin owns this state, because it changes while JavaScript is not running. */
export interface AlarmClockStatus {
  id: string;
  armedAtSec: number;
  /**
   * The local date (YYYY-MM-DD) of the latest occurrence that rang or was
   * missed. No occurrence on or before this date rings again.
   */
  lastOccurrenceDate: string | null;
  ringingSinceSec: number | null;
  snoozedUntilSec: number | null;
}

export interface AlarmClockPermissions {
  canScheduleExactAlarms: boolean;
  canUseFullScreenIntent: boolean;
}
