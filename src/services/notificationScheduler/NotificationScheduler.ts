import type {
  NotificationGroup,
  NotificationRequest,
} from '../../domain/notifications/notification';
import type {NotificationCenter} from './NotificationCenter';

export interface NotificationScheduler extends Pick<
  NotificationCenter,
  | 'getAccess'
  | 'requestPermission'
  | 'openSettings'
  | 'setResponseListener'
  | 'setDeliveryListener'
> {
  /**
   * Makes `requests` the pending notifications of `group`. Idempotent. Skips a
   * request whose time has passed, and schedules nothing without permission.
   */
  replaceNotifications(
    group: NotificationGroup,
    requests: NotificationRequest[],
  ): Promise<void>;
  dismissDelivered(
    predicate: (request: NotificationRequest) => boolean,
  ): Promise<void>;
  /** After each replacement, `listener` receives the requests that did not fit. */
  setOmissionListener(
    listener: (omittedRequests: NotificationRequest[]) => void,
  ): void;
}
