import {
  SAMPLE_RATE,
  dbToGain,
  fadeEdges,
  generateMono,
  getPeak,
  getRms,
  mapChannels,
  scaleStereo,
  toFrames,
  type Stereo,
} from '../../dsp/buffer';
import {filterMono, lowPass} from '../../dsp/filter';
import {midiToHz} from '../../dsp/modal';
import {resample} from '../../dsp/resample';
import {getFrequencyRatio} from '../score/pitch';
import type {Instrument} from '../score/renderPart';

export interface Sample {
  /** The recording's pitch. A fraction corrects its tuning. */
  rootPitch: number;
  audio: Stereo;
}

export interface SamplerOptions {
  /** Time for a released note to fall by 60 dB. */
  releaseSec: number;
  /** Low-pass cutoff above the fundamental at velocity 1. It falls with velocity. */
  brightnessHz: number;
}

const ONSET_THRESHOLD = 0.05;
const PRE_ONSET_SEC = 0.002;
/** The attack of a struck or plucked note sets its loudness. */
const ATTACK_WINDOW_SEC = 0.2;
const MAX_SAMPLE_SEC = 10;
/** Some recordings end while the string still sounds. */
const FADE_OUT_FRACTION = 0.25;
/** Critically damped, so that the brightness changes without a resonance. */
const BRIGHTNESS_Q = 0.5;

/** The level of each channel at the start of a note. */
export function getAttackLevels(
  audio: Stereo,
  windowSec = ATTACK_WINDOW_SEC,
): number[] {
  return audio.map(channel => getRms(channel.subarray(0, toFrames(windowSec))));
}

/** Removes the silence before the onset, fades the end and normalizes the level. */
export function prepareSample(audio: Stereo, levelWindowSec?: number): Stereo {
  const threshold = getPeak(audio[0]) * ONSET_THRESHOLD;
  const onsetFrame = audio[0].findIndex(value => Math.abs(value) > threshold);
  const start = Math.max(0, onsetFrame - toFrames(PRE_ONSET_SEC));
  const trimmed = mapChannels(audio, channel => {
    const frames = channel.subarray(start, start + toFrames(MAX_SAMPLE_SEC));
    const fadeOutSec = (FADE_OUT_FRACTION * frames.length) / SAMPLE_RATE;
    return fadeEdges(frames, PRE_ONSET_SEC / 2, fadeOutSec);
  });
  return scaleStereo(
    trimmed,
    1 / Math.hypot(...getAttackLevels(trimmed, levelWindowSec)),
  );
}

export function transposeNearestSample(
  samples: Sample[],
  pitch: number,
): Stereo {
  const getDistance = (sample: Sample) => Math.abs(sample.rootPitch - pitch);
  const [nearest] = samples.toSorted((a, b) => getDistance(a) - getDistance(b));
  const speed = getFrequencyRatio(pitch - nearest.rootPitch);
  return mapChannels(nearest.audio, channel => resample(channel, speed));
}

/** Plays `getAudio(pitch)`, which is cached. Softer notes are also darker. */
export function createSampler(
  getAudio: (pitch: number) => Stereo,
  {releaseSec, brightnessHz}: SamplerOptions,
): Instrument {
  const audioByPitch = new Map<number, Stereo>();
  return ({pitch, durationSec, velocity}) => {
    const audio = audioByPitch.get(pitch) ?? getAudio(pitch);
    audioByPitch.set(pitch, audio);
    const gain = velocity ** 2;
    const cutoffHz = 2 * midiToHz(pitch) + brightnessHz * gain;
    return mapChannels(audio, channel => {
      const note = generateMono(
        Math.min(channel.length, toFrames(durationSec + releaseSec)),
        (timeSec, frame) =>
          channel[frame] *
          gain *
          dbToGain((-60 * Math.max(0, timeSec - durationSec)) / releaseSec),
      );
      return filterMono(note, lowPass(cutoffHz, BRIGHTNESS_Q));
    });
  };
}
