import * as v from 'valibot';
import {soundIdSchema, type Sound} from '../library/catalog';

export const downloadSchema = v.variant('state', [
  v.object({
    soundId: soundIdSchema,
    state: v.picklist(['queued', 'downloading', 'failed']),
  }),
  // Size and loop points describe the stored file, which a later catalog may replace.
  v.object({
    soundId: soundIdSchema,
    state: v.literal('downloaded'),
    localPath: v.pipe(v.string(), v.regex(/^[\w-][\w.-]*$/)),
    sizeBytes: v.number(),
    loopStartSec: v.number(),
    durationSec: v.number(),
  }),
]);
export type Download = v.InferOutput<typeof downloadSchema>;
export type CompletedDownload = Extract<Download, {state: 'downloaded'}>;
export type DownloadState = Download['state'] | 'none';

/** `cellular` stands for any metered connection. */
export type NetworkType = 'wifi' | 'cellular' | 'offline';
export type NetworkRefusal = 'offline' | 'cellular';

export function createCompletedDownload(sound: Sound): CompletedDownload {
  const {id, fileName, sizeBytes, loopStartSec, durationSec} = sound;
  return {
    soundId: id,
    state: 'downloaded',
    localPath: fileName,
    sizeBytes,
    loopStartSec,
    durationSec,
  };
}

export function isInProgress(state: DownloadState): boolean {
  return state === 'queued' || state === 'downloading';
}

export function getNetworkRefusal(
  networkType: NetworkType | null,
  cellularDownloads: boolean,
): NetworkRefusal | null {
  if (networkType === 'offline') {
    return 'offline';
  }
  return networkType === 'cellular' && !cellularDownloads ? 'cellular' : null;
}
