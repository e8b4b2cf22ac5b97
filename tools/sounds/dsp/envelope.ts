import {
  SAMPLE_RATE,
  dbToGain,
  gainToDb,
  generateMono,
  getPanGains,
  mapChannels,
  wrapIndex,
  type Stereo,
} from './buffer';
import {getDurationSec, type LoopContext} from './context';

/** A control signal that repeats with the loop. */
export type Curve = (timeSec: number) => number;
export type StereoCurve = (timeSec: number, channelIndex: number) => number;

const CONTROL_FRAME_COUNT = 96;

/** A smooth random curve, about -1 to 1, with a new value every `stepSec`. */
export function createDrift(context: LoopContext, stepSec: number): Curve {
  const durationSec = getDurationSec(context);
  const count = Math.max(3, Math.round(durationSec / stepSec));
  const values = Array.from({length: count}, () =>
    context.random.uniform(-1, 1),
  );
  return timeSec => {
    const position = (timeSec / durationSec) * count;
    const index = Math.floor(position);
    const fraction = position - index;
    const getValue = (offset: number) =>
      values[wrapIndex(index + offset, count)];
    const [p0, p1, p2, p3] = [
      getValue(-1),
      getValue(0),
      getValue(1),
      getValue(2),
    ];
    // Catmull-Rom spline.
    const cubic = 3 * (p1 - p2) + p3 - p0;
    const quadratic = 2 * p0 - 5 * p1 + 4 * p2 - p3;
    return (
      p1 +
      0.5 * fraction * (p2 - p0 + fraction * (quadratic + fraction * cubic))
    );
  };
}

/** Drift with ever faster, smaller eddies on top, as in moving air or water. */
export function createTurbulence(context: LoopContext, stepSec: number): Curve {
  const weights = [0.8, 0.45, 0.25, 0.14];
  const drifts = weights.map((_, index) =>
    createDrift(context, stepSec / 2.7 ** index),
  );
  return timeSec =>
    drifts.reduce(
      (sum, drift, index) => sum + drift(timeSec) * weights[index],
      0,
    );
}

/** Multiplies the loop by a gain that `getLevelDb` gives for each moment. */
export function modulateLevel(loop: Stereo, getLevelDb: StereoCurve): Stereo {
  return mapChannels(loop, (channel, channelIndex) => {
    const gains = generateMono(
      Math.ceil(channel.length / CONTROL_FRAME_COUNT) + 1,
      (_, index) =>
        dbToGain(
          getLevelDb((index * CONTROL_FRAME_COUNT) / SAMPLE_RATE, channelIndex),
        ),
    );
    return generateMono(channel.length, (_, frame) => {
      const position = frame / CONTROL_FRAME_COUNT;
      const index = Math.floor(position);
      return (
        channel[frame] *
        (gains[index] + (gains[index + 1] - gains[index]) * (position - index))
      );
    });
  });
}

/** Varies each channel's level independently by about `depthDb` either way. */
export function addTurbulence(
  context: LoopContext,
  loop: Stereo,
  stepSec: number,
  depthDb: number,
): Stereo {
  const curves = loop.map(() => createTurbulence(context, stepSec));
  return modulateLevel(
    loop,
    (timeSec, channelIndex) => depthDb * curves[channelIndex](timeSec),
  );
}

/** One rise and fall in level: a wave, a gust or a passing car. */
export interface Swell {
  timeSec: number;
  levelDb: number;
  pan: number;
  /** Multiplies the times of the `SwellShape`. */
  timeScale: number;
  /** How much later the right channel peaks than the left. May be negative. */
  travelSec: number;
}

export interface SwellShape {
  /** From the swell's `timeSec` to its peak. */
  delaySec?: number;
  /** Time over which the level rises by its last 20 dB. */
  riseSec: number;
  /** Time over which the level falls by its first 20 dB. */
  fallSec: number;
  /** The level between swells. */
  floorDb: number;
}

/** The power sum of overlapping swells, in dB, wrapping around the loop. */
export function createSwellEnvelope(
  context: LoopContext,
  swells: Swell[],
  {delaySec = 0, riseSec, fallSec, floorDb}: SwellShape,
): StereoCurve {
  const durationSec = getDurationSec(context);
  const peakGains = swells.map(({levelDb, pan}) =>
    getPanGains(pan).map(gain => gain * dbToGain(levelDb)),
  );
  return (timeSec, channelIndex) => {
    let power = dbToGain(floorDb) ** 2;
    swells.forEach((swell, index) => {
      const peakSec =
        swell.timeSec +
        delaySec * swell.timeScale +
        swell.travelSec * (channelIndex - 0.5);
      const offsetSec =
        wrapIndex(timeSec - peakSec + durationSec / 2, durationSec) -
        durationSec / 2;
      const progress =
        Math.abs(offsetSec) /
        ((offsetSec < 0 ? riseSec : fallSec) * swell.timeScale);
      if (progress < 4) {
        // A hyperbola: rounded at the peak, then a constant rate in dB.
        const levelDb = -27 * (Math.hypot(progress, 0.3) - 0.3);
        power += (peakGains[index][channelIndex] * dbToGain(levelDb)) ** 2;
      }
    });
    return gainToDb(Math.sqrt(power));
  };
}
