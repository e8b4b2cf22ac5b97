import type {GraphContext, GraphGainNode, GraphNode} from '../webAudio';

/** A point of a piecewise linear curve, `delaySec` after the present. */
export interface GainPoint {
  delaySec: number;
  gain: number;
}

/**
 * A gain node that tracks its own curve, so that a new curve can start from the
 * present value. The library resets the value when a ramp is cancelled.
 */
export class GainStage {
  readonly node: GraphGainNode;
  private curve: {timeSec: number; gain: number}[] = [];

  constructor(
    private readonly context: GraphContext,
    destination: GraphNode,
  ) {
    this.node = context.createGain();
    this.node.connect(destination);
  }

  /** A new stage starts at the first point's gain. */
  scheduleCurve(points: [GainPoint, ...GainPoint[]]): void {
    const nowSec = this.context.currentTime;
    const startGain = this.getGainAt(nowSec) ?? points[0].gain;
    const ramps = points
      .filter(({delaySec}) => delaySec > 0)
      .map(({delaySec, gain}) => ({timeSec: nowSec + delaySec, gain}));

    this.node.gain.cancelScheduledValues(nowSec);
    this.node.gain.setValueAtTime(startGain, nowSec);
    for (const {timeSec, gain} of ramps) {
      this.node.gain.linearRampToValueAtTime(gain, timeSec);
    }
    this.curve = [{timeSec: nowSec, gain: startGain}, ...ramps];
  }

  /** Does nothing if the curve already ends at `gain`. */
  rampTo(gain: number, durationSec: number): void {
    if (this.curve.at(-1)?.gain !== gain) {
      this.scheduleCurve([{delaySec: durationSec, gain}]);
    }
  }

  private getGainAt(timeSec: number): number | undefined {
    const nextIndex = this.curve.findIndex(point => point.timeSec > timeSec);
    const previous = this.curve[nextIndex - 1];
    const next = this.curve[nextIndex];
    if (!previous || !next) {
      return this.curve.at(-1)?.gain;
    }
    const fraction =
      (timeSec - previous.timeSec) / (next.timeSec - previous.timeSec);
    return previous.gain + (next.gain - previous.gain) * fraction;
  }
}
