import type {
  NotificationPermission,
  NotificationRequest,
} from '../../src/domain/notifications/notification';
import {getTriggerTimeMs} from '../../src/domain/notifications/triggerTime';
import type {
  NotificationCenter,
  NotificationResponse,
  ResponseListener,
} from '../../src/services/notificationScheduler/NotificationCenter';
import {PreviewSetting} from '../system/PreviewSetting';
import {changeWhileAway} from '../system/previewSystemMonitor';

interface Delivery {
  request: NotificationRequest;
  timeMs: number;
}

export const notificationPermission =
  new PreviewSetting<NotificationPermission>(
    'notificationPermission',
    'notDetermined',
  );
export const promptAnswer = new PreviewSetting<NotificationPermission>(
  'notificationPromptAnswer',
  'granted',
);
export const pendingDeliveries = new PreviewSetting<Delivery[]>(
  'pendingNotifications',
  [],
);
export const pastDeliveries = new PreviewSetting<Delivery[]>(
  'deliveredNotifications',
  [],
);

let responseListener: ResponseListener | undefined;

function removeDeliveries(setting: PreviewSetting<Delivery[]>, ids: string[]) {
  setting.setValue(
    setting.getValue().filter(({request}) => !ids.includes(request.id)),
  );
}

function addDelivery(setting: PreviewSetting<Delivery[]>, delivery: Delivery) {
  removeDeliveries(setting, [delivery.request.id]);
  setting.setValue(
    [...setting.getValue(), delivery].sort(
      (first, second) => first.timeMs - second.timeMs,
    ),
  );
}

function addPendingRequest(request: NotificationRequest) {
  const timeMs = getTriggerTimeMs(request.trigger, Date.now());
  addDelivery(pendingDeliveries, {request, timeMs});
}

export function deliverDueNotifications(): void {
  for (const delivery of pendingDeliveries.getValue()) {
    const {request, timeMs} = delivery;
    if (timeMs <= Date.now()) {
      addDelivery(pastDeliveries, delivery);
      removeDeliveries(pendingDeliveries, [request.id]);
      if (request.trigger.type === 'weekly') {
        addPendingRequest(request);
      }
    }
  }
}

export function respondToNotification(response: NotificationResponse): void {
  removeDeliveries(pastDeliveries, [response.request.id]);
  responseListener?.(response);
}

export const previewNotificationCenter: NotificationCenter = {
  getAccess: async () => ({
    permission: notificationPermission.getValue(),
    canScheduleExactly: true,
  }),
  async requestPermission() {
    notificationPermission.setValue(promptAnswer.getValue());
  },
  // Stands for a visit to Settings in which the user allows notifications.
  async openSettings() {
    changeWhileAway(() => notificationPermission.setValue('granted'));
  },
  async listPending() {
    deliverDueNotifications();
    return pendingDeliveries
      .getValue()
      .map(({request}) => ({request, isStale: false}));
  },
  scheduleNotification: async request => addPendingRequest(request),
  cancelPending: async ids => removeDeliveries(pendingDeliveries, ids),
  listDelivered: async () =>
    pastDeliveries.getValue().map(({request}) => request),
  dismissDelivered: async ids => removeDeliveries(pastDeliveries, ids),
  setResponseListener(listener) {
    responseListener = listener;
  },
  // The preview's clock changes only while the app is away.
  setDeliveryListener() {},
};
