import {formatCount} from '../text/formatCount';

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
