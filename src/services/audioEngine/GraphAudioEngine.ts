import {shallowEqual} from 'react-redux';
import type {SoundSource} from '../../domain/playback/soundSource';
import {createSerialTask} from '../createSerialTask';
import type {
  AudioEngine,
  AudioEngineEvent,
  Cue,
  CueChannel,
  PlaybackPlan,
} from './AudioEngine';
import type {
  AudioOutput,
  MediaControls,
  OutputEvent,
  SessionMode,
} from './AudioOutput';
import {DecodedAudioCache} from './DecodedAudioCache';
import {AudioGraph, type DecodedCue} from './graph/AudioGraph';
import type {DecodedAudio} from './webAudio';

const EMPTY_PLAN: PlaybackPlan = {
  status: 'stopped',
  layers: [],
  preloadedSources: [],
  masterGain: 1,
  sleepTimer: null,
  audibleWindows: null,
  alarmTimeMs: null,
  allowsOtherAudio: false,
  nowPlaying: null,
};

/** Keeps the stream, the session and the media controls in step with the latest plan and cues. */
export class GraphAudioEngine implements AudioEngine {
  private plan = EMPTY_PLAN;
  private readonly requestedCues = new Map<CueChannel, Cue>();
  private readonly cues = new Map<CueChannel, DecodedCue>();
  private readonly listeners: ((event: AudioEngineEvent) => void)[] = [];
  private readonly cache: DecodedAudioCache;
  private graph: AudioGraph | null = null;
  private isStreamStale = false;
  private sessionMode: SessionMode = 'inactive';
  private mediaControls: MediaControls | null = null;

  private readonly reconcile = createSerialTask(async () => {
    await this.reconcileStream();
    await this.reconcileSession();
    await this.reconcileMediaControls().catch(error => {
      // A rejection would end the cue. The next run repeats the call.
      if (!this.cues.has('alarm')) {
        throw error;
      }
    });
  });

  constructor(private readonly output: AudioOutput) {
    this.cache = new DecodedAudioCache({
      decodeSource: source => this.decodeSource(source),
      onDecoded: () => this.requestReconcile(),
      onDecodeFailed: soundId => this.emit({type: 'decodeFailed', soundId}),
    });
    output.subscribe(event => this.handleOutputEvent(event));
  }

  applyPlan(plan: PlaybackPlan): Promise<void> {
    this.plan = plan;
    this.cache.retainSources([
      ...plan.layers.map(({source}) => source),
      ...plan.preloadedSources,
    ]);
    return this.reconcile();
  }

  async playCue(channel: CueChannel, cue: Cue): Promise<void> {
    this.requestedCues.set(channel, cue);
    const audio = await this.decodeSource(cue.source);
    if (this.requestedCues.get(channel) !== cue) {
      return;
    }
    this.cues.set(channel, {...cue, audio});
    try {
      await this.reconcile();
    } catch (error) {
      await this.stopCue(channel);
      throw error;
    }
  }

  stopCue(channel: CueChannel): Promise<void> {
    this.requestedCues.delete(channel);
    this.cues.delete(channel);
    return this.reconcile();
  }

  async decodeSource(source: SoundSource): Promise<DecodedAudio> {
    const audio = await this.output.decodeSource(source);
    // A truncated file decodes without an error, only shorter.
    const loopEndSec = source.loopStartSec + source.durationSec;
    if (audio.duration < loopEndSec) {
      throw new Error(
        `"${source.soundId}" decoded to ${audio.duration} s, expected at least ${loopEndSec} s`,
      );
    }
    return audio;
  }

  subscribe(listener: (event: AudioEngineEvent) => void): void {
    this.listeners.push(listener);
  }

  private emit(event: AudioEngineEvent): void {
    this.listeners.forEach(listener => listener(event));
  }

  private requestReconcile(): void {
    this.reconcile().catch(() => this.emit({type: 'outputFailed'}));
  }

  private handleOutputEvent(event: OutputEvent): void {
    if (event.type === 'interruptionBegan') {
      this.requestedCues.clear();
      this.cues.clear();
      this.silenceLayers('interrupted');
    } else if (event.type === 'headphonesDisconnected') {
      this.silenceLayers('paused');
    }
    this.emit(event);
  }

  // Skips the release ramp, which would reach the speaker or never finish.
  private silenceLayers(status: 'interrupted' | 'paused'): void {
    if (this.plan.status === 'playing') {
      this.plan = {...this.plan, status};
    }
    this.isStreamStale = true;
    this.requestReconcile();
  }

  private hasAudibleContent(): boolean {
    return this.plan.status === 'playing' || this.cues.size > 0;
  }

  private async reconcileStream(): Promise<void> {
    if (this.isStreamStale || this.graph?.stream.context.state !== 'running') {
      this.isStreamStale = false;
      await this.closeStream();
    }
    if (!this.graph && this.hasAudibleContent()) {
      await this.openStream();
    }
    this.graph?.updateLayers(this.plan);
    this.graph?.updateCues([...this.cues.values()]);
    if (!this.hasAudibleContent() && !this.graph?.hasVoices()) {
      await this.closeStream();
    }
  }

  private async openStream(): Promise<void> {
    // Set even if unchanged: another app may have taken the audio focus.
    this.sessionMode = this.getSessionMode();
    await this.output.setSessionMode(this.sessionMode);
    this.graph = new AudioGraph(await this.output.openStream(), this.cache, {
      onVoiceEnded: () => this.requestReconcile(),
      onCueEnded: endedCue =>
        this.cues.forEach(
          (cue, channel) => cue === endedCue && this.cues.delete(channel),
        ),
      onScheduleEnded: endMs => this.emit({type: 'scheduleEnded', endMs}),
    });
  }

  private async closeStream(): Promise<void> {
    const {graph} = this;
    this.graph = null;
    graph?.dispose();
    await graph?.stream.close();
  }

  private getSessionMode(): SessionMode {
    const {status, allowsOtherAudio} = this.plan;
    if (this.cues.has('alarm')) {
      return 'exclusive';
    }
    if (status === 'playing') {
      return allowsOtherAudio ? 'mixing' : 'exclusive';
    }
    if (this.cues.size > 0) {
      return 'mixing';
    }
    // Android reports the end of an interruption only while the focus is held.
    return this.graph || status === 'interrupted'
      ? this.sessionMode
      : 'inactive';
  }

  private async reconcileSession(): Promise<void> {
    const mode = this.getSessionMode();
    if (mode !== this.sessionMode) {
      await this.output.setSessionMode(mode);
      this.sessionMode = mode;
    }
  }

  private async reconcileMediaControls(): Promise<void> {
    const {status, nowPlaying} = this.plan;
    const controls =
      nowPlaying && status !== 'stopped'
        ? {...nowPlaying, isPlaying: status === 'playing'}
        : null;
    if (!shallowEqual(controls, this.mediaControls)) {
      await this.output.setMediaControls(controls);
      this.mediaControls = controls;
    }
  }
}
