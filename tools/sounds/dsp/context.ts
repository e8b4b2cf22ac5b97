import {SAMPLE_RATE} from './buffer';
import type {Random} from './random';

/** What every generator of loops needs. */
export interface LoopContext {
  frameCount: number;
  random: Random;
}

export type Range = [min: number, max: number];

export function getDurationSec({frameCount}: LoopContext): number {
  return frameCount / SAMPLE_RATE;
}
