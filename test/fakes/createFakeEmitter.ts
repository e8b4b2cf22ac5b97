import type {CodegenTypes, EventSubscription} from 'react-native';

/** A TurboModule event. A new listener replaces that of a killed launch. */
export function createFakeEmitter() {
  let listener: (() => unknown) | null = null;
  const addListener: CodegenTypes.EventEmitter<void> = newListener => {
    listener = newListener;
    return {remove: () => void (listener = null)} as EventSubscription;
  };
  return {addListener, emit: () => listener?.()};
}
