import type {NetworkType} from '../../src/domain/downloads/download';
import {PanelSection} from '../panel/PanelSection';
import {SettingPicker} from '../panel/SettingPicker';
import type {ServerMode} from '../soundServer/serverModes';
import {
  diskSetting,
  networkTypeSetting,
  serverModeSetting,
  type DiskState,
} from './downloadSettings';

const NETWORK_OPTIONS: Record<string, NetworkType> = {
  'Wi-Fi': 'wifi',
  'Mobile data': 'cellular',
  Offline: 'offline',
};
const SERVER_OPTIONS: Record<string, ServerMode> = {
  Normal: 'normal',
  Slow: 'slow',
  Reset: 'reset',
  'Status 500': 'error',
  Stall: 'stall',
  'Wrong body': 'wrongBody',
  Oversized: 'oversized',
};
const DISK_OPTIONS: Record<string, DiskState> = {
  '8 GB': 'available',
  None: 'full',
  'Runs out while writing': 'fillsDuringWrite',
};

export function DownloadsPanel() {
  return (
    <PanelSection title="Downloads">
      <SettingPicker
        label="Network"
        setting={networkTypeSetting}
        options={NETWORK_OPTIONS}
      />
      <SettingPicker
        label="Server"
        setting={serverModeSetting}
        options={SERVER_OPTIONS}
      />
      <SettingPicker
        label="Free space"
        setting={diskSetting}
        options={DISK_OPTIONS}
      />
    </PanelSection>
  );
}
