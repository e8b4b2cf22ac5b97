import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** Implemented once for both platforms, in `cpp/`. */
export interface Spec extends TurboModule {
  /** Makes `Date` read the system's time zone again. Synchronous. */
  resetCache(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeTimeZoneCache');
