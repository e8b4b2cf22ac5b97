/** A wall-clock time, so that it stays correct after a time zone change. */
export interface WidgetOccurrence {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  hour: number;
  minute: number;
  /** Never empty. */
  label: string;
}

export interface AlarmTimeline {
  version: 1;
  /**
   * Sorted, at most 200. The Android widget reads the alarm clock's own state
   * instead, which includes a snooze made while JavaScript was not running.
   */
  occurrences: WidgetOccurrence[];
  /** Repeating alarms continue after the last occurrence. */
  isTruncated: boolean;
  emptyText: string;
  /** Shown after the last occurrence when `isTruncated`. */
  expiredText: string;
}
