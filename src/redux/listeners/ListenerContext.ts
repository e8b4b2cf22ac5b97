import type {TypedStartListening} from '@reduxjs/toolkit';
import type {AppDispatch, RootState} from '../store';

export interface SyncOptions {
  /** `sync` runs when an element of the result changes by reference. */
  selectInputs(state: RootState): unknown[];
  /** Makes the device match the current state. Must be idempotent. */
  sync(): Promise<void>;
  /** Shown as a toast if `sync` rejects. */
  failureMessage: string;
}

/** What a feature's listeners get. They start after the stored state has loaded. */
export interface ListenerContext {
  dispatch: AppDispatch;
  getState(): RootState;
  startListening: TypedStartListening<RootState, AppDispatch>;
  /**
   * Runs `sync` at launch, on return to the foreground and when its inputs
   * change, one run at a time. Returns a function that requests another run.
   */
  registerSync(options: SyncOptions): () => Promise<void>;
  /**
   * Dispatches `timeAdvanced` at the selected time, in the foreground only.
   * A time that is not after `selectNowMs` is ignored.
   */
  registerDeadline(selectDeadlineMs: (state: RootState) => number | null): void;
  /** Resolves when no sync is running and the state is on disk. */
  waitUntilIdle(): Promise<void>;
}
