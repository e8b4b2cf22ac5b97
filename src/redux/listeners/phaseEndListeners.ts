import {CHIME_SOURCE} from '../../domain/playback/soundSource';
import {listPhaseNotifications} from '../../domain/pomodoro/phaseNotifications';
import {SECOND_MS} from '../../domain/time/units';
import type {AudioEngine} from '../../services/audioEngine/AudioEngine';
import type {NotificationScheduler} from '../../services/notificationScheduler/NotificationScheduler';
import {selectIsInForeground, selectNowMs} from '../selectors/app';
import {selectNotificationAccess} from '../selectors/notifications';
import {
  selectScheduledPhases,
  selectSession,
  selectSessionStatus,
} from '../selectors/pomodoro';
import {timeAdvanced} from '../slice/appSlice';
import {notificationPermissionRequested} from '../slice/notificationsSlice';
import type {ListenerContext} from './ListenerContext';

const CHIME_GAIN = 0.6;

export function startPhaseNotifications(
  {dispatch, getState, startListening, registerSync}: ListenerContext,
  scheduler: NotificationScheduler,
) {
  async function syncPhaseNotifications() {
    const session = selectSession(getState());
    await scheduler.replaceNotifications(
      'pomodoro',
      session ? listPhaseNotifications(session) : [],
    );
  }

  registerSync({
    selectInputs: state => [
      selectSession(state),
      selectNotificationAccess(state),
    ],
    sync: syncPhaseNotifications,
    failureMessage:
      'Phase-end notifications couldn’t be updated. The timer still keeps time.',
  });
  startListening({
    predicate: (_action, state, previousState) =>
      selectSession(state)?.startedAt !==
        selectSession(previousState)?.startedAt &&
      selectSessionStatus(state) === 'running',
    effect() {
      dispatch(notificationPermissionRequested());
    },
  });
}

/** In the background the notification marks a phase end instead. */
export function startPhaseChime(
  {startListening}: ListenerContext,
  audioEngine: AudioEngine,
) {
  startListening({
    predicate: (action, state, previousState) =>
      timeAdvanced.match(action) &&
      selectIsInForeground(state) &&
      selectScheduledPhases(state).some(
        ({endMs}) =>
          selectNowMs(previousState) < endMs && endMs <= selectNowMs(state),
      ),
    effect() {
      const startMs = Date.now();
      return audioEngine
        .playCue('chime', {
          source: CHIME_SOURCE,
          gain: CHIME_GAIN,
          startMs,
          fadeInSec: 0,
          endMs: startMs + CHIME_SOURCE.durationSec * SECOND_MS,
        })
        .catch(() => {
          // The output is taken, as during a call. The screen shows the new phase.
        });
    },
  });
}
