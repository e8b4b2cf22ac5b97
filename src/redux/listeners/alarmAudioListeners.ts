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
  selectAlertingAlarmIds,
  selectIsAlarmRinging,
  selectRingingAlarm,
} from '../selectors/alarms';
import {selectIsInForeground} from '../selectors/app';
import {selectAvailableSources} from '../selectors/downloads';
import {alarmSoundPreviewed} from '../slice/alarmsSlice';
import {appBackgrounded} from '../slice/appSlice';
import {playbackPreempted} from '../slice/playbackSlice';
import {toastShown} from '../slice/toastSlice';
import type {RootState} from '../store';
import type {ListenerContext} from './ListenerContext';

const PREVIEW_MS = 10 * SECOND_MS;
const PREVIEW_FADE_IN_SEC = 0.5;
const RINGING_FAILURE_MESSAGE = 'The alarm sound isn’t available right now.';
const PREVIEW_FAILURE_MESSAGE = 'This sound couldn’t be played.';

const selectSource = (state: RootState, soundId: string) =>
  selectAvailableSources(state).get(soundId) ?? ALARM_TONE_SOURCE;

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
      await playSource(selectSource(getState(), alarm.soundId)).catch(() =>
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

  let isPreviewing = false;

  async function setPreview(soundId: string | null) {
    const wasPreviewing = isPreviewing;
    isPreviewing = soundId !== null;
    try {
      if (soundId !== null) {
        await audioEngine.playCue('preview', {
          source: selectSource(getState(), soundId),
          gain: getAlarmGain(soundId),
          startMs: Date.now(),
          fadeInSec: PREVIEW_FADE_IN_SEC,
          endMs: Date.now() + PREVIEW_MS,
        });
      } else if (wasPreviewing) {
        await audioEngine.stopCue('preview');
      }
    } catch {
      dispatch(toastShown({message: PREVIEW_FAILURE_MESSAGE}));
    }
  }

  startListening({
    actionCreator: alarmSoundPreviewed,
    effect: ({payload: soundId}) => setPreview(soundId),
  });
  startListening({
    matcher: isAnyOf(appBackgrounded, playbackPreempted),
    effect: () => setPreview(null),
  });
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsAlarmAudible(state) && !selectIsAlarmAudible(previousState),
    effect() {
      dispatch(playbackPreempted());
    },
  });
}
