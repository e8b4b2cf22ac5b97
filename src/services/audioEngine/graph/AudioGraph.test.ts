import {readFileSync} from 'node:fs';
import {OfflineAudioContext} from 'node-web-audio-api';
import {getSound} from '../../../domain/library/catalog';
import {
  createBundledSource,
  type SoundSource,
} from '../../../domain/playback/soundSource';
import type {PlaybackPlan} from '../AudioEngine';
import {DecodedAudioCache} from '../DecodedAudioCache';
import {SAMPLE_RATE, type DecodedAudio} from '../webAudio';
import {AudioGraph} from './AudioGraph';

// These tests render the real graph with a real Web Audio implementation.

const START_MS = Date.parse('2027-01-11T23:00:00Z');

beforeEach(() => {
  jest.useFakeTimers({
    now: START_MS,
    doNotFake: ['setImmediate', 'nextTick', 'setTimeout', 'queueMicrotask'],
  });
});

function createConstantLayer(soundId: string, gain: number) {
  return {
    source: {soundId, localPath: null, loopStartSec: 0.5, durationSec: 1},
    gain,
  };
}

/** Every sample is 0.5, so the output shows the gain. */
async function decodeConstant(
  context: OfflineAudioContext,
): Promise<DecodedAudio> {
  const buffer = context.createBuffer(1, 2 * SAMPLE_RATE, SAMPLE_RATE);
  buffer.getChannelData(0).fill(0.5);
  return buffer;
}

function decodeBundledFile(
  context: OfflineAudioContext,
  {soundId}: SoundSource,
): Promise<DecodedAudio> {
  return context.decodeAudioData(
    new Uint8Array(readFileSync(`src/assets/sounds/${soundId}.mp3`)).buffer,
  );
}

interface RenderOptions {
  durationSec: number;
  plan: Partial<PlaybackPlan> & Pick<PlaybackPlan, 'layers'>;
  change?: {timeSec: number; plan: Partial<PlaybackPlan>};
  decode?(
    context: OfflineAudioContext,
    source: SoundSource,
  ): Promise<DecodedAudio>;
}

async function renderGraph({
  durationSec,
  plan,
  change,
  decode = decodeConstant,
}: RenderOptions): Promise<Float32Array> {
  const context = new OfflineAudioContext(
    2,
    Math.ceil(durationSec * SAMPLE_RATE),
    SAMPLE_RATE,
  );
  const cache = new DecodedAudioCache({
    decodeSource: source => decode(context, source),
    onDecoded() {},
    onDecodeFailed() {},
  });
  await cache.retainSources(plan.layers.map(({source}) => source));
  const stream = {context, setEndedHandler() {}, async close() {}};
  const graph = new AudioGraph(stream, cache, {
    onVoiceEnded() {},
    onCueEnded() {},
    onScheduleEnded() {},
  });
  const fullPlan: PlaybackPlan = {
    status: 'playing',
    preloadedSources: [],
    masterGain: 1,
    sleepTimer: null,
    audibleWindows: null,
    alarmTimeMs: null,
    allowsOtherAudio: false,
    nowPlaying: null,
    ...plan,
  };

  graph.updateLayers(fullPlan);
  if (change) {
    context.suspend(change.timeSec).then(() => {
      jest.setSystemTime(START_MS + change.timeSec * 1000);
      graph.updateLayers({...fullPlan, ...change.plan});
      return context.resume();
    });
    // suspend() registers on another thread, and is lost if rendering starts first.
    await new Promise(resolve => setTimeout(resolve, 200));
  }
  return (await context.startRendering()).getChannelData(0).slice();
}

function sliceSamples(
  samples: Float32Array,
  startSec: number,
  endSec: number,
): Float32Array {
  return samples.subarray(
    Math.round(startSec * SAMPLE_RATE),
    Math.round(endSec * SAMPLE_RATE),
  );
}

function getGainAt(samples: Float32Array, timeSec: number): number {
  return samples[Math.round(timeSec * SAMPLE_RATE)]! / 0.5;
}

