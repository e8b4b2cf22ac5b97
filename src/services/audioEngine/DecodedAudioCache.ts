import type {SoundSource} from '../../domain/playback/soundSource';
import {createSerialTask} from '../createSerialTask';
import type {DecodedAudio} from './webAudio';

interface CacheEntry {
  audio: DecodedAudio;
  /** Where playback continues, measured from the loop's start. */
  positionSec: number;
}

interface CacheHandlers {
  decodeSource(source: SoundSource): Promise<DecodedAudio>;
  onDecoded(): void;
  onDecodeFailed(soundId: string): void;
}

/** Holds the decoded audio of exactly the sources passed to `retainSources`. */
export class DecodedAudioCache {
  private readonly entries = new Map<string, CacheEntry>();
  private sources: SoundSource[] = [];

  // One file at a time bounds peak memory, and skips files replaced meanwhile.
  private readonly decodeMissingSources = createSerialTask(async () => {
    for (
      let source = this.findMissingSource();
      source;
      source = this.findMissingSource()
    ) {
      await this.decodeIntoCache(source);
    }
  });

  constructor(private readonly handlers: CacheHandlers) {}

  /** Decodes in the order of `sources`. Never rejects. */
  retainSources(sources: SoundSource[]): Promise<void> {
    this.sources = sources;
    for (const soundId of this.entries.keys()) {
      if (!this.isRetained(soundId)) {
        this.entries.delete(soundId);
      }
    }
    return this.decodeMissingSources();
  }

  getEntry(soundId: string): CacheEntry | undefined {
    return this.entries.get(soundId);
  }

  savePosition(soundId: string, positionSec: number): void {
    const entry = this.entries.get(soundId);
    if (entry) {
      entry.positionSec = positionSec;
    }
  }

  private isRetained(soundId: string): boolean {
    return this.sources.some(source => source.soundId === soundId);
  }

  private findMissingSource(): SoundSource | undefined {
    return this.sources.find(({soundId}) => !this.entries.has(soundId));
  }

  private async decodeIntoCache(source: SoundSource): Promise<void> {
    const {soundId} = source;
    const audio = await this.handlers.decodeSource(source).catch(() => null);
    if (!this.isRetained(soundId)) {
      return;
    }
    if (audio) {
      this.entries.set(soundId, {audio, positionSec: 0});
      this.handlers.onDecoded();
    } else {
      this.sources = this.sources.filter(other => other.soundId !== soundId);
      this.handlers.onDecodeFailed(soundId);
    }
  }
}
