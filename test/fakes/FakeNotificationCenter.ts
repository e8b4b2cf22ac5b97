import type {
  NotificationAccess,
  NotificationPermission,
  NotificationRequest,
} from '../../src/domain/notifications/notification';
import {MAX_PENDING_COUNT} from '../../src/domain/notifications/notificationPlan';
import {getTriggerTimeMs} from '../../src/domain/notifications/triggerTime';
import type {
  NotificationCenter,
  NotificationResponse,
  PendingNotification,
  ResponseListener,
  SettingsPage,
} from '../../src/services/notificationScheduler/NotificationCenter';

export interface Delivery {
  request: NotificationRequest;
  timeMs: number;
}

/** Delivers by `Date.now()` and uses no timer, so it outlives a killed app. */
export class FakeNotificationCenter implements NotificationCenter {
  access: NotificationAccess = {
    permission: 'granted',
    canScheduleExactly: true,
  };
  /** The user's answer to the permission prompt. */
  promptAnswer: NotificationPermission = 'granted';
  promptCount = 0;
  scheduleCount = 0;
  /** If set, `scheduleNotification` rejects with it. */
  scheduleError: Error | null = null;
  /** A test calls it to report a delivery in the foreground. */
  deliveryListener: () => void = () => {};
  readonly openedSettingsPages: SettingsPage[] = [];

  private readonly nextDeliveries = new Map<string, Delivery>();
  private readonly deliveries: Delivery[] = [];
  private readonly displayedRequests = new Map<string, NotificationRequest>();
  private listener: ResponseListener | null = null;

  /** The next delivery of each pending request, soonest first. */
  getPending(): Delivery[] {
    this.deliverDueRequests();
    return [...this.nextDeliveries.values()].sort(compareDeliveries);
  }

  /** Every delivery until now, oldest first. */
  getDeliveries(): Delivery[] {
    this.deliverDueRequests();
    return [...this.deliveries].sort(compareDeliveries);
  }

  /** The user taps the latest delivered notification or one of its buttons. */
  async respond(action: NotificationResponse['action']): Promise<void> {
    const request = this.getDeliveries().at(-1)?.request;
    if (!request || !this.listener) {
      throw new Error('respond requires a delivery and a response listener');
    }
    this.displayedRequests.delete(request.id);
    await this.listener({request, action});
  }

  async getAccess(): Promise<NotificationAccess> {
    return {...this.access};
  }

  async requestPermission(): Promise<void> {
    this.promptCount += 1;
    this.access.permission = this.promptAnswer;
  }

  async openSettings(page: SettingsPage): Promise<void> {
    this.openedSettingsPages.push(page);
  }

  async listPending(): Promise<PendingNotification[]> {
    return this.getPending().map(({request}) => ({request, isStale: false}));
  }

  async scheduleNotification(request: NotificationRequest): Promise<void> {
    if (this.scheduleError) {
      throw this.scheduleError;
    }
    this.deliverDueRequests();
    this.scheduleCount += 1;
    this.setNextDelivery(request, Date.now());
    if (this.nextDeliveries.size > MAX_PENDING_COUNT) {
      throw new Error(`More than ${MAX_PENDING_COUNT} requests are pending`);
    }
  }

  async cancelPending(ids: string[]): Promise<void> {
    this.deliverDueRequests();
    ids.forEach(id => this.nextDeliveries.delete(id));
  }

  async listDelivered(): Promise<NotificationRequest[]> {
    this.deliverDueRequests();
    return [...this.displayedRequests.values()];
  }

  async dismissDelivered(ids: string[]): Promise<void> {
    ids.forEach(id => this.displayedRequests.delete(id));
  }

  setResponseListener(listener: ResponseListener): void {
    this.listener = listener;
  }

  setDeliveryListener(listener: () => void): void {
    this.deliveryListener = listener;
  }

  private setNextDelivery(request: NotificationRequest, afterMs: number): void {
    const timeMs = getTriggerTimeMs(request.trigger, afterMs);
    this.nextDeliveries.set(request.id, {request, timeMs});
  }

  // A Map iterator also visits re-inserted entries, so each elapsed week is delivered.
  private deliverDueRequests(): void {
    for (const delivery of this.nextDeliveries.values()) {
      const {request, timeMs} = delivery;
      if (timeMs <= Date.now()) {
        this.deliveries.push(delivery);
        this.displayedRequests.set(request.id, request);
        this.nextDeliveries.delete(request.id);
        if (request.trigger.type === 'weekly') {
          this.setNextDelivery(request, timeMs);
        }
      }
    }
  }
}

function compareDeliveries(first: Delivery, second: Delivery): number {
  return first.timeMs - second.timeMs;
}
