import {SAMPLE_RATE, fadeEdges, toFrames, type Mono} from './buffer';

/** One resonance of a struck object. */
export interface Mode {
  frequencyHz: number;
  /** Time to fall by 60 dB. */
  decaySec: number;
  gain: number;
}

/** A strike: the sum of exponentially decaying sines. */
export function renderModes(modes: Mode[], attackSec = 0): Mono {
  const durationSec = Math.max(...modes.map(mode => mode.decaySec));
  const output = new Float32Array(toFrames(durationSec));
  for (const {frequencyHz, decaySec, gain} of modes.filter(
    mode => mode.frequencyHz < SAMPLE_RATE / 2,
  )) {
    const omega = (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
    const radius = 0.001 ** (1 / (decaySec * SAMPLE_RATE));
    const feedback = 2 * radius * Math.cos(omega);
    const frameCount = Math.min(output.length, toFrames(2 * decaySec));
    let previous = 0;
    let current = gain * radius * Math.sin(omega);
    for (let frame = 1; frame < frameCount; frame++) {
      output[frame] += current;
      const next = feedback * current - radius * radius * previous;
      previous = current;
      current = next;
    }
  }
  return fadeEdges(output, attackSec, durationSec / 10);
}

export type Overtone = [frequencyRatio: number, gain: number];

/**
 * The modes of a bell or tube. Higher ones decay faster, and each is a pair
 * `beatHz` apart, because no real bell is perfectly round.
 */
export function listBellModes(
  frequencyHz: number,
  overtones: Overtone[],
  decaySec: number,
  beatHz: number,
): Mode[] {
  return overtones.flatMap(([ratio, gain]) => {
    const mode = {
      frequencyHz: frequencyHz * ratio,
      decaySec: decaySec / ratio ** 0.8,
      gain,
    };
    return [
      mode,
      {
        ...mode,
        frequencyHz: mode.frequencyHz + beatHz * ratio,
        gain: gain * 0.3,
      },
    ];
  });
}

export function midiToHz(midiNote: number): number {
  return 440 * 2 ** ((midiNote - 69) / 12);
}
