import type {SoundSource} from '../../../domain/playback/soundSource';
import {SECOND_MS} from '../../../domain/time/units';
import type {Cue, PlaybackPlan} from '../AudioEngine';
import type {DecodedAudioCache} from '../DecodedAudioCache';
import type {AudioStream, DecodedAudio, GraphNode} from '../webAudio';
import {getCueCurve, RAMP_SEC} from './gainCurves';
import {GainStage} from './GainStage';
import {PlaybackSchedule} from './PlaybackSchedule';
import {Voice} from './Voice';

export interface DecodedCue extends Cue {
  audio: DecodedAudio;
}

interface GraphHandlers {
  onVoiceEnded(): void;
  onCueEnded(cue: DecodedCue): void;
  onScheduleEnded(endMs: number): void;
}

/**
 * layer voice → master → sleep fade → focus window → destination
 * cue voice → destination
 */
export class AudioGraph {
  private readonly schedule: PlaybackSchedule;
  private readonly masterStage: GainStage;
  private readonly layerVoices = new Map<string, Voice>();
  private readonly cueVoices = new Map<DecodedCue, Voice>();
  /** Includes the voices that are fading out. */
  private readonly allVoices = new Set<Voice>();

  constructor(
    readonly stream: AudioStream,
    private readonly cache: DecodedAudioCache,
    private readonly handlers: GraphHandlers,
  ) {
    this.schedule = new PlaybackSchedule(stream, handlers.onScheduleEnded);
    this.masterStage = new GainStage(
      stream.context,
      this.schedule.fadeStage.node,
    );
  }

  hasVoices(): boolean {
    return this.allVoices.size > 0;
  }

  updateLayers(plan: PlaybackPlan): void {
    const layers = plan.status === 'playing' ? plan.layers : [];
    for (const [soundId, voice] of this.layerVoices) {
      if (!layers.some(({source}) => source.soundId === soundId)) {
        this.cache.savePosition(soundId, voice.getPositionSec());
        this.layerVoices.delete(soundId);
        voice.fadeOut();
      }
    }
    // While voices fade out, resetting the sleep fade would make them swell.
    if (plan.status === 'playing') {
      this.masterStage.rampTo(plan.masterGain, RAMP_SEC);
      this.schedule.update(plan);
    }
    for (const {source, gain} of layers) {
      const voice =
        this.layerVoices.get(source.soundId) ?? this.startLayer(source);
      voice?.gainStage.rampTo(gain, RAMP_SEC);
    }
  }

  updateCues(cues: DecodedCue[]): void {
    for (const [cue, voice] of this.cueVoices) {
      if (!cues.includes(cue)) {
        this.cueVoices.delete(cue);
        voice.fadeOut();
      }
    }
    cues
      .filter(cue => !this.cueVoices.has(cue))
      .forEach(cue => this.startCue(cue));
  }

  /** Silences the graph at once, without a ramp. */
  dispose(): void {
    this.layerVoices.forEach((voice, soundId) =>
      this.cache.savePosition(soundId, voice.getPositionSec()),
    );
    this.allVoices.forEach(voice => voice.dispose());
    this.masterStage.node.disconnect();
    this.schedule.dispose();
  }

  /** Returns undefined while the file is still being decoded. */
  private startLayer(source: SoundSource): Voice | undefined {
    const entry = this.cache.getEntry(source.soundId);
    if (!entry) {
      return undefined;
    }
    const voice = this.startVoice({source, ...entry}, this.masterStage.node);
    this.layerVoices.set(source.soundId, voice);
    return voice;
  }

  private startCue(cue: DecodedCue): void {
    const nowMs = Date.now();
    const voice = this.startVoice(
      {...cue, positionSec: 0},
      this.stream.context.destination,
      () => {
        this.cueVoices.delete(cue);
        this.handlers.onCueEnded(cue);
      },
    );
    voice.gainStage.scheduleCurve([
      {delaySec: 0, gain: 0},
      ...getCueCurve(cue, nowMs),
    ]);
    voice.stopAfter(Math.max(0, cue.endMs - nowMs) / SECOND_MS);
    this.cueVoices.set(cue, voice);
  }

  private startVoice(
    {
      source,
      audio,
      positionSec,
    }: {source: SoundSource; audio: DecodedAudio; positionSec: number},
    destination: GraphNode,
    onEnded?: () => void,
  ): Voice {
    const voice = new Voice(this.stream, {
      source,
      audio,
      positionSec,
      destination,
      onEnded: () => {
        voice.dispose();
        this.allVoices.delete(voice);
        onEnded?.();
        this.handlers.onVoiceEnded();
      },
    });
    this.allVoices.add(voice);
    return voice;
  }
}
