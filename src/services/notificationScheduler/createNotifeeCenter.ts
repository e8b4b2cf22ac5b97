import type * as Notifee from '@notifee/react-native';
import type {
  NotificationAccess,
  NotificationPermission,
  NotificationRequest,
} from '../../domain/notifications/notification';
import type {
  NotificationCenter,
  NotificationResponse,
  ResponseListener,
} from './NotificationCenter';
import {
  ALARM_CATEGORY,
  createNotifeeNotification,
  getNotifeeTimestamp,
  parseNotificationData,
  PHASE_CHANNEL_ID,
} from './notifeeFormat';

const FIRST_API_LEVEL_WITH_PROMPT = 33;

/** Must be called while index.js loads, because it registers the background handler. */
export function createNotifeeCenter(
  library: typeof Notifee,
  platform: {OS: string; Version: string | number},
  linking: {openSettings(): Promise<void>},
): NotificationCenter {
  const {default: notifee, AuthorizationStatus, EventType} = library;
  const isAndroid = platform.OS === 'android';

  let deliveryListener: (() => void) | undefined;
  let resolveListener: (listener: ResponseListener) => void;
  const listenerPromise = new Promise<ResponseListener>(resolve => {
    resolveListener = resolve;
  });

  async function forwardResponse({type, detail}: Notifee.Event) {
    const request = parseNotificationData(detail.notification)?.request;
    if (
      !request ||
      (type !== EventType.PRESS && type !== EventType.ACTION_PRESS)
    ) {
      return;
    }
    const actionId = detail.pressAction?.id;
    const action: NotificationResponse['action'] =
      actionId === 'stop' || actionId === 'snooze' ? actionId : 'open';
    const listener = await listenerPromise;
    await listener({request, action});
  }

  notifee.onBackgroundEvent(forwardResponse);
  notifee.onForegroundEvent(event => {
    const id = event.detail.notification?.id;
    if (event.type === EventType.DELIVERED && id) {
      deliveryListener?.();
      // Android has no foreground presentation options.
      if (isAndroid) {
        notifee.cancelDisplayedNotification(id);
      }
    }
    forwardResponse(event);
  });

  function getPermission(
    status: Notifee.AuthorizationStatus,
  ): NotificationPermission {
    if (status === AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports DENIED before the first prompt too.
    const canPrompt = isAndroid
      ? Number(platform.Version) >= FIRST_API_LEVEL_WITH_PROMPT
      : status !== AuthorizationStatus.DENIED;
    return canPrompt ? 'notDetermined' : 'denied';
  }

  async function getAccess(): Promise<NotificationAccess> {
    const settings = await notifee.getNotificationSettings();
    return {
      permission: getPermission(settings.authorizationStatus),
      canScheduleExactly:
        settings.android.alarm !== library.AndroidNotificationSetting.DISABLED,
    };
  }

  // iOS stores a one-time trigger as a local time, and Android fixes its exactness.
  function getConditions({trigger}: NotificationRequest, isExact: boolean) {
    const offsetMin =
      trigger.type === 'once'
        ? new Date(trigger.timeMs).getTimezoneOffset()
        : null;
    return JSON.stringify({offsetMin, isExact});
  }

  // Each call has no effect on the other platform.
  async function registerChannelAndCategory() {
    await notifee.setNotificationCategories([ALARM_CATEGORY]);
    await notifee.createChannel({
      id: PHASE_CHANNEL_ID,
      name: 'Focus timer',
      importance: library.AndroidImportance.HIGH,
      sound: 'default',
    });
  }

  return {
    getAccess,

    async requestPermission() {
      await notifee.requestPermission({alert: true, sound: true, badge: false});
    },

    openSettings(page) {
      if (!isAndroid) {
        return linking.openSettings();
      }
      return page === 'exactAlarm'
        ? notifee.openAlarmPermissionSettings()
        : notifee.openNotificationSettings();
    },

    async listPending() {
      const {canScheduleExactly} = await getAccess();
      const pendingList = await notifee.getTriggerNotifications();
      return pendingList.flatMap(({notification}) => {
        const data = parseNotificationData(notification);
        if (!data) {
          return [];
        }
        const {request, conditions} = data;
        const isStale =
          conditions !== getConditions(request, canScheduleExactly);
        return {request, isStale};
      });
    },

    async scheduleNotification(request) {
      await registerChannelAndCategory();
      const {canScheduleExactly} = await getAccess();
      const {AlarmType, RepeatFrequency, TriggerType} = library;
      await notifee.createTriggerNotification(
        createNotifeeNotification(
          request,
          getConditions(request, canScheduleExactly),
          isAndroid,
        ),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: getNotifeeTimestamp(request.trigger, Date.now()),
          repeatFrequency:
            request.trigger.type === 'weekly'
              ? RepeatFrequency.WEEKLY
              : RepeatFrequency.NONE,
          // notifee drops an exact trigger that lacks the permission.
          alarmManager: {
            type: canScheduleExactly
              ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
              : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
          },
        },
      );
    },

    async cancelPending(ids) {
      await Promise.all(ids.map(id => notifee.cancelTriggerNotification(id)));
    },

    async listDelivered() {
      const displayedList = await notifee.getDisplayedNotifications();
      return displayedList.flatMap(
        ({notification}) => parseNotificationData(notification)?.request ?? [],
      );
    },

    async dismissDelivered(ids) {
      await Promise.all(ids.map(id => notifee.cancelDisplayedNotification(id)));
    },

    setResponseListener: listener => resolveListener(listener),

    setDeliveryListener(listener) {
      deliveryListener = listener;
    },
  };
}
