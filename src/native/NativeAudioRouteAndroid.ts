import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** Android audio events that react-native-audio-api does not report. */
export interface Spec extends TurboModule {
  /** Starts or stops the events below. Idempotent. */
  setObserving(isObserving: boolean): void;
  /** Headphones or a Bluetooth output disconnected. */
  readonly onBecomingNoisy: CodegenTypes.EventEmitter<void>;
  /** A phone call began (true) or ended (false). Android 12 and newer. */
  readonly onCallChange: CodegenTypes.EventEmitter<boolean>;
}

// Null on iOS.
export default TurboModuleRegistry.get<Spec>('NativeAudioRouteAndroid');
