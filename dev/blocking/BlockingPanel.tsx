import type {BlockingPlatform} from '../../src/domain/blocking/access';
import type {LaunchableApp} from '../../src/native/blockerFormats';
import {PanelSection} from '../panel/PanelSection';
import {SettingPicker} from '../panel/SettingPicker';
import {changeWhileAway} from '../system/previewSystemMonitor';
import {OpenedApp} from './OpenedApp';
import {
  blockerAccess,
  blockerFault,
  blockerPlatform,
  type BlockerAccess,
  type BlockerFault,
  type PreviewNativeBlocker,
} from './PreviewNativeBlocker';
import {SAMPLE_APPS} from './sampleApps';
import {showSystemScreen} from './systemScreens';

const OPENABLE_APP_COUNT = 3;

export function BlockingPanel({blocker}: {blocker: PreviewNativeBlocker}) {
  const partialTitle = blocker.platform === 'ios' ? 'Refused' : 'Usage only';

  function openApp(app: LaunchableApp) {
    showSystemScreen<void>(close => (
      <OpenedApp app={app} blocker={blocker} onClose={() => close()} />
    ));
  }

  return (
    <PanelSection title="App blocking">
      {SAMPLE_APPS.slice(0, OPENABLE_APP_COUNT).map(app => (
        <button key={app.packageName} onClick={() => openApp(app)}>
          {`Open ${app.label}`}
        </button>
      ))}
      <SettingPicker<BlockingPlatform>
        label="Blocker"
        setting={blockerPlatform}
        options={{iOS: 'ios', Android: 'android'}}
        onChange={() => location.reload()}
      />
      <SettingPicker<BlockerAccess>
        label="Access"
        setting={blockerAccess}
        options={{Off: 'missing', [partialTitle]: 'partial', On: 'granted'}}
        onChange={() => changeWhileAway(() => {})}
      />
      <SettingPicker<BlockerFault>
        label="Fault"
        setting={blockerFault}
        options={{
          None: 'none',
          'Block refused': 'plan',
          'List fails': 'appList',
          'List slow': 'slowAppList',
        }}
      />
    </PanelSection>
  );
}
