import {scaleMono, type Mono} from '../../dsp/buffer';
import {midiToHz, renderModes} from '../../dsp/modal';
import type {Random} from '../../dsp/random';
import type {Instrument} from '../score/renderPart';

/** The rim's flexural modes with 2 to 6 nodal diameters. */
const MODES = [
  {ratio: 1, gain: 1},
  {ratio: 2.82, gain: 0.6},
  {ratio: 5.25, gain: 0.25},
  {ratio: 8.2, gain: 0.09},
  {ratio: 11.6, gain: 0.03},
];
const DECAY_SEC = 42;

/** No two bowls have the same overtones or beat at the same rate. */
function createBowlModes(pitch: number, random: Random) {
  const stretch = random.uniform(0.985, 1.015);
  return MODES.map(({ratio, gain}) => ({
    frequencyHz: midiToHz(pitch) * ratio ** stretch,
    beatHz: random.uniform(0.5, 1.3) * ratio ** 0.7,
    decaySec: DECAY_SEC / ratio ** 0.65,
    gain,
  }));
}

/**
 * One bowl per pitch. Asymmetry splits each mode into a beating pair, which
 * reaches the two channels with opposite signs, so the tone moves between them.
 * A padded mallet takes a short `attackSec`, and rubbing the rim a long one.
 */
export function createSingingBowls(
  random: Random,
  attackSec: number,
): Instrument {
  const modesByPitch = new Map<number, ReturnType<typeof createBowlModes>>();
  return ({pitch, velocity}) => {
    const bowl = modesByPitch.get(pitch) ?? createBowlModes(pitch, random);
    modesByPitch.set(pitch, bowl);
    const pairGain = random.uniform(0.3, 0.5);
    const renderChannel = (pairSign: number): Mono => {
      const modes = bowl.flatMap(({beatHz, ...mode}, index) => {
        // A softer stroke excites the upper modes less.
        const gain = mode.gain * velocity ** index;
        return [
          {...mode, gain},
          {
            ...mode,
            frequencyHz: mode.frequencyHz + beatHz,
            gain: gain * pairGain * pairSign,
          },
        ];
      });
      return scaleMono(renderModes(modes, attackSec), velocity);
    };
    return [renderChannel(1), renderChannel(-1)];
  };
}
