import {isAnyOf} from '@reduxjs/toolkit';
import type {RingingAlarm} from '../../domain/alarms/alarm';
import {getAlarmGain} from '../../domain/alarms/alarmLoudness';
import {getTimeoutSec} from '../../domain/alarms/alarmTransitions';
import {
  ALARM_TONE_SOURCE,
  type SoundSource,
} from '../../domain/playback/soundSource';
import {SECOND_MS} from '../../domain/time/units';
import type {AudioEngine, Cue} from '../../services/audioEngine/AudioEngine';
import {
  selectAlarmAccess,
  selectAlarmSource,
  selectAlertingAlarmIds,
  selectIsAlarmRinging,
  selectNextRingMs,
  selectRingingAlarm,
} from '../selectors/alarms';
import {selectIsInForeground} from '../selectors/app';
import {alarmAnswered, alarmReportReceived} from '../slice/alarmsSlice';
import {timeAdvanced} from '../slice/appSlice';
import {playbackPreempted} from '../slice/playbackSlice';
import type {RootState} from '../store';
import type {ListenerContext} from './ListenerContext';

const RINGING_FAILURE_MESSAGE = 'The alarm sound isn’t available right now.';

const selectIsAlarmAudible = (state: RootState) =>
  selectIsAlarmRinging(state) || selectAlertingAlarmIds(state).length > 0;

/** Android's alarm service and a sounding AlarmKit alert play by themselves. */
function selectAlarmToPlay(state: RootState): RingingAlarm | undefined {
  const isSystemPlaying =
    selectAlarmAccess(state)?.path === 'alarmClock' ||
    selectAlertingAlarmIds(state).length > 0;
  return isSystemPlaying ? undefined : selectRingingAlarm(state);
}

function createRingingCue(alarm: RingingAlarm, source: SoundSource): Cue {
  return {
    source,
    gain: getAlarmGain(source.soundId),
    startMs: alarm.ringingSinceSec * SECOND_MS,
    fadeInSec: alarm.fadeInSec,
    endMs: getTimeoutSec(alarm) * SECOND_MS,
  };
}

export function startAlarmAudioListeners(
  context: ListenerContext,
  audioEngine: AudioEngine,
): void {
  const {dispatch, getState, startListening} = context;
  let hasRingingCue = false;

  async function syncRingingCue() {
    const alarm = selectAlarmToPlay(getState());
    if (!alarm) {
      if (hasRingingCue) {
        hasRingingCue = false;
        await audioEngine.stopCue('alarm');
      }
      return;
    }
    // A background launch for a notification's button must stay silent.
    hasRingingCue ||= selectIsInForeground(getState());
    if (hasRingingCue) {
      const playSource = (source: SoundSource) =>
        audioEngine.playCue('alarm', createRingingCue(alarm, source));
      await playSource(selectAlarmSource(getState(), alarm.soundId)).catch(() =>
        playSource(ALARM_TONE_SOURCE),
      );
    }
  }

  const requestCueSync = context.registerSync({
    selectInputs: state => [selectAlarmToPlay(state)],
    sync: syncRingingCue,
    failureMessage: RINGING_FAILURE_MESSAGE,
  });
  // An interruption ends every cue.
  audioEngine.subscribe(event => {
    if (event.type === 'interruptionEnded') {
      requestCueSync();
    }
  });

  startListening({
    predicate: (action, state, previousState) =>
      (selectIsAlarmAudible(state) && !selectIsAlarmAudible(previousState)) ||
      // An interruption stops the audio clock, so the alarm came due unnoticed.
      (state.playback.status === 'interrupted' &&
        isAnyOf(timeAdvanced, alarmAnswered, alarmReportReceived)(action) &&
        selectNextRingMs(previousState) <= Date.now()),
    effect() {
      dispatch(playbackPreempted());
    },
  });
}
