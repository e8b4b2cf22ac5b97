import type {
  NotificationAccess,
  NotificationRequest,
} from '../../domain/notifications/notification';

export type SettingsPage = 'notifications' | 'exactAlarm';

export interface PendingNotification {
  request: NotificationRequest;
  /** It was scheduled under another UTC offset or exact-alarm permission. */
  isStale: boolean;
}

export interface NotificationResponse {
  request: NotificationRequest;
  /** Only an alarm's notification offers `stop` and `snooze`. */
  action: 'open' | 'stop' | 'snooze';
}

/** The system may end a background launch once the promise has resolved. */
export type ResponseListener = (
  response: NotificationResponse,
) => Promise<void>;

/** The system's local notifications. In the foreground, only a missed alarm is presented. */
export interface NotificationCenter {
  getAccess(): Promise<NotificationAccess>;
  requestPermission(): Promise<void>;
  openSettings(page: SettingsPage): Promise<void>;
  listPending(): Promise<PendingNotification[]>;
  /** Replaces a pending request with the same `id`. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelPending(ids: string[]): Promise<void>;
  listDelivered(): Promise<NotificationRequest[]>;
  /** Also silences a notification that is still sounding. */
  dismissDelivered(ids: string[]): Promise<void>;
  /** Takes one listener, which also receives the responses that preceded it. */
  setResponseListener(listener: ResponseListener): void;
  /** Calls `listener` when a notification comes due in the foreground. */
  setDeliveryListener(listener: () => void): void;
}
