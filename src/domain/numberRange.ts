import * as v from 'valibot';

export interface NumberRange {
  min: number;
  max: number;
}

export function clampToRange(value: number, {min, max}: NumberRange): number {
  return Math.min(max, Math.max(min, value));
}

export function createIntegerSchema({min, max}: NumberRange) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}
