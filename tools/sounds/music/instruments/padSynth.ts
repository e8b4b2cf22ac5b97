import FFT from 'fft.js';
import {
  SAMPLE_RATE,
  dbToGain,
  fadeEdges,
  generateMono,
  getRms,
  scaleMono,
  sliceLoop,
  toFrames,
  type Mono,
} from '../../dsp/buffer';
import {midiToHz} from '../../dsp/modal';
import type {Random} from '../../dsp/random';
import type {Spectrum} from '../../dsp/spectrum';
import {getFrequencyRatio} from '../score/pitch';
import type {Instrument} from '../score/renderPart';

export interface PadTimbre {
  /** The level of a harmonic at each frequency. */
  spectrum: Spectrum;
  /** The width of each harmonic. Wider sounds like a larger ensemble. */
  bandwidthCents: number;
}

interface PadOptions extends PadTimbre {
  attackSec: number;
  releaseSec: number;
}

/** 11 s, with 0.09 Hz per bin to resolve the width of a bass note. */
const TABLE_SIZE = 2 ** 19;
const BIN_HZ = SAMPLE_RATE / TABLE_SIZE;
const MAX_HARMONIC_HZ = 10000;
/** A Gaussian is negligible this many widths from its centre. */
const PROFILE_RADIUS = 3;

function getMagnitudes(
  fundamentalHz: number,
  {spectrum, bandwidthCents}: PadTimbre,
): Float64Array {
  const magnitudes = new Float64Array(TABLE_SIZE / 2);
  const relativeWidth = (getFrequencyRatio(bandwidthCents / 100) - 1) / 2;
  for (let hz = fundamentalHz; hz < MAX_HARMONIC_HZ; hz += fundamentalHz) {
    const centre = hz / BIN_HZ;
    const width = Math.max(1, centre * relativeWidth);
    const height = dbToGain(spectrum(hz)) / Math.sqrt(width);
    const radius = PROFILE_RADIUS * width;
    for (let bin = Math.ceil(centre - radius); bin < centre + radius; bin++) {
      magnitudes[bin] += height * Math.exp(-(((bin - centre) / width) ** 2));
    }
  }
  return magnitudes;
}

/**
 * Paul Nasca's PADsynth: each harmonic is a Gaussian band of partials with
 * random phases. The table has unit RMS and is periodic.
 */
export function createPadTable(
  fundamentalHz: number,
  timbre: PadTimbre,
  random: Random,
): Mono {
  const bins = new Float64Array(2 * TABLE_SIZE);
  getMagnitudes(fundamentalHz, timbre).forEach((magnitude, bin) => {
    const phase = random.uniform(0, 2 * Math.PI);
    bins[2 * bin] = magnitude * Math.cos(phase);
    bins[2 * bin + 1] = magnitude * Math.sin(phase);
  });
  const signal = new Float64Array(2 * TABLE_SIZE);
  new FFT(TABLE_SIZE).inverseTransform(signal, bins);
  const table = generateMono(TABLE_SIZE, (_, frame) => signal[2 * frame]);
  return scaleMono(table, 1 / getRms(table));
}

/** The channels read the table half a period apart, so they are uncorrelated. */
export function createPad(random: Random, options: PadOptions): Instrument {
  const {attackSec, releaseSec} = options;
  const tableByPitch = new Map<number, Mono>();
  return ({pitch, durationSec, velocity}) => {
    const table =
      tableByPitch.get(pitch) ??
      createPadTable(midiToHz(pitch), options, random);
    tableByPitch.set(pitch, table);
    const startFrame = random.integer(0, TABLE_SIZE - 1);
    const frameCount = toFrames(durationSec + releaseSec);
    const renderChannel = (offset: number) => {
      const frames = sliceLoop(table, startFrame + offset, frameCount);
      return fadeEdges(scaleMono(frames, velocity), attackSec, releaseSec);
    };
    return [renderChannel(0), renderChannel(TABLE_SIZE / 2)];
  };
}
