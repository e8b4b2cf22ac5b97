import type {PlaybackStatus} from '../../domain/playback/playbackItem';
import type {SoundSource} from '../../domain/playback/soundSource';
import type {SleepTimer} from '../../domain/sleepTimer/sleepTimer';
import type {TimeWindow} from '../../domain/time/timeWindow';
import type {OutputEvent} from './AudioOutput';
import type {DecodedAudio} from './webAudio';

export interface PlannedLayer {
  source: SoundSource;
  gain: number;
}

/** Everything that playback should be doing. Each plan replaces the last. */
export interface PlaybackPlan {
  status: PlaybackStatus;
  /** Kept decoded in every status, so that resuming is immediate. */
  layers: PlannedLayer[];
  /** Decoded in advance because the user is likely to play one next. */
  preloadedSources: SoundSource[];
  masterGain: number;
  sleepTimer: SleepTimer | null;
  /** If set, playback is audible only inside these and ends with the last. */
  audibleWindows: TimeWindow[] | null;
  /** When an alarm will ring that cannot interrupt playback by itself. */
  alarmTimeMs: number | null;
  allowsOtherAudio: boolean;
  nowPlaying: {title: string; artworkId: string} | null;
}

/** Each channel holds one cue. `alarm` silences other apps; the others do not. */
export type CueChannel = 'alarm' | 'preview' | 'chime';

/** A looped sound that bypasses the master, sleep-fade and focus gains. */
export interface Cue {
  source: SoundSource;
  gain: number;
  /** The gain rises from 0 at `startMs`, which may be in the past. */
  startMs: number;
  fadeInSec: number;
  endMs: number;
}

export type AudioEngineEvent =
  | OutputEvent
  | {type: 'decodeFailed'; soundId: string}
  | {type: 'outputFailed'}
  /** The audio clock reached the alarm, or the end of the sleep timer or the last window. */
  | {type: 'scheduleEnded'; endMs: number};

export interface AudioEngine {
  applyPlan(plan: PlaybackPlan): Promise<void>;
  /**
   * Replaces the channel's cue. Rejects if the file does not decode or the
   * output does not open. An interruption ends every cue.
   */
  playCue(channel: CueChannel, cue: Cue): Promise<void>;
  stopCue(channel: CueChannel): Promise<void>;
  decodeSource(source: SoundSource): Promise<DecodedAudio>;
  subscribe(listener: (event: AudioEngineEvent) => void): void;
}
