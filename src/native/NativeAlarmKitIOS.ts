import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** The JSON formats are declared in `alarmKitFormats.ts`. */
export interface Spec extends TurboModule {
  /** Resolves to an `AlarmKitAuthorization`. */
  getAuthorization(): Promise<string>;
  /** Resolves to an `AlarmKitAuthorization`. */
  requestAuthorization(): Promise<string>;
  /**
   * Takes an `AlarmKitPlan`: schedules new, changed and missing requests, then
   * cancels all others. Leaves an alerting request untouched. An overdue request
   * is not scheduled, but keeps the earlier request with its id. Idempotent.
   * Without authorization, an empty plan resolves and any other rejects.
   */
  applyAlarmPlan(planJson: string): Promise<void>;
  /** Resolves to `AlarmKitStatus`, which is empty without authorization. */
  getAlarmStatus(): Promise<string>;
  /** Silences each alerting request of the alarm. A repeat stays scheduled. */
  stopAlert(alarmId: string): Promise<void>;
  /** AlarmKit's alarms changed, or the user tapped Stop or Open. */
  readonly onAlarmStatusChange: CodegenTypes.EventEmitter<void>;
}

// Null on Android.
export default TurboModuleRegistry.get<Spec>('NativeAlarmKitIOS');