function getLargestStep(samples: Float32Array): number {
  return samples.reduce(
    (largest, sample, index) =>
      Math.max(largest, Math.abs(sample - (samples[index - 1] ?? sample))),
    0,
  );
}

function getLevelDb(samples: Float32Array): number {
  return (
    10 *
    Math.log10(
      samples.reduce((sum, sample) => sum + sample * sample, 0) /
        samples.length,
    )
  );
}

// Brown noise is smooth, so a click stands out. White noise is steady, so a gap does.
describe('across three loop boundaries', () => {
  async function renderFourLoops(soundId: string) {
    const source = createBundledSource(getSound(soundId));
    const samples = await renderGraph({
      durationSec: 3 * source.durationSec + 1,
      plan: {layers: [{source, gain: 1}]},
      decode: decodeBundledFile,
    });
    return {
      interior: sliceSamples(samples, 1, 2),
      seams: [1, 2, 3].map(count =>
        sliceSamples(
          samples,
          count * source.durationSec - 0.005,
          count * source.durationSec + 0.005,
        ),
      ),
    };
  }

  test('brown noise has no click', async () => {
    const {interior, seams} = await renderFourLoops('brown-noise');

    expect(getLargestStep(interior)).toBeGreaterThan(0);
    expect(Math.max(...seams.map(getLargestStep))).toBeLessThanOrEqual(
      getLargestStep(interior),
    );
  });

  test('white noise has no gap', async () => {
    const {interior, seams} = await renderFourLoops('white-noise');

    for (const seam of seams) {
      expect(Math.abs(getLevelDb(seam) - getLevelDb(interior))).toBeLessThan(1);
    }
  });
});

test('the output is the sum of layer gain × master gain', async () => {
  const layers = [
    createConstantLayer('first', 0.8),
    createConstantLayer('second', 0.4),
  ];

  const samples = await renderGraph({
    durationSec: 1,
    plan: {layers, masterGain: 0.5},
  });

  expect(getGainAt(samples, 0.5)).toBeCloseTo((0.8 + 0.4) * 0.5, 5);
});

test('the sleep fade follows (endsAt − t) / fadeSec', async () => {
  const sleepTimer = {
    endsAt: new Date(START_MS + 30_000).toISOString(),
    fadeSec: 20,
  };

  const samples = await renderGraph({
    durationSec: 32,
    plan: {layers: [createConstantLayer('only', 1)], sleepTimer},
  });

  const gains = [5, 10, 15, 20, 29, 30, 31].map(timeSec =>
    Number(getGainAt(samples, timeSec).toFixed(3)),
  );
  expect(gains).toEqual([1, 1, 0.75, 0.5, 0.05, 0, 0]);
});

test('the output is silent between focus windows', async () => {
  const audibleWindows = [
    {startMs: START_MS, endMs: START_MS + 4000},
    {startMs: START_MS + 8000, endMs: START_MS + 12_000},
  ];

  const samples = await renderGraph({
    durationSec: 12,
    plan: {layers: [createConstantLayer('only', 1)], audibleWindows},
  });

  expect([2, 6, 10].map(timeSec => getGainAt(samples, timeSec))).toEqual([
    1, 0, 1,
  ]);
});

test.each<[string, Partial<PlaybackPlan>, number]>([
  ['a pause', {status: 'paused'}, 0],
  ['a master volume change', {masterGain: 0.1}, 0.1],
  ['a layer volume change', {layers: [createConstantLayer('only', 0.2)]}, 0.2],
])(
  'neither the start nor %s makes a step',
  async (_name, plan, expectedGain) => {
    const samples = await renderGraph({
      durationSec: 2,
      plan: {layers: [createConstantLayer('only', 1)]},
      change: {timeSec: 1, plan},
    });

    expect(samples[0]).toBe(0);
    expect(getLargestStep(samples)).toBeLessThan(0.001);
    expect(getGainAt(samples, 1.9)).toBeCloseTo(expectedGain, 5);
  },
);
