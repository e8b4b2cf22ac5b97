import type {BlockingPlatform} from '../../src/domain/blocking/access';
import {createPackageSelection} from '../../src/domain/blocking/appSelection';
import {SECOND_MS} from '../../src/domain/time/units';
import type {
  AppPickerRequest,
  AppPickerResult,
  BlockPlan,
  BlockStatus,
  BlockWindow,
  LaunchableApp,
  NativeAccessStatus,
} from '../../src/native/blockerFormats';
import type {Spec} from '../../src/native/NativeAppBlocker';

export const VIDEO_APP = 'com.example.video';
export const CHAT_APP = 'com.example.chat';

/**
 * Stands in for the TurboModule, under the real `createAppBlocker`. It shields
 * by `Date.now()` and uses no timer, so it outlives a killed app. On both
 * platforms its selection token is a JSON array of package names.
 */
export class FakeNativeBlocker implements Spec {
  accessStatus: NativeAccessStatus;
  /** The user's answer to the Screen Time request. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  /** What the user picks in the system picker. Null is Cancel. */
  pickerAnswer: AppPickerResult | null = createPackageSelection([VIDEO_APP]);
  apps: LaunchableApp[] = [
    {packageName: VIDEO_APP, label: 'Video', iconUri: 'file:///video.png'},
    {packageName: CHAT_APP, label: 'Chat', iconUri: 'file:///chat.png'},
  ];
  /** The methods that reject. */
  readonly failingMethods = new Set<keyof Spec>();
  readonly pickerRequests: AppPickerRequest[] = [];
  readonly openedSettingsPages: NativeAccessStatus[] = [];
  plan: BlockPlan | null = null;
  applyCount = 0;

  constructor(public platform: BlockingPlatform = 'ios') {
    this.accessStatus =
      platform === 'ios' ? 'notDetermined' : 'needsUsageAccess';
  }

  /** The window in which opening `packageName` shows the shield now, if any. */
  getShieldWindow(packageName: string): BlockWindow | undefined {
    if (!this.plan || this.accessStatus !== 'granted') {
      return undefined;
    }
    const packageNames: string[] = JSON.parse(this.plan.selectionToken);
    const nowSec = Date.now() / SECOND_MS;
    return this.plan.windows.find(
      ({startSec, endSec}) =>
        packageNames.includes(packageName) &&
        startSec <= nowSec &&
        nowSec < endSec,
    );
  }

  isShielded(packageName: string): boolean {
    return this.getShieldWindow(packageName) !== undefined;
  }

  async getAccessStatus(): Promise<string> {
    this.throwIfFailing('getAccessStatus');
    return this.accessStatus;
  }

  async requestAccess(): Promise<string> {
    this.throwIfFailing('requestAccess');
    if (this.accessStatus === 'granted') {
      return this.accessStatus;
    }
    if (this.platform === 'ios') {
      this.accessStatus = await this.answerPrompt();
    } else {
      this.openSettingsPage();
    }
    return this.accessStatus;
  }

  async presentAppPicker(requestJson: string): Promise<string> {
    this.throwIfFailing('presentAppPicker');
    this.requirePlatform('ios');
    const request: AppPickerRequest = JSON.parse(requestJson);
    this.pickerRequests.push(request);
    return JSON.stringify(await this.answerPicker(request));
  }

  async listLaunchableApps(): Promise<string> {
    this.throwIfFailing('listLaunchableApps');
    this.requirePlatform('android');
    return JSON.stringify(this.apps);
  }

  async applyBlockPlan(planJson: string): Promise<void> {
    this.plan = null;
    this.applyCount += 1;
    this.throwIfFailing('applyBlockPlan');
    if (this.accessStatus !== 'granted') {
      throw new Error(`accessStatus is ${this.accessStatus}, expected granted`);
    }
    this.plan = JSON.parse(planJson);
  }

  async clearBlockPlan(): Promise<void> {
    this.throwIfFailing('clearBlockPlan');
    this.plan = null;
  }

  async getBlockStatus(): Promise<string> {
    this.throwIfFailing('getBlockStatus');
    const endSec = this.plan?.windows.at(-1)?.endSec ?? 0;
    const plan = Date.now() < endSec * SECOND_MS ? this.plan : null;
    const status: BlockStatus = {
      sessionId: plan?.sessionId ?? null,
      isEnforced: plan !== null && this.accessStatus === 'granted',
    };
    return JSON.stringify(status);
  }

  protected async answerPrompt(): Promise<NativeAccessStatus> {
    return this.promptAnswer;
  }

  protected async answerPicker(
    _request: AppPickerRequest,
  ): Promise<AppPickerResult | null> {
    return this.pickerAnswer;
  }

  protected openSettingsPage(): void {
    this.openedSettingsPages.push(this.accessStatus);
  }

  private throwIfFailing(method: keyof Spec): void {
    if (this.failingMethods.has(method)) {
      throw new Error(`${method} is in failingMethods`);
    }
  }

  private requirePlatform(platform: BlockingPlatform): void {
    if (this.platform !== platform) {
      throw new Error(`platform is ${this.platform}, expected ${platform}`);
    }
  }
}
