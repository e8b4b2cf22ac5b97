import assert from 'node:assert/strict';
import {test} from 'node:test';
import {gainToDb, getRms} from '../../dsp/buffer';
import {bandPass, filterMono} from '../../dsp/filter';
import {createRandom} from '../../dsp/random';
import {createPad, createPadTable, type PadTimbre} from './padSynth';

/** Falls by 6 dB per octave, like a sawtooth. */
const TIMBRE: PadTimbre = {
  spectrum: frequencyHz => -gainToDb(frequencyHz),
  bandwidthCents: 20,
};
const TABLE = createPadTable(440, TIMBRE, createRandom('test'));

function getBandLevelDb(frequencyHz: number): number {
  const filter = bandPass(frequencyHz, 20);
  return gainToDb(getRms(filterMono(TABLE, filter, filter)));
}

test('the harmonics follow the spectrum', () => {
  assert.equal(Math.round(getBandLevelDb(440) - getBandLevelDb(880)), 6);
});

test('there is no energy between the harmonics', () => {
  assert.ok(getBandLevelDb(660) < getBandLevelDb(440) - 40);
});

test('a note starts and ends in silence', () => {
  const options = {...TIMBRE, attackSec: 1, releaseSec: 1};
  const pad = createPad(createRandom('test'), options);
  const [left] = pad({pitch: 69, startSec: 0, durationSec: 2, velocity: 1});
  assert.ok(Math.abs(left[0]) + Math.abs(left[left.length - 1]) < 0.001);
});
