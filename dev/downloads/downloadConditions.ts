import type {NetworkType} from '../../src/domain/downloads/download';
import type {ServerMode} from '../soundServer/serverModes';

/** What the control panel simulates. It survives a reload. */
export interface DownloadConditions {
  networkType: NetworkType;
  serverMode: ServerMode;
  /** `fillsDuringWrite` passes the free-space check, then fails the write. */
  disk: 'available' | 'full' | 'fillsDuringWrite';
}

const STORAGE_KEY = 'preview.downloadConditions';

const listeners = new Set<() => void>();
let conditions: DownloadConditions = {
  networkType: 'wifi',
  serverMode: 'normal',
  disk: 'available',
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
};

export function getDownloadConditions(): DownloadConditions {
  return conditions;
}

export function setDownloadConditions(changes: Partial<DownloadConditions>) {
  conditions = {...conditions, ...changes};
  localStorage.setItem(STORAGE_KEY, JSON.stringify(conditions));
  listeners.forEach(listener => listener());
}

export function subscribeToDownloadConditions(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
