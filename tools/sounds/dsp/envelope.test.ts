import {test} from 'node:test';
import {
  createDrift,
  createSwellEnvelope,
  createTurbulence,
  modulateLevel,
  type Swell,
} from './envelope';
import {
  assertNear,
  createStereoSine,
  createTestContext,
  getLevelDb,
} from './testSignals';

const SWELL: Swell = {
  timeSec: 9,
  levelDb: 0,
  pan: 0,
  timeScale: 1,
  travelSec: 0,
};

test('turbulence repeats with the loop', () => {
  const turbulence = createTurbulence(createTestContext(10), 3);
  assertNear(turbulence(10.4), turbulence(0.4), 1e-9);
});

test('drift is continuous across the seam', () => {
  const drift = createDrift(createTestContext(10), 1);
  assertNear(drift(9.9999), drift(0), 0.001);
});

test('modulateLevel applies the level of each channel', () => {
  const [left, right] = modulateLevel(
    createStereoSine(100, 1),
    (_, channelIndex) => -6 * channelIndex,
  );
  assertNear(getLevelDb(right) - getLevelDb(left), -6, 0.01);
});

test('a swell falls by 20 dB in fallSec, across the seam', () => {
  const envelope = createSwellEnvelope(createTestContext(10), [SWELL], {
    riseSec: 1,
    fallSec: 3,
    floorDb: -80,
  });
  assertNear(envelope(2, 0) - envelope(9, 0), -20, 0.2);
});
