import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  addToLoop,
  fadeEdges,
  gainToDb,
  getPeak,
  mapChannels,
  toFrames,
} from './dsp/buffer';
import {limitPeaks} from './dsp/limiter';
import {measureLoudness} from './dsp/loudness';
import {
  assertNear,
  createSine,
  createStereoSine,
  getLevelDb,
} from './dsp/testSignals';
import {masterLoop, renderRecipe} from './master';
import type {Recipe} from './recipe';

test('limitPeaks lowers a peak to the ceiling', () => {
  const loop = createStereoSine(200, 1, 0.1);
  addToLoop(loop, fadeEdges(createSine(1000, 0.02), 0.01, 0.01), {
    startSec: 0.5,
  });
  assertNear(gainToDb(getPeak(limitPeaks(loop, -6)[0])), -6, 0.1);
});

test('limitPeaks leaves a loop below the ceiling unchanged', () => {
  const loop = createStereoSine(200, 1, 0.4);
  assert.deepEqual(limitPeaks(loop, -6), loop);
});

test('masterLoop reaches the target loudness', () => {
  assertNear(
    measureLoudness(masterLoop(createStereoSine(1000, 3), -23)),
    -23,
    0.1,
  );
});

test('masterLoop moves the seam out of a pause', () => {
  const loop = mapChannels(createStereoSine(1000, 6), channel =>
    channel.fill(0, toFrames(5)),
  );
  const [left] = masterLoop(loop, -23);
  assertNear(getLevelDb(left, 0, 0.25), getLevelDb(left, 5.75, 6), 1.5);
});

test('renderRecipe rejects a loop of the wrong length', async () => {
  const recipe: Recipe = {
    id: 'short',
    title: 'Short',
    category: 'noise',
    durationSec: 2,
    credits: [],
    render: () => createStereoSine(1000, 1),
  };
  await assert.rejects(
    renderRecipe(recipe, '.'),
    /48000 frames, expected 96000/,
  );
});
