import {isAnyOf} from '@reduxjs/toolkit';
import {getAlarmGain} from '../../domain/alarms/alarmLoudness';
import {SECOND_MS} from '../../domain/time/units';
import type {AudioEngine} from '../../services/audioEngine/AudioEngine';
import {selectAlarmSource} from '../selectors/alarms';
import {alarmSoundPreviewed} from '../slice/alarmsSlice';
import {appBackgrounded} from '../slice/appSlice';
import {playbackPreempted} from '../slice/playbackSlice';
import {toastShown} from '../slice/toastSlice';
import type {ListenerContext} from './ListenerContext';

const PREVIEW_MS = 10 * SECOND_MS;
const PREVIEW_FADE_IN_SEC = 0.5;
const PREVIEW_FAILURE_MESSAGE = 'This sound couldn’t be played.';

export function startAlarmPreviewListeners(
  {dispatch, getState, startListening}: ListenerContext,
  audioEngine: AudioEngine,
): void {
  let isPreviewing = false;

  async function setPreview(soundId: string | null) {
    const wasPreviewing = isPreviewing;
    isPreviewing = soundId !== null;
    try {
      if (soundId !== null) {
        await audioEngine.playCue('preview', {
          source: selectAlarmSource(getState(), soundId),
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
}
