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
 * One bowl per pitch. Asymmetry splits each mode into a beating pair, whose
 * depth depends on the direction and therefore differs between the channels.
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
    const pairGains = [random.uniform(0.45, 0.65), random.uniform(0.1, 0.2)];
    const renderChannel = (channelIndex: number): Mono => {
      const modes = bowl.flatMap(({beatHz, ...mode}, index) => {
        // A softer stroke excites the upper modes less.
        const gain = mode.gain * velocity ** index;
        return [
          {...mode, gain},
          {
            ...mode,
            frequencyHz: mode.frequencyHz + beatHz,
            gain: gain * pairGains[(index + channelIndex) % 2],
          },
        ];
      });
      return scaleMono(renderModes(modes, attackSec), velocity);
    };
    return [renderChannel(0), renderChannel(1)];
  };
}
