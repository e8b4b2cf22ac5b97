import {selectBlock, selectRunStatus} from '../../src/redux/selectors/blocking';
import {lockIn} from '../../src/redux/thunks/blocking';
import {createBlockingDevice} from '../support/focusFixtures';
import {launchPhone, type TestPhone} from '../support/TestPhone';

async function changeInSettings(phone: TestPhone, change: () => void) {
  await phone.setForeground(false);
  change();
  await phone.setForeground(true);
}

test('on iOS, a block stays interrupted when access returns in Settings, because its tokens are void', async () => {
  const phone = await launchPhone(createBlockingDevice());
  await phone.dispatch(lockIn());

  await changeInSettings(
    phone,
    () => (phone.device.nativeBlocker.accessStatus = 'denied'),
  );
  await changeInSettings(
    phone,
    () => (phone.device.nativeBlocker.accessStatus = 'granted'),
  );

  const state = phone.store.getState();
  expect(selectRunStatus(state, selectBlock(state)!)).toBe('interrupted');
});
