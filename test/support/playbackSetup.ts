import type {MixLayer} from '../../src/domain/mixes/mix';
import {downloadQueued} from '../../src/redux/slice/downloadsSlice';
import {playItem} from '../../src/redux/thunks/playback';
import {FakeDevice} from './FakeDevice';
import type {TestPhone} from './TestPhone';

export function createLayers(volumes: Record<string, number>): MixLayer[] {
  return Object.entries(volumes).map(([soundId, volume]) => ({
    soundId,
    volume,
  }));
}

/** The master volume is 100, so that output gains equal layer gains. Each mix's id is its name. */
export function createDevice(
  mixes: Record<string, Record<string, number>> = {},
): FakeDevice {
  const device = new FakeDevice();
  const savedAt = '2027-01-04T18:00:00.000Z';
  device.storage.seedSlice('playback', {masterVolume: 100});
  device.storage.seedSlice('mixes', {
    mixes: Object.entries(mixes).map(([name, volumes]) => ({
      id: name,
      name,
      layers: createLayers(volumes),
      createdAt: savedAt,
      updatedAt: savedAt,
    })),
  });
  return device;
}

export async function downloadSounds(
  phone: TestPhone,
  ...soundIds: string[]
): Promise<void> {
  for (const soundId of soundIds) {
    await phone.dispatch(downloadQueued(soundId));
  }
}

export function playSound(phone: TestPhone, id: string): Promise<void> {
  return phone.dispatch(playItem({type: 'sound', id}));
}

export function playMix(phone: TestPhone, id: string): Promise<void> {
  return phone.dispatch(playItem({type: 'mix', id}));
}

export function getToastMessage(phone: TestPhone): string | undefined {
  return phone.store.getState().toast.current?.message;
}
