// The subset of Web Audio that react-native-audio-api implements.

export const SAMPLE_RATE = 48000;

export interface DecodedAudio {
  readonly sampleRate: number;
  readonly duration: number;
  readonly numberOfChannels: number;
  getChannelData(channel: number): Float32Array;
}

export interface GraphParam {
  setValueAtTime(value: number, timeSec: number): unknown;
  linearRampToValueAtTime(value: number, timeSec: number): unknown;
  cancelScheduledValues(timeSec: number): unknown;
}

export interface GraphNode {
  connect(destination: GraphNode): unknown;
  disconnect(): void;
}

export interface GraphGainNode extends GraphNode {
  readonly gain: GraphParam;
}

export interface GraphScheduledNode extends GraphNode {
  start(timeSec: number): void;
  stop(timeSec: number): void;
}

export interface GraphBufferNode extends GraphScheduledNode {
  buffer: DecodedAudio | null;
  loop: boolean;
  loopStart: number;
  loopEnd: number;
  start(timeSec: number, offsetSec?: number): void;
}

export interface GraphContext {
  readonly currentTime: number;
  readonly state: string;
  readonly destination: GraphNode;
  createGain(): GraphGainNode;
  createBufferSource(): GraphBufferNode;
  createConstantSource(): GraphScheduledNode & {readonly offset: GraphParam};
}

/** An open context. The standard's `onended` is `onEnded` in the library. */
export interface AudioStream {
  context: GraphContext;
  setEndedHandler(node: GraphScheduledNode, handler: (() => void) | null): void;
  close(): Promise<void>;
}
