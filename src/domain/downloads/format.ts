import {ALARM_TONE_TITLE} from '../playback/soundSource';
import {formatCount} from '../time/format';

// Decimal, as in the storage settings of iOS and Android.
const MEGABYTE_BYTES = 1_000_000;

export function formatFileSize(sizeBytes: number): string {
  return `${(sizeBytes / MEGABYTE_BYTES).toFixed(1)} MB`;
}

export function getTotalSizeBytes(files: {sizeBytes: number}[]): number {
  return files.reduce((total, {sizeBytes}) => total + sizeBytes, 0);
}

/** "7 sounds · 6.4 MB". */
export function formatStorageUsed(downloads: {sizeBytes: number}[]): string {
  return downloads.length === 0
    ? 'No downloads'
    : `${formatCount(downloads.length, 'sound')} · ${formatFileSize(getTotalSizeBytes(downloads))}`;
}

/** Names the alarms that lose their sound. Null if there are none. */
export function formatAlarmWarning(alarmNames: string[]): string | null {
  if (alarmNames.length === 0) {
    return null;
  }
  const subject = alarmNames.length === 1 ? 'This alarm' : 'These alarms';
  return `${subject} will ring with ${ALARM_TONE_TITLE} instead: ${alarmNames.join(', ')}.`;
}
