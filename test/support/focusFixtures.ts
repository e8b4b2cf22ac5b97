import {createPackageSelection} from '../../src/domain/blocking/appSelection';
import type {BlockOptions} from '../../src/domain/blocking/block';
import {formatClockTime} from '../../src/domain/time/format';
import {SECOND_MS} from '../../src/domain/time/units';
import {VIDEO_APP} from '../fakes/FakeNativeBlocker';
import type {Delivery} from '../fakes/FakeNotificationCenter';
import {FakeDevice} from './FakeDevice';
import type {TestPhone} from './TestPhone';

/** A device with blocking access granted and `VIDEO_APP` chosen. */
export function createBlockingDevice(
  options: Partial<BlockOptions> = {},
  platform?: FakeDevice['platform'],
): FakeDevice {
  const device = new FakeDevice(platform);
  device.nativeBlocker.accessStatus = 'granted';
  device.storage.seedSlice('blocking', {
    options: {intensity: 'firm', mode: 'fixed', durationMin: 45, ...options},
    selection: createPackageSelection([VIDEO_APP]),
  });
  return device;
}

/** The gains after the one-second ramp at the start of a focus phase. */
export async function getGainsAfterRamp(phone: TestPhone) {
  await phone.advanceTime(SECOND_MS);
  return phone.getSettledGains();
}

/** Times such as "09:25". */
export function formatDeliveryTimes(deliveries: Delivery[]): string[] {
  return deliveries.map(({timeMs}) => formatClockTime(timeMs, true));
}
