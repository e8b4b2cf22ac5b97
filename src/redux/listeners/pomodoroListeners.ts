import {CHIME_SOURCE} from '../../domain/playback/soundSource';
import {listPhaseNotifications} from '../../domain/pomodoro/phaseNotifications';
import {listFocusWindows} from '../../domain/pomodoro/session';
import {getNextBoundaryMs} from '../../domain/time/timeWindow';
import {SECOND_MS} from '../../domain/time/units';
import type {AudioEngine} from '../../services/audioEngine/AudioEngine';
import type {NotificationScheduler} from '../../services/notificationScheduler/NotificationScheduler';
import type {Services} from '../../services/Services';
import {selectIsInForeground, selectNowMs} from '../selectors/app';
import {selectAvailableSources} from '../selectors/downloads';
import {selectNotificationAccess} from '../selectors/notifications';
import {
  selectFocusItem,
  selectScheduledPhases,
  selectSession,
  selectSessionStatus,
} from '../selectors/pomodoro';
import {timeAdvanced} from '../slice/appSlice';
import {focusItemChosen} from '../slice/focusSlice';
import {notificationPermissionRequested} from '../slice/notificationsSlice';
import {focusSoundEnded} from '../slice/playbackSlice';
import {playFocusSound} from '../thunks/playback';
import type {ListenerContext} from './ListenerContext';

const CHIME_GAIN = 0.6;

function startPhaseNotifications(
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

/** Follows the user's actions only, because a cold launch never starts sound. */
function startFocusSound({
  dispatch,
  getState,
  startListening,
}: ListenerContext) {
  let isWaitingForDownload = false;

  function updateFocusSound() {
    dispatch(timeAdvanced());
    const {session, focusItem, isFocusSoundOverridden} = getState().focus;
    const windows = (session ? listFocusWindows(session) : []).filter(
      ({endMs}) => endMs > selectNowMs(getState()),
    );
    if (!focusItem || isFocusSoundOverridden || windows.length === 0) {
      isWaitingForDownload = false;
      dispatch(focusSoundEnded());
      return;
    }
    dispatch(playFocusSound(focusItem, windows));
    isWaitingForDownload = getState().playback.focusWindows !== windows;
    if (isWaitingForDownload) {
      // The previous focus sound would keep its outdated windows.
      dispatch(focusSoundEnded());
    }
  }

  startListening({
    predicate: (action, state, previousState) =>
      focusItemChosen.match(action) ||
      selectSession(state) !== selectSession(previousState) ||
      selectFocusItem(state) !== selectFocusItem(previousState) ||
      (isWaitingForDownload &&
        selectIsInForeground(state) &&
        selectAvailableSources(state).size >
          selectAvailableSources(previousState).size),
    effect: updateFocusSound,
  });
}

/** In the background the notification marks a phase end instead. */
function startPhaseChime(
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

export function startPomodoroListeners(
  context: ListenerContext,
  services: Pick<Services, 'audioEngine' | 'notificationScheduler'>,
): void {
  startPhaseNotifications(context, services.notificationScheduler);
  startFocusSound(context);
  startPhaseChime(context, services.audioEngine);
  context.registerDeadline(state =>
    getNextBoundaryMs(selectScheduledPhases(state), selectNowMs(state)),
  );
}
