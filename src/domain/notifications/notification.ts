import * as v from 'valibot';

const triggerSchema = v.variant('type', [
  v.object({type: v.literal('once'), timeMs: v.number()}),
  // Follows the local wall clock. `weekday` 0 is Sunday.
  v.object({
    type: v.literal('weekly'),
    weekday: v.number(),
    hour: v.number(),
    minute: v.number(),
  }),
]);
export type NotificationTrigger = v.InferOutput<typeof triggerSchema>;

const commonEntries = {
  /** Unique among all requests. */
  id: v.string(),
  /** Plain text, like `body`. */
  title: v.string(),
  body: v.string(),
  trigger: triggerSchema,
};

export const notificationRequestSchema = v.variant('kind', [
  v.object({...commonEntries, kind: v.picklist(['phaseEnd', 'missedAlarm'])}),
  v.object({
    ...commonEntries,
    kind: v.literal('alarm'),
    alarmId: v.string(),
    soundFileName: v.string(),
  }),
]);
export type NotificationRequest = v.InferOutput<
  typeof notificationRequestSchema
>;

/** Each feature replaces its own requests as a whole. */
export type NotificationGroup = 'alarms' | 'pomodoro';

export type NotificationPermission = 'notDetermined' | 'granted' | 'denied';

export interface NotificationAccess {
  permission: NotificationPermission;
  /** Without it, Android may deliver a notification minutes late. */
  canScheduleExactly: boolean;
}

export function getNotificationGroup({
  kind,
}: NotificationRequest): NotificationGroup {
  return kind === 'phaseEnd' ? 'pomodoro' : 'alarms';
}
