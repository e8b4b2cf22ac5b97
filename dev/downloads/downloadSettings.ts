import type {NetworkType} from '../../src/domain/downloads/download';
import type {ServerMode} from '../soundServer/serverModes';
import {PreviewSetting} from '../system/PreviewSetting';

/** `fillsDuringWrite` passes the free-space check, then fails the write. */
export type DiskState = 'available' | 'full' | 'fillsDuringWrite';

export const networkTypeSetting = new PreviewSetting<NetworkType>(
  'networkType',
  'wifi',
);
export const serverModeSetting = new PreviewSetting<ServerMode>(
  'serverMode',
  'normal',
);
export const diskSetting = new PreviewSetting<DiskState>('disk', 'available');
