import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** The JSON formats are declared in `alarmClockFormats.ts`. */
export interface Spec extends TurboModule {
  /** Takes an `AlarmClockPlan`. Idempotent. */
  applyAlarmPlan(planJson: string): Promise<void>;
  /** Resolves to one `AlarmClockStatus` per alarm of the stored plan. */
  getAlarmStatuses(): Promise<string>;
  /** Has no effect unless the alarm is ringing. */
  stopAlarm(alarmId: string): Promise<void>;
  /** Has no effect unless the alarm is ringing. */
  snoozeAlarm(alarmId: string): Promise<void>;
  /** Resolves to `AlarmClockPermissions`. */
  getPermissions(): Promise<string>;
  /** `permission` is `exactAlarm` or `fullScreenIntent`. */
  openPermissionSettings(permission: string): Promise<void>;
  /** An alarm started ringing, was snoozed, was stopped or timed out. */
  readonly onAlarmStatusChange: CodegenTypes.EventEmitter<void>;
}

// Null on iOS.
export default TurboModuleRegistry.get<Spec>('NativeAlarmClockAndroid');
