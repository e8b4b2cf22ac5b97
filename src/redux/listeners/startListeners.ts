import type {Services} from '../../services/Services';
import {startAlarmListeners} from './alarmListeners';
import {startBlockingListeners} from './blockingListeners';
import {startDownloadListeners} from './downloadListeners';
import type {ListenerContext} from './ListenerContext';
import {startNotificationListeners} from './notificationListeners';
import {startPlaybackListeners} from './playbackListeners';
import {startPomodoroListeners} from './pomodoroListeners';
import {startSystemListeners} from './systemListeners';

export function startListeners(
  context: ListenerContext,
  services: Services,
): void {
  startPlaybackListeners(context, services.audioEngine);
  startDownloadListeners(context, services);
  startNotificationListeners(context, services.notificationScheduler);
  startPomodoroListeners(context, services);
  startBlockingListeners(context, services.appBlocker);
  startAlarmListeners(context, services);
  startSystemListeners(context, services.systemMonitor);
}
