import {getBundledSoundAsset} from '../../src/assets/bundledSounds';
import type {SoundSource} from '../../src/domain/playback/soundSource';
import type {
  AudioOutput,
  MediaControls,
  OutputEvent,
} from '../../src/services/audioEngine/AudioOutput';
import {
  SAMPLE_RATE,
  type AudioStream,
} from '../../src/services/audioEngine/webAudio';

/** Runs the app's audio graph on the browser's Web Audio. Like iOS, it reuses one context. */
export class BrowserAudioOutput extends EventTarget implements AudioOutput {
  mediaControls: MediaControls | null = null;
  private readonly context = new AudioContext({sampleRate: SAMPLE_RATE});
  private readonly listeners: ((event: OutputEvent) => void)[] = [];

  constructor(
    private readonly readDownloadedFile: (
      localPath: string,
    ) => Promise<ArrayBuffer>,
  ) {
    super();
    // A browser that allows autoplay starts a new context at once.
    this.context.suspend();
  }

  async decodeSource({soundId, localPath}: SoundSource) {
    // Vite resolves an imported asset to its URL.
    const bytes =
      localPath === null
        ? await fetch(String(getBundledSoundAsset(soundId))).then(response =>
            response.arrayBuffer(),
          )
        : await this.readDownloadedFile(localPath);
    return this.context.decodeAudioData(bytes);
  }

  async openStream(): Promise<AudioStream> {
    const {context} = this;
    await context.resume();
    return {
      context,
      setEndedHandler(node, handler) {
        (node as AudioScheduledSourceNode).onended = handler;
      },
      close: () => context.suspend(),
    };
  }

  // A browser has no audio session.
  async setSessionMode() {}

  async setMediaControls(controls: MediaControls | null) {
    this.mediaControls = controls;
    this.dispatchEvent(new Event('change'));
  }

  subscribe(listener: (event: OutputEvent) => void) {
    this.listeners.push(listener);
  }

  emit(event: OutputEvent) {
    this.listeners.forEach(listener => listener(event));
  }
}
