import type {CodegenTypes} from 'react-native';

/** A TurboModule event. A new listener replaces that of a killed launch. */
export function createFakeEmitter() {
  let listener: (() => unknown) | null = null;
  const addListener: CodegenTypes.EventEmitter<void> = newListener => {
    listener = newListener;
    return {
      remove() {
        listener = null;
      },
    };
  };
  return {addListener, emit: () => listener?.()};
}
