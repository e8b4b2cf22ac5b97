import {act} from '@testing-library/react-native';
import {launchStore} from '../../src/redux/launchStore';
import type {AppStore, AppThunk} from '../../src/redux/store';
import type {UnknownAction} from '@reduxjs/toolkit';
import {AppProcess} from './AppProcess';
import {FakeDevice} from './FakeDevice';
import './setUpTest';

// redux-persist handles one key per tick of a 0 ms interval.
const PERSIST_TICK_COUNT = 6;
const SETTLE_ROUND_COUNT = 3;

function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** Runs the real store and listeners on a fake device, without rendering. */
export class TestPhone {
  private running: {process: AppProcess; store: AppStore} | null = null;

  constructor(readonly device = new FakeDevice()) {}

  get store(): AppStore {
    if (!this.running) {
      throw new Error('The app is not running. Call launch() first.');
    }
    return this.running.store;
  }

  /** Kills the app first if it is running. */
  async launch({isInForeground = true} = {}): Promise<void> {
    this.kill();
    this.device.system.setForeground(isInForeground);
    const process = new AppProcess(this.device.rejectingMethods);
    this.running = {
      process,
      store: launchStore(this.device.createServices(process)),
    };
    await this.settle();
  }

  kill(): void {
    this.running?.process.kill();
    this.running = null;
    this.device.audio.releaseResources();
    // Clearing the timers also resets the fake clock.
    const nowMs = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
  }

  /** Cuts the app off from the device in the middle of whatever it does next. */
  killAfterDeviceCalls(callCount: number): void {
    this.running?.process.killAfterCalls(callCount);
  }

  /** Runs `change`, then waits for everything that follows from it without time passing. */
  async perform(change: () => unknown): Promise<void> {
    await act(async () => {
      change();
    });
    await this.settle();
  }

  dispatch(action: UnknownAction | AppThunk<unknown>): Promise<void> {
    return this.perform(() => this.store.dispatch(action as AppThunk<unknown>));
  }

  setForeground(isInForeground: boolean): Promise<void> {
    return this.perform(() => this.device.system.setForeground(isInForeground));
  }

  /**
   * Advances the wall clock, the audio clock and JavaScript timers. As on
   * Android, timers do not run in the background.
   */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = Date.now() + durationMs;
    do {
      const stepMs = Math.max(
        0,
        Math.min(endMs, this.device.audio.getNextEndedMs()) - Date.now(),
      );
      await act(async () => {
        if (this.device.system.isInForeground()) {
          await jest.advanceTimersByTimeAsync(stepMs);
        } else {
          jest.setSystemTime(Date.now() + stepMs);
        }
        this.device.audio.emitDueEndedEvents();
      });
      await this.settle();
    } while (Date.now() < endMs);
  }

  /** `time` is parsed by `Date`: without an offset it is Berlin time. */
  advanceTo(time: string): Promise<void> {
    return this.advanceTime(new Date(time).getTime() - Date.now());
  }

  /** The gains after the engine's ramps, which take up to 200 ms of fake time. */
  async getSettledGains(): Promise<Record<string, number>> {
    await this.advanceTime(200);
    return this.device.audio.getOutputGains();
  }

  async settle(): Promise<void> {
    for (let round = 0; round < SETTLE_ROUND_COUNT; round++) {
      await act(async () => {
        await flushPromises();
        for (
          let tick = 0;
          tick < PERSIST_TICK_COUNT && this.device.system.isInForeground();
          tick++
        ) {
          jest.advanceTimersByTime(0);
        }
      });
    }
  }
}

export async function launchPhone(device?: FakeDevice): Promise<TestPhone> {
  const phone = new TestPhone(device);
  await phone.launch();
  return phone;
}
