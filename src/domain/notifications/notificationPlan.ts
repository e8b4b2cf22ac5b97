import type {NotificationGroup, NotificationRequest} from './notification';

/** iOS discards requests beyond this count without an error. */
export const MAX_PENDING_COUNT = 64;

export interface NotificationPlan {
  requests: NotificationRequest[];
  omittedRequests: NotificationRequest[];
}

/** Alarms have priority. Within a group, earlier elements have priority. */
export function planNotifications(
  groups: Record<NotificationGroup, NotificationRequest[]>,
  nowMs: number,
): NotificationPlan {
  const upcomingRequests = [...groups.alarms, ...groups.pomodoro].filter(
    ({trigger}) => trigger.type === 'weekly' || trigger.timeMs > nowMs,
  );
  return {
    requests: upcomingRequests.slice(0, MAX_PENDING_COUNT),
    omittedRequests: upcomingRequests.slice(MAX_PENDING_COUNT),
  };
}
