import {test} from 'node:test';
import {addToLoop, createStereo, toFrames} from './buffer';
import {measureLoudness, mixLayers} from './loudness';
import {assertNear, createSine, createStereoSine} from './testSignals';

test('a stereo 1 kHz sine at -20 dBFS measures -20 LUFS', () => {
  assertNear(measureLoudness(createStereoSine(1000, 2, 0.1)), -20, 0.05);
});

test('silence does not lower the loudness', () => {
  const loop = createStereo(toFrames(20));
  addToLoop(loop, createSine(1000, 10, 0.1));
  assertNear(measureLoudness(loop), -20, 0.1);
});

test('mixLayers ignores the level at which a layer was rendered', () => {
  const mix = mixLayers(
    [createStereoSine(1000, 2, 0.001), -10],
    [createStereoSine(500, 2, 50), -10],
  );
  assertNear(measureLoudness(mix), -7, 0.05);
});
