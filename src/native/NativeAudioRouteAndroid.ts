import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** The Android output event that react-native-audio-api does not report. */
export interface Spec extends TurboModule {
  /** Starts or stops the event below. Idempotent. */
  setObserving(isObserving: boolean): void;
  /** Headphones or a Bluetooth output disconnected. */
  readonly onBecomingNoisy: CodegenTypes.EventEmitter<void>;
}

// Null on iOS.
export default TurboModuleRegistry.get<Spec>('NativeAudioRouteAndroid');
