import {screen} from '@testing-library/react-native';
import {MINUTE_MS, SECOND_MS} from '../../src/domain/time/units';
import {CHAT_APP, VIDEO_APP} from '../fakes/FakeNativeBlocker';
import {FakeDevice} from '../support/FakeDevice';
import {launchApp} from '../support/TestApp';

const STEP_COUNT_TO_FIVE_MINUTES = 8;

describe.each(['ios', 'android'] as const)('on %s', platform => {
  async function lockInForFiveMinutes() {
    const device = new FakeDevice(platform);
    device.nativeBlocker.accessStatus = 'granted';
    const app = await launchApp(device);
    await app.press(/^Block Apps/);
    await app.press('Apps, None');
    if (platform === 'android') {
      await app.press('Video', 'checkbox');
      await app.press('Done · 1 selected');
    }
    await app.press('Locked', 'radio');
    for (let step = 0; step < STEP_COUNT_TO_FIVE_MINUTES; step++) {
      await app.press('Decrease Duration');
    }
    await app.press('Lock in until 09:05');
    await app.press('Lock until 09:05');
    return app;
  }

  test('a Locked block shields only the selected app', async () => {
    const {nativeBlocker} = (await lockInForFiveMinutes()).device;

    expect(nativeBlocker.isShielded(VIDEO_APP)).toBe(true);
    expect(nativeBlocker.isShielded(CHAT_APP)).toBe(false);
  });

  test('Stop is disabled and counts down until the last second', async () => {
    const app = await lockInForFiveMinutes();

    await app.advanceTime(5 * MINUTE_MS - SECOND_MS);

    const stopButton = screen.getByRole('button', {name: /^Stop block/});
    expect(stopButton).toBeDisabled();
    expect(stopButton).toHaveTextContent(/0:01$/);
    expect(app.device.nativeBlocker.isShielded(VIDEO_APP)).toBe(true);
  });

  test('the block lifts when its time ends', async () => {
    const app = await lockInForFiveMinutes();

    await app.advanceTime(5 * MINUTE_MS);

    expect(app.device.nativeBlocker.isShielded(VIDEO_APP)).toBe(false);
    expect(screen.getByRole('button', {name: 'Lock in'})).toBeEnabled();
  });
});
