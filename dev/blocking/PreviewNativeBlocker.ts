import type {BlockingPlatform} from '../../src/domain/blocking/access';
import {createPackageSelection} from '../../src/domain/blocking/appSelection';
import type {
  AppPickerRequest,
  NativeAccessStatus,
} from '../../src/native/blockerFormats';
import {FakeNativeBlocker} from '../../test/fakes/FakeNativeBlocker';
import {PreviewSetting} from '../system/PreviewSetting';
import {changeWhileAway} from '../system/previewSystemMonitor';
import {SAMPLE_APPS} from './sampleApps';
import {askForApps, askForPermission} from './systemScreens';

export type BlockerAccess = 'missing' | 'partial' | 'granted';
export type BlockerFault = 'none' | 'plan' | 'appList' | 'slowAppList';

export const blockerPlatform = new PreviewSetting<BlockingPlatform>(
  'blockerPlatform',
  'ios',
);
export const blockerAccess = new PreviewSetting<BlockerAccess>(
  'blockerAccess',
  'missing',
);
export const blockerFault = new PreviewSetting<BlockerFault>(
  'blockerFault',
  'none',
);

const ACCESS_STATUSES: Record<
  BlockingPlatform,
  Record<BlockerAccess, NativeAccessStatus>
> = {
  ios: {missing: 'notDetermined', partial: 'denied', granted: 'granted'},
  android: {
    missing: 'needsUsageAccess',
    partial: 'needsOverlay',
    granted: 'granted',
  },
};
const SLOW_APP_LIST_MS = 5000;

/** The fake blocker, with the user answering its prompts on simulated system screens. */
export class PreviewNativeBlocker extends FakeNativeBlocker {
  constructor() {
    super(blockerPlatform.getValue());
    this.apps = SAMPLE_APPS;
    this.readSettings();
    blockerAccess.subscribe(() => this.readSettings());
    blockerFault.subscribe(() => this.readSettings());
  }

  async listLaunchableApps(): Promise<string> {
    if (blockerFault.getValue() === 'slowAppList') {
      await new Promise(resolve => setTimeout(resolve, SLOW_APP_LIST_MS));
    }
    return super.listLaunchableApps();
  }

  protected async answerPrompt() {
    const isAllowed = await askForPermission('Allow Screen Time access?');
    blockerAccess.setValue(isAllowed ? 'granted' : 'partial');
    return this.accessStatus;
  }

  protected async answerPicker(request: AppPickerRequest) {
    const packageNames = await askForApps(request);
    return packageNames && createPackageSelection(packageNames);
  }

  protected async openSettingsPage() {
    const isFirstStep = blockerAccess.getValue() === 'missing';
    const isAllowed = await askForPermission(
      isFirstStep ? 'Allow usage access?' : 'Allow display over other apps?',
    );
    if (isAllowed) {
      changeWhileAway(() =>
        blockerAccess.setValue(isFirstStep ? 'partial' : 'granted'),
      );
    }
  }

  private readSettings() {
    this.accessStatus =
      ACCESS_STATUSES[this.platform][blockerAccess.getValue()];
    this.failingMethods.clear();
    if (blockerFault.getValue() === 'plan') {
      this.failingMethods.add('applyBlockPlan');
    } else if (blockerFault.getValue() === 'appList') {
      this.failingMethods.add('listLaunchableApps').add('presentAppPicker');
    }
  }
}
