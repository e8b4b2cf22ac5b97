import {createHash} from 'node:crypto';

export interface Random {
  /** Uniform in [min, max). */
  uniform(min?: number, max?: number): number;
  /** Uniform on a logarithmic scale, for frequencies and gains. */
  logUniform(min: number, max: number): number;
  /** Uniform integer in [min, max]. */
  integer(min: number, max: number): number;
  gaussian(mean?: number, deviation?: number): number;
  /** The interval between the events of a Poisson process. */
  exponential(mean: number): number;
  chance(probability: number): boolean;
  pick<T>(items: readonly T[]): T;
}

/** Mulberry32, with its state taken from the hash of `seed`. */
export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readInt32LE();

  function uniform(min = 0, max = 1): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + ((max - min) * ((bits ^ (bits >>> 14)) >>> 0)) / 2 ** 32;
  }

  return {
    uniform,
    logUniform: (min, max) => min * (max / min) ** uniform(),
    integer: (min, max) => Math.floor(uniform(min, max + 1)),
    gaussian: (mean = 0, deviation = 1) =>
      mean +
      deviation *
        Math.sqrt(-2 * Math.log(1 - uniform())) *
        Math.cos(2 * Math.PI * uniform()),
    exponential: mean => -mean * Math.log(1 - uniform()),
    chance: probability => uniform() < probability,
    pick: items => items[Math.floor(uniform(0, items.length))],
  };
}
