import type {SoundSource} from '../../../domain/playback/soundSource';
import type {
  AudioStream,
  DecodedAudio,
  GraphBufferNode,
  GraphNode,
} from '../webAudio';
import {RELEASE_SEC} from './gainCurves';
import {GainStage} from './GainStage';

interface VoiceOptions {
  source: SoundSource;
  audio: DecodedAudio;
  /** Where to start, measured from the loop's start. */
  positionSec: number;
  destination: GraphNode;
  onEnded(): void;
}

/** One looping buffer and its gain stage. Starts silent. */
export class Voice {
  readonly gainStage: GainStage;
  private readonly node: GraphBufferNode;
  private readonly loopOriginSec: number;
  private readonly durationSec: number;

  constructor(
    private readonly stream: AudioStream,
    options: VoiceOptions,
  ) {
    const {context} = stream;
    const {loopStartSec, durationSec} = options.source;
    this.durationSec = durationSec;
    this.loopOriginSec = context.currentTime - options.positionSec;
    this.gainStage = new GainStage(context, options.destination);
    this.gainStage.scheduleCurve([{delaySec: 0, gain: 0}]);

    this.node = context.createBufferSource();
    // Assigning the buffer resets loopEnd, so it comes first.
    this.node.buffer = options.audio;
    this.node.loop = true;
    this.node.loopStart = loopStartSec;
    this.node.loopEnd = loopStartSec + durationSec;
    this.node.connect(this.gainStage.node);
    stream.setEndedHandler(this.node, options.onEnded);
    this.node.start(0, loopStartSec + options.positionSec);
  }

  getPositionSec(): number {
    return (
      (this.stream.context.currentTime - this.loopOriginSec) % this.durationSec
    );
  }

  stopAfter(delaySec: number): void {
    this.node.stop(this.stream.context.currentTime + delaySec);
  }

  fadeOut(): void {
    this.gainStage.scheduleCurve([{delaySec: RELEASE_SEC, gain: 0}]);
    this.stopAfter(RELEASE_SEC);
  }

  dispose(): void {
    this.stream.setEndedHandler(this.node, null);
    this.stopAfter(0);
    this.node.disconnect();
    this.node.buffer = null;
    this.gainStage.node.disconnect();
  }
}
