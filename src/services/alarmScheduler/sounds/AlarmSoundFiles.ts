import type {SoundSource} from '../../../domain/playback/soundSource';
import type {AudioEngine} from '../../audioEngine/AudioEngine';
import type {FileStorage} from '../../fileStorage/FileStorage';
import {encodeExcerpt, type ExcerptShape} from './encodeExcerpt';

interface SoundFile {
  fileName: string;
  path: string;
}

const FILE_NAME_PATTERN = /^alarm-(.+)\.wav$/;

/** WAV copies of the alarms' sounds, which the system plays without the app. */
export class AlarmSoundFiles {
  private readonly listeners: (() => void)[] = [];

  constructor(
    private readonly storage: FileStorage,
    private readonly decoder: Pick<AudioEngine, 'decodeSource'>,
    private readonly shape: ExcerptShape,
  ) {}

  /** By sound id. Empty if the directory is unreadable, so that scheduling goes on. */
  listPreparedFiles(): Promise<Map<string, SoundFile>> {
    return this.readFiles().catch(() => new Map());
  }

  /** Tries every source, then rejects if one of them failed. */
  async prepareFiles(sources: SoundSource[]): Promise<void> {
    const files = await this.readFiles();
    for (const [soundId, {fileName}] of files) {
      if (!sources.some(source => source.soundId === soundId)) {
        await this.storage.deleteFile(fileName);
      }
    }
    const errors: unknown[] = [];
    for (const source of sources.filter(({soundId}) => !files.has(soundId))) {
      await this.writeFile(source).catch(error => errors.push(error));
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  /** Calls `listener` after each new file. */
  subscribe(listener: () => void): void {
    this.listeners.push(listener);
  }

  private async readFiles(): Promise<Map<string, SoundFile>> {
    const files = new Map<string, SoundFile>();
    for (const {localPath: fileName} of await this.storage.listFiles()) {
      const soundId = FILE_NAME_PATTERN.exec(fileName)?.[1];
      if (soundId) {
        files.set(soundId, {
          fileName,
          path: this.storage.getFileUri(fileName).replace('file://', ''),
        });
      }
    }
    return files;
  }

  private async writeFile(source: SoundSource): Promise<void> {
    const audio = await this.decoder.decodeSource(source);
    await this.storage.writeFile(
      `alarm-${source.soundId}.wav`,
      encodeExcerpt(audio, source, this.shape),
    );
    this.listeners.forEach(listener => listener());
  }
}
