import {test} from 'node:test';
import {narrowStereo, type Stereo} from './buffer';
import {bandPass, filterLoop} from './filter';
import {createMovingNoise, createShapedNoise} from './noise';
import {filterSpectrum, interpolateSpectrum} from './spectrum';
import {
  assertNear,
  assertSimilarSignals,
  createStereoSine,
  createTestContext,
  getLevelDb,
} from './testSignals';

function getBandLevelDb(loop: Stereo, frequencyHz: number): number {
  const filter = bandPass(frequencyHz, 2);
  return getLevelDb(filterLoop(loop, filter, filter)[0]);
}

test('interpolateSpectrum is linear over octaves', () => {
  assertNear(
    interpolateSpectrum([
      [100, 0],
      [400, -12],
    ])(200),
    -6,
    1e-9,
  );
});

test('filterSpectrum with a flat response changes nothing', () => {
  const sine = createStereoSine(1000, 2);
  assertSimilarSignals(filterSpectrum(sine, () => () => 0)[0], sine[0], 0.01);
});

test('a constant spectrum gives equal levels in every octave', () => {
  const noise = createShapedNoise(createTestContext(8), () => 0);
  assertNear(getBandLevelDb(noise, 250), getBandLevelDb(noise, 2000), 0.5);
});

test('the channels of shaped noise are uncorrelated', () => {
  const noise = createShapedNoise(createTestContext(4), Math.log2);
  assertNear(
    getLevelDb(narrowStereo(noise, 0)[0]) - getLevelDb(noise[0]),
    -3,
    0.3,
  );
});

test('moving noise follows its spectrum over time', () => {
  const [noise] = createMovingNoise(
    createTestContext(8),
    timeSec => () => (timeSec < 4 ? 0 : -20),
  );
  assertNear(getLevelDb(noise, 4.5, 7.5) - getLevelDb(noise, 0.5, 3.5), -20, 1);
});
