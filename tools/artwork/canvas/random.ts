import {FULL_TURN, lerp} from './math';

/** Returns a uniform value in [`min`, `max`), by default [0, 1). */
export type Random = (min?: number, max?: number) => number;

/** Returns fractal gradient noise in about [-1, 1]. */
export type Noise = (x: number, y: number, octaveCount?: number) => number;

const LATTICE_SIZE = 128;

export function createRandom(seed: string): Random {
  let state = 0;
  for (const byte of Buffer.from(seed)) {
    state = Math.imul(state, 31) + byte;
  }
  // Mulberry32.
  return (min = 0, max = 1) => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return lerp(min, max, ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32);
  };
}

function fadeQuintic(ratio: number): number {
  return ratio * ratio * ratio * (ratio * (ratio * 6 - 15) + 10);
}

export function createNoise(random: Random): Noise {
  const angles = Float64Array.from({length: LATTICE_SIZE ** 2}, () =>
    random(0, FULL_TURN),
  );
  const gradientsX = angles.map(Math.cos);
  const gradientsY = angles.map(Math.sin);

  function projectGradient(column: number, row: number, x: number, y: number) {
    const mask = LATTICE_SIZE - 1;
    const index = (row & mask) * LATTICE_SIZE + (column & mask);
    return gradientsX[index] * (x - column) + gradientsY[index] * (y - row);
  }

  function sampleOctave(x: number, y: number) {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const ratioX = fadeQuintic(x - column);
    const upper = lerp(
      projectGradient(column, row, x, y),
      projectGradient(column + 1, row, x, y),
      ratioX,
    );
    const lower = lerp(
      projectGradient(column, row + 1, x, y),
      projectGradient(column + 1, row + 1, x, y),
      ratioX,
    );
    return lerp(upper, lower, fadeQuintic(y - row));
  }

  return (x, y, octaveCount = 1) => {
    let sum = 0;
    for (let octave = 0, scale = 1; octave < octaveCount; octave++) {
      // The offset keeps the zeros of the octaves' lattices from coinciding.
      const offset = 0.37 + octave * 17.31;
      sum += sampleOctave(x * scale + offset, y * scale + offset) / scale;
      scale *= 2;
    }
    return sum * 1.4;
  };
}
