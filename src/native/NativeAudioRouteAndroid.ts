import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** Android output events that react-native-audio-api does not report. */
export interface Spec extends TurboModule {
  /** Starts or stops the events below. Idempotent. */
  setObserving(isObserving: boolean): void;
  /** Headphones or a Bluetooth output disconnected. */
  readonly onBecomingNoisy: CodegenTypes.EventEmitter<void>;
  /** An output device was added or removed, which can end the open stream. */
  readonly onOutputDevicesChange: CodegenTypes.EventEmitter<void>;
}

// Null on iOS.
export default TurboModuleRegistry.get<Spec>('NativeAudioRouteAndroid');
