import type {SoundSource} from '../../src/domain/playback/soundSource';
import type {
  AudioOutput,
  MediaControls,
  OutputEvent,
  SessionMode,
} from '../../src/services/audioEngine/AudioOutput';
import type {AudioStream} from '../../src/services/audioEngine/webAudio';
import {
  FakeAudioContext,
  type FakeDecodedAudio,
  type FakeNode,
} from './FakeAudioContext';

const DECODED_SAMPLE_RATE = 48000;

/** The phone's audio system. The real engine and graph run on it. */
export class FakeAudioOutput implements AudioOutput {
  context: FakeAudioContext | null = null;
  sessionMode: SessionMode = 'inactive';
  mediaControls: MediaControls | null = null;
  canOpenStream = true;
  readonly undecodableSoundIds = new Set<string>();
  readonly decodedSoundIds: string[] = [];
  private listeners: ((event: OutputEvent) => void)[] = [];

  async decodeSource({
    soundId,
    loopStartSec,
    durationSec,
  }: SoundSource): Promise<FakeDecodedAudio> {
    this.decodedSoundIds.push(soundId);
    if (this.undecodableSoundIds.has(soundId)) {
      throw new Error(`"${soundId}" does not decode`);
    }
    const duration = durationSec + 2 * loopStartSec;
    return {
      soundId,
      duration,
      sampleRate: DECODED_SAMPLE_RATE,
      numberOfChannels: 2,
      getChannelData: () =>
        new Float32Array(Math.ceil(duration * DECODED_SAMPLE_RATE)).fill(0.1),
    };
  }

  async openStream(): Promise<AudioStream> {
    if (!this.canOpenStream) {
      throw new Error('The output stream is unavailable');
    }
    const context = new FakeAudioContext();
    this.context = context;
    return {
      context,
      setEndedHandler(node, handler) {
        (node as FakeNode).endedHandler = handler;
      },
      close: async () => {
        this.context = null;
      },
    };
  }

  async setSessionMode(mode: SessionMode) {
    this.sessionMode = mode;
  }

  async setMediaControls(controls: MediaControls | null) {
    this.mediaControls = controls;
  }

  subscribe(listener: (event: OutputEvent) => void) {
    this.listeners.push(listener);
  }

  emit(event: OutputEvent) {
    this.listeners.forEach(listener => listener(event));
  }

  /** The connected buffer sources, including those that are fading out. */
  listSources(): FakeNode[] {
    return [...(this.context?.connectedNodes ?? [])].filter(
      node => node.buffer,
    );
  }

  /** What reaches the speaker now, by sound id, rounded to 3 decimals. */
  getOutputGains(): Record<string, number> {
    const gains: Record<string, number> = {};
    const {context} = this;
    for (const node of this.listSources()) {
      if (
        context?.state === 'running' &&
        node.buffer &&
        node.stopTimeSec > context.currentTime
      ) {
        gains[node.buffer.soundId] =
          Math.round(context.getPathGain(node) * 1000) / 1000;
      }
    }
    return gains;
  }

  /** When the next ended event is due, or Infinity. */
  getNextEndedMs(): number {
    return Math.min(...this.listEndingNodes().map(({endedMs}) => endedMs));
  }

  emitDueEndedEvents() {
    for (const {node, endedMs} of this.listEndingNodes()) {
      if (endedMs <= Date.now()) {
        const handler = node.endedHandler;
        node.endedHandler = null;
        handler?.();
      }
    }
  }

  /** What the system does when the process dies. */
  releaseResources() {
    this.context = null;
    this.sessionMode = 'inactive';
    this.mediaControls = null;
    this.listeners = [];
  }

  private listEndingNodes() {
    const {context} = this;
    if (context?.state !== 'running') {
      return [];
    }
    return [...context.connectedNodes]
      .filter(node => node.endedHandler)
      .map(node => ({
        node,
        endedMs: Math.round(context.originMs + node.stopTimeSec * 1000),
      }));
  }
}
