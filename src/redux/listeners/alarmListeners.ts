import {createTimeline} from '../../domain/alarms/alarmTimeline';
import type {AlarmResponse} from '../../domain/alarms/alarmTransitions';
import type {Services} from '../../services/Services';
import {
  selectAlarmAccess,
  selectAlarms,
  selectAlarmSources,
  selectAlertingAlarmIds,
  selectEnabledAlarms,
  selectNextTransitionMs,
} from '../selectors/alarms';
import {selectIsInForeground} from '../selectors/app';
import {selectNotificationAccess} from '../selectors/notifications';
import {
  alarmAnswered,
  alarmReportReceived,
  alarmSchedulingFailed,
  alarmSchedulingRetried,
  alarmsScheduled,
} from '../slice/alarmsSlice';
import {timeAdvanced} from '../slice/appSlice';
import {notificationAnswered} from '../slice/notificationsSlice';
import {startAlarmAudioListeners} from './alarmAudioListeners';
import {startAlarmEditingListeners} from './alarmEditingListeners';
import {startAlarmPreviewListeners} from './alarmPreviewListeners';
import type {ListenerContext} from './ListenerContext';

const SCHEDULE_FAILURE_MESSAGE =
  'Your alarms couldn’t be set and may not ring. Try again in the Alarms tab.';
const SOUND_FAILURE_MESSAGE =
  'An alarm’s sound couldn’t be prepared, so it will ring with Morning bells.';
const WIDGET_FAILURE_MESSAGE =
  'The widget couldn’t be updated. Your alarms are not affected.';

/** Returns a function that requests another run of the sync. */
function registerAlarmSync(
  context: ListenerContext,
  {alarmScheduler: scheduler, systemMonitor}: Services,
): () => Promise<void> {
  const {dispatch, getState, startListening} = context;
  const unsentResponses: AlarmResponse[] = [];

  async function receiveReport() {
    const access = await scheduler.getAccess();
    const report = await scheduler.getReport();
    // A report that predates a response would start the ringing again.
    if (unsentResponses.length === 0) {
      const isInForeground = selectIsInForeground(getState());
      dispatch(alarmReportReceived({access, report, isInForeground}));
    }
  }

  async function scheduleAlarms() {
    try {
      await scheduler.applyAlarms(selectEnabledAlarms(getState()));
      dispatch(alarmsScheduled());
    } catch (error) {
      dispatch(alarmSchedulingFailed());
      throw error;
    }
  }

  async function syncAlarms() {
    // The zone may have changed without a return to the foreground.
    systemMonitor.refreshTimeZone();
    try {
      for (const response of unsentResponses.splice(0)) {
        await scheduler.sendResponse(response);
      }
      await receiveReport();
    } finally {
      // Whatever failed above, the alarms must be scheduled.
      await scheduleAlarms();
    }
    // `applyAlarms` silences the alert of an alarm on the ringing screen.
    if (selectAlertingAlarmIds(getState()).length > 0) {
      await receiveReport();
    }
  }

  // Precedes `registerSync`, so that the sync for this action finds the response.
  startListening({
    actionCreator: alarmAnswered,
    effect({payload}) {
      unsentResponses.push(payload);
      requestSync();
    },
  });
  const requestSync = context.registerSync({
    selectInputs: state => [
      selectAlarms(state),
      selectNextTransitionMs(state),
      selectNotificationAccess(state),
    ],
    sync: syncAlarms,
    failureMessage: SCHEDULE_FAILURE_MESSAGE,
  });
  return requestSync;
}

export function startAlarmListeners(
  context: ListenerContext,
  services: Services,
): void {
  const {alarmScheduler, audioEngine, lockScreenWidget} = services;
  const {dispatch, getState, startListening} = context;

  const requestAlarmSync = registerAlarmSync(context, services);
  alarmScheduler.subscribe(requestAlarmSync);
  startListening({
    actionCreator: alarmSchedulingRetried,
    effect: requestAlarmSync,
  });
  context.registerDeadline(selectNextTransitionMs);
  // The notification was silent, and a change of clock or zone delays the deadline's timer.
  services.notificationScheduler.setDeliveryListener(() => {
    dispatch(timeAdvanced());
    requestAlarmSync();
  });

  // In the foreground a notification is silent, so ringing must not wait for a report.
  startListening({
    actionCreator: timeAdvanced,
    effect() {
      const access = selectAlarmAccess(getState());
      if (access?.path === 'notification' && selectIsInForeground(getState())) {
        dispatch(
          alarmReportReceived({
            access,
            report: {type: 'alerts', alertingAlarmIds: [], responses: []},
            isInForeground: true,
          }),
        );
      }
    },
  });

  startListening({
    actionCreator: notificationAnswered,
    effect({payload: {request, action}}) {
      if (request.kind === 'alarm' && action !== 'open') {
        services.systemMonitor.refreshTimeZone();
        dispatch(alarmAnswered(request.alarmId, action));
      }
    },
  });

  context.registerSync({
    selectInputs: selectAlarmSources,
    async sync() {
      // A background launch lasts seconds, which belong to scheduling.
      if (selectIsInForeground(getState())) {
        await alarmScheduler.prepareSounds(selectAlarmSources(getState()));
      }
    },
    failureMessage: SOUND_FAILURE_MESSAGE,
  });

  context.registerSync({
    selectInputs: state => [selectAlarms(state), selectNextTransitionMs(state)],
    sync: () =>
      lockScreenWidget.setNextAlarm(
        createTimeline(selectEnabledAlarms(getState()), Date.now()),
      ),
    failureMessage: WIDGET_FAILURE_MESSAGE,
  });

  startAlarmEditingListeners(context, alarmScheduler, requestAlarmSync);
  startAlarmAudioListeners(context, audioEngine);
  startAlarmPreviewListeners(context, audioEngine);
}
