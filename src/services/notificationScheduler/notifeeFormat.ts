import type * as Notifee from '@notifee/react-native';
import * as v from 'valibot';
import {
  notificationRequestSchema,
  type NotificationRequest,
  type NotificationTrigger,
} from '../../domain/notifications/notification';
import {getTriggerTimeMs} from '../../domain/notifications/triggerTime';
import {matchesTimeOfDay} from '../../domain/time/wallClock';

export const ALARM_CATEGORY: Notifee.IOSNotificationCategory = {
  id: 'alarm',
  actions: [
    {id: 'snooze', title: 'Snooze'},
    {id: 'stop', title: 'Stop'},
  ],
};
export const PHASE_CHANNEL_ID = 'phase_end';

const ANDROID_ICON_COLOR = '#3FBDB4';

const dataSchema = v.object({
  request: v.pipe(v.string(), v.parseJson(), notificationRequestSchema),
  conditions: v.string(),
});
type NotificationData = v.InferOutput<typeof dataSchema>;

/** Null for a notification that notifee did not create, such as a native alarm's. */
export function parseNotificationData(
  notification: Notifee.Notification | undefined,
): NotificationData | null {
  const result = v.safeParse(dataSchema, notification?.data);
  return result.success ? result.output : null;
}

function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

function createIosOptions(
  request: NotificationRequest,
): Notifee.NotificationIOS {
  // In the foreground the app itself rings or chimes.
  const isPresented = request.kind === 'missedAlarm';
  const foregroundPresentationOptions = {
    alert: false,
    badge: false,
    sound: false,
    banner: isPresented,
    list: isPresented,
  };
  switch (request.kind) {
    case 'alarm':
      return {
        foregroundPresentationOptions,
        categoryId: ALARM_CATEGORY.id,
        sound: request.soundFileName,
        interruptionLevel: 'timeSensitive',
      };
    case 'phaseEnd':
      return {
        foregroundPresentationOptions,
        sound: 'default',
        interruptionLevel: 'timeSensitive',
      };
    case 'missedAlarm':
      return {foregroundPresentationOptions};
  }
}

/** `conditions` and the request itself can be read back with `parseNotificationData`. */
export function createNotifeeNotification(
  request: NotificationRequest,
  conditions: string,
  isAndroid: boolean,
): Notifee.Notification {
  const {id, title, body} = request;
  const data = {request: JSON.stringify(request), conditions};
  if (!isAndroid) {
    return {id, title, body, data, ios: createIosOptions(request)};
  }
  // notifee renders both texts as HTML on Android, where it carries only phase ends.
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data,
    android: {
      channelId: PHASE_CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: ANDROID_ICON_COLOR,
      pressAction: {id: 'default'},
      showTimestamp: true,
    },
  };
}

/** notifee copies a weekly timestamp's local time, which a clock change must not have shifted. */
export function getNotifeeTimestamp(
  trigger: NotificationTrigger,
  nowMs: number,
): number {
  if (trigger.type === 'once') {
    // notifee throws for a time that has just passed.
    return Math.max(trigger.timeMs, nowMs + 1000);
  }
  // iOS ignores the week, so a later one avoids that check too.
  const timeMs = getTriggerTimeMs(trigger, getTriggerTimeMs(trigger, nowMs));
  return matchesTimeOfDay(timeMs, trigger)
    ? timeMs
    : getTriggerTimeMs(trigger, timeMs);
}
