import {shallowEqual} from 'react-redux';
import {
  getNotificationGroup,
  type NotificationGroup,
  type NotificationRequest,
} from '../../domain/notifications/notification';
import {planNotifications} from '../../domain/notifications/notificationPlan';
import {createSerialTask} from '../createSerialTask';
import type {
  NotificationCenter,
  PendingNotification,
} from './NotificationCenter';
import type {NotificationScheduler} from './NotificationScheduler';

function isUpToDate(
  pending: PendingNotification | undefined,
  {trigger, ...content}: NotificationRequest,
): boolean {
  if (!pending || pending.isStale) {
    return false;
  }
  const {trigger: pendingTrigger, ...pendingContent} = pending.request;
  return (
    shallowEqual(trigger, pendingTrigger) &&
    shallowEqual(content, pendingContent)
  );
}

/** Shares the system's limit on pending notifications between the groups. */
export function createNotificationScheduler(
  center: NotificationCenter,
): NotificationScheduler {
  const requestsByGroup = new Map<NotificationGroup, NotificationRequest[]>();
  let omissionListener: ((requests: NotificationRequest[]) => void) | undefined;

  const syncNotifications = createSerialTask(async () => {
    const {permission} = await center.getAccess();
    const pendingList = await center.listPending();
    const pendingRequests = pendingList.map(({request}) => request);
    // A group keeps its pending requests until its first replacement.
    const getRequests = (group: NotificationGroup) =>
      requestsByGroup.get(group) ??
      pendingRequests.filter(other => getNotificationGroup(other) === group);
    const groups = {
      alarms: getRequests('alarms'),
      pomodoro: getRequests('pomodoro'),
    };
    const {requests, omittedRequests} = planNotifications(groups, Date.now());

    // A request that is due stays pending, because its delivery may be imminent.
    const retainedIds = new Set(
      [...groups.alarms, ...groups.pomodoro].map(({id}) => id),
    );
    omittedRequests.forEach(({id}) => retainedIds.delete(id));
    await center.cancelPending(
      pendingRequests.map(({id}) => id).filter(id => !retainedIds.has(id)),
    );
    omissionListener?.(omittedRequests);

    if (permission === 'granted') {
      const pendingById = new Map(
        pendingList.map(pending => [pending.request.id, pending]),
      );
      await Promise.all(
        requests
          .filter(request => !isUpToDate(pendingById.get(request.id), request))
          .map(request => center.scheduleNotification(request)),
      );
    }
  });

  return {
    getAccess: () => center.getAccess(),
    requestPermission: () => center.requestPermission(),
    openSettings: page => center.openSettings(page),
    setResponseListener: listener => center.setResponseListener(listener),
    setDeliveryListener: listener => center.setDeliveryListener(listener),
    setOmissionListener(listener) {
      omissionListener = listener;
    },
    replaceNotifications(group, requests) {
      requestsByGroup.set(group, requests);
      return syncNotifications();
    },
    async dismissDelivered(predicate) {
      const requests = await center.listDelivered();
      await center.dismissDelivered(
        requests.filter(predicate).map(({id}) => id),
      );
    },
  };
}
