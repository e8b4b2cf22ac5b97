import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** The JSON formats are declared in `blockerFormats.ts`. */
export interface Spec extends TurboModule {
  /** Resolves to a `NativeAccessStatus`. */
  getAccessStatus(): Promise<string>;
  /**
   * iOS shows the Screen Time request. Android opens the Settings page of the
   * first missing permission and does not wait for the user.
   * Resolves to a `NativeAccessStatus`.
   */
  requestAccess(): Promise<string>;
  /**
   * iOS only. Takes an `AppPickerRequest`. Resolves to an `AppPickerResult`,
   * or to JSON `null` on Cancel.
   */
  presentAppPicker(requestJson: string): Promise<string>;
  /** Android only. Resolves to `LaunchableApp[]`. */
  listLaunchableApps(): Promise<string>;
  /**
   * Takes a `BlockPlan` and replaces the stored one. On rejection, no plan is
   * stored and nothing is shielded.
   */
  applyBlockPlan(planJson: string): Promise<void>;
  clearBlockPlan(): Promise<void>;
  /** Reconciles the shields, then resolves to a `BlockStatus`. */
  getBlockStatus(): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAppBlocker');
