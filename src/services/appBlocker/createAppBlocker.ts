import type {BlockingPlatform} from '../../domain/blocking/access';
import type {
  AppPickerRequest,
  AppPickerResult,
  BlockStatus,
  LaunchableApp,
  NativeAccessStatus,
} from '../../native/blockerFormats';
import type {Spec} from '../../native/NativeAppBlocker';
import type {AppBlocker} from './AppBlocker';
import {createBlockPlan} from './createBlockPlan';

const PICKER_TEXT = {
  title: 'Apps to block',
  // The tokens are opaque, so this app cannot be filtered out of the selection.
  footer:
    'Leave White Noise Focus and its category unselected, so that you can always reach your timer and alarms.',
  cancelLabel: 'Cancel',
  doneLabel: 'Done',
};

export function createAppBlocker(
  nativeBlocker: Spec,
  platform: BlockingPlatform,
): AppBlocker {
  return {
    platform,
    getAccessStatus: () =>
      nativeBlocker.getAccessStatus() as Promise<NativeAccessStatus>,
    requestAccess: () =>
      nativeBlocker.requestAccess() as Promise<NativeAccessStatus>,

    async selectApps(previous) {
      const request: AppPickerRequest = {
        ...PICKER_TEXT,
        selectionToken: previous?.selectionToken ?? '',
      };
      const result: AppPickerResult | null = JSON.parse(
        await nativeBlocker.presentAppPicker(JSON.stringify(request)),
      );
      return result;
    },

    async listApps() {
      const apps: LaunchableApp[] = JSON.parse(
        await nativeBlocker.listLaunchableApps(),
      );
      const collator = new Intl.Collator();
      return apps.sort((first, second) =>
        collator.compare(first.label, second.label),
      );
    },

    async startBlock(block) {
      const plan = createBlockPlan(block, Date.now());
      if (!plan) {
        await nativeBlocker.clearBlockPlan();
        return;
      }
      await nativeBlocker.applyBlockPlan(JSON.stringify(plan));
      const status: BlockStatus = JSON.parse(
        await nativeBlocker.getBlockStatus(),
      );
      // A null `sessionId` means that the last window ended in the meantime.
      if (status.sessionId !== null && !status.isEnforced) {
        throw new Error(`The system does not enforce the block "${block.id}"`);
      }
    },

    endBlock: () => nativeBlocker.clearBlockPlan(),
  };
}
