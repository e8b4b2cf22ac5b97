import type {SoundSource} from '../../domain/playback/soundSource';
import type {AudioStream, DecodedAudio} from './webAudio';

export type SessionMode = 'exclusive' | 'mixing' | 'inactive';

export interface MediaControls {
  title: string;
  artworkId: string;
  isPlaying: boolean;
}

export type RemoteCommand = 'play' | 'pause' | 'stop';

export type OutputEvent =
  | {type: 'interruptionBegan'}
  | {type: 'interruptionEnded'; mayResume: boolean}
  | {type: 'headphonesDisconnected'}
  | {type: 'remoteCommand'; command: RemoteCommand};

/** The platform's half of the audio engine. */
export interface AudioOutput {
  decodeSource(source: SoundSource): Promise<DecodedAudio>;
  openStream(): Promise<AudioStream>;
  setSessionMode(mode: SessionMode): Promise<void>;
  /** Lock-screen controls. On Android they hold the foreground service. */
  setMediaControls(controls: MediaControls | null): Promise<void>;
  subscribe(listener: (event: OutputEvent) => void): void;
}
