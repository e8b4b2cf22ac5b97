import {selectDownloadState} from '../../src/redux/selectors/downloads';
import {requestDownloads} from '../../src/redux/thunks/downloads';
import {launchPhone, type TestPhone} from '../support/TestPhone';

export function getDownloadState(phone: TestPhone, soundId: string) {
  return selectDownloadState(phone.store.getState(), soundId);
}

export function getToast(phone: TestPhone) {
  return phone.store.getState().toast.current;
}

export function listFileNames(phone: TestPhone) {
  return [...phone.device.files.files.keys()];
}

/** The first sound's request is open until the test settles it. The rest are queued. */
export async function launchWithQueue(...soundIds: string[]) {
  const phone = await launchPhone();
  phone.device.downloader.completesImmediately = false;
  await phone.dispatch(requestDownloads(soundIds));
  return {phone, request: phone.device.downloader.getLastRequest()};
}

export async function launchWithDownloads(...soundIds: string[]) {
  const phone = await launchPhone();
  await phone.dispatch(requestDownloads(soundIds));
  return phone;
}
