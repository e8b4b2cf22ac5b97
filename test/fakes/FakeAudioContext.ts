import type {
  DecodedAudio,
  GraphContext,
  GraphNode,
  GraphParam,
} from '../../src/services/audioEngine/webAudio';

export interface FakeDecodedAudio extends DecodedAudio {
  soundId: string;
}

/** Evaluates automation events as Web Audio does. */
export class FakeParam implements GraphParam {
  /** Counts every call, including the cancelled ones. */
  eventCount = 0;
  private events: {timeSec: number; value: number; isRamp: boolean}[] = [];

  setValueAtTime(value: number, timeSec: number) {
    this.eventCount++;
    this.events.push({timeSec, value, isRamp: false});
  }

  linearRampToValueAtTime(value: number, timeSec: number) {
    this.eventCount++;
    this.events.push({timeSec, value, isRamp: true});
  }

  cancelScheduledValues(timeSec: number) {
    this.events = this.events.filter(event => event.timeSec < timeSec);
  }

  getValueAt(timeSec: number): number {
    const previous = this.events.findLast(event => event.timeSec <= timeSec);
    const next = this.events.find(event => event.timeSec > timeSec);
    if (!previous || !next?.isRamp) {
      return previous?.value ?? 1;
    }
    const fraction =
      (timeSec - previous.timeSec) / (next.timeSec - previous.timeSec);
    return previous.value + (next.value - previous.value) * fraction;
  }
}

/** Serves as every kind of node. */
export class FakeNode implements GraphNode {
  readonly gain = new FakeParam();
  readonly offset = new FakeParam();
  output: FakeNode | null = null;
  buffer: FakeDecodedAudio | null = null;
  loop = false;
  loopStart = 0;
  loopEnd = 0;
  startOffsetSec: number | null = null;
  stopTimeSec = Infinity;
  endedHandler: (() => void) | null = null;

  constructor(private readonly connectedNodes: Set<FakeNode>) {}

  connect(destination: FakeNode) {
    this.output = destination;
    this.connectedNodes.add(this);
  }

  disconnect() {
    this.output = null;
    this.connectedNodes.delete(this);
  }

  start(_timeSec: number, offsetSec = 0) {
    this.startOffsetSec = offsetSec;
  }

  stop(timeSec: number) {
    this.stopTimeSec = timeSec;
  }
}

/** Its clock follows `Date.now()`, and so Jest's fake timers. */
export class FakeAudioContext implements GraphContext {
  state = 'running';
  readonly connectedNodes = new Set<FakeNode>();
  readonly destination = new FakeNode(this.connectedNodes);
  originMs = Date.now();

  get currentTime() {
    return (Date.now() - this.originMs) / 1000;
  }

  /** Call it with a change of the wall clock, which does not move the audio clock. */
  ignoreClockChange(offsetMs: number) {
    this.originMs += offsetMs;
  }

  createGain = () => new FakeNode(this.connectedNodes);
  createBufferSource = this.createGain;
  createConstantSource = this.createGain;

  /** The product of the gains between `node` and the destination. */
  getPathGain(node: FakeNode | null): number {
    if (node === this.destination) {
      return 1;
    }
    return node
      ? node.gain.getValueAt(this.currentTime) * this.getPathGain(node.output)
      : 0;
  }
}
