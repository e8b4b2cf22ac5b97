import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /** Stores an `AlarmTimeline` (`widgetFormats.ts`) and redraws the widget. */
  setAlarmTimeline(timelineJson: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeLockScreenWidget');
