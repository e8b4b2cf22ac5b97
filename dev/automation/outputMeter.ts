import type {Page} from 'playwright-core';

declare global {
  interface Window {
    outputAnalyser?: AnalyserNode;
  }
}

// A string, because a transpiled function may refer to helpers that the page lacks.
const METER_SCRIPT = `
  const connect = AudioNode.prototype.connect;
  AudioNode.prototype.connect = function (destination) {
    if (destination instanceof AudioDestinationNode) {
      window.outputAnalyser ??= new AnalyserNode(this.context, {fftSize: 8192});
      connect.call(this, window.outputAnalyser);
    }
    return connect.call(this, destination);
  };
`;

/** Taps everything that reaches the speaker. Pass it as `preparePage`. */
export function installOutputMeter(page: Page): Promise<unknown> {
  return page.addInitScript(METER_SCRIPT);
}

/** The RMS level of the latest 170 ms of output, from 0 to 1. */
export function measureOutputLevel(page: Page): Promise<number> {
  return page.evaluate(() => {
    const analyser = window.outputAnalyser;
    if (analyser?.context.state !== 'running') {
      return 0;
    }
    const samples = new Float32Array(analyser.fftSize);
    analyser.getFloatTimeDomainData(samples);
    return Math.sqrt(
      samples.reduce((sum, sample) => sum + sample * sample, 0) /
        samples.length,
    );
  });
}

/** Returns the first level that `isExpected` accepts, or the last one measured in 15 s. */
export async function waitForOutputLevel(
  page: Page,
  isExpected: (level: number) => boolean,
): Promise<number> {
  let level = await measureOutputLevel(page);
  for (let attempt = 0; attempt < 300 && !isExpected(level); attempt++) {
    await page.waitForTimeout(50);
    level = await measureOutputLevel(page);
  }
  return level;
}
