import {SOUNDS} from '../../src/domain/library/catalog';
import {selectAlarms} from '../../src/redux/selectors/alarms';
import {selectLaunchStatus} from '../../src/redux/selectors/app';
import {selectMixes} from '../../src/redux/selectors/mixes';
import {launchRetried} from '../../src/redux/slice/appSlice';
import {mixCreated} from '../../src/redux/slice/mixesSlice';
import {addAlarm, listPendingTimes} from '../alarms/alarmSteps';
import releasedSoundIds from '../fixtures/released-sound-ids.json';
import version1 from '../fixtures/stored-state-version-1.json';
import {FakeDevice} from '../support/FakeDevice';
import {
  createDevice,
  createLayers,
  getToastMessage,
} from '../support/playbackSetup';
import {launchPhone, type TestPhone} from '../support/TestPhone';

const THREE_MIXES = {First: {rain: 10}, Second: {rain: 20}, Third: {rain: 30}};

function listMixNames(phone: TestPhone): string[] {
  return selectMixes(phone.store.getState()).map(({name}) => name);
}

function launchWithEditedMixes(editJson: (json: string) => string) {
  const device = createDevice(THREE_MIXES);
  device.storage.items.set(
    'mixes',
    editJson(device.storage.items.get('mixes')!),
  );
  return launchPhone(device);
}

test.each(Object.entries(version1))(
  'version 1 of "%s" opens whole',
  async (sliceName, {fields}) => {
    const device = new FakeDevice();
    device.nativeBlocker.accessStatus = 'granted';
    for (const [name, envelope] of Object.entries(version1)) {
      device.storage.items.set(name, JSON.stringify(envelope));
    }
    for (const {localPath, sizeBytes} of version1.downloads.fields.downloads) {
      await device.files.writeFile(localPath, [new Uint8Array(sizeBytes)]);
    }

    const phone = await launchPhone(device);

    expect(phone.store.getState()).toMatchObject({[sliceName]: fields});
  },
);

test('the catalog keeps every sound that a stored mix or alarm can name', () => {
  expect(SOUNDS.map(({id}) => id)).toEqual(
    expect.arrayContaining(releasedSoundIds),
  );
});

describe('damaged state', () => {
  test('one invalid record is dropped without the others', async () => {
    const phone = await launchWithEditedMixes(json =>
      json.replace('"volume":20', '"volume":"loud"'),
    );

    expect(listMixNames(phone)).toEqual(['First', 'Third']);
  });

  test('truncated JSON keeps the records before the cut', async () => {
    const phone = await launchWithEditedMixes(json => json.slice(0, -30));

    expect(listMixNames(phone)).toEqual(['First', 'Second']);
  });

  test.each([
    '',
    'null',
    '[]',
    '\u0000\u0001',
    '{"version":1,"fields":{"mixes":7}}',
  ])('%j gives a message and leaves the other slices whole', async json => {
    const phone = await launchWithEditedMixes(() => json);

    expect(getToastMessage(phone)).toMatch(/damaged/);
    expect(phone.store.getState().playback.masterVolume).toBe(100);
  });

  test('is copied before it is overwritten', async () => {
    const phone = await launchWithEditedMixes(() => '{"version":1,"fie');

    expect(phone.device.storage.items.get('mixes.damaged')).toBe(
      '{"version":1,"fie',
    );
  });

  test('is not reported for text with quotes, escapes and emoji', async () => {
    const phone = await launchPhone();
    const name = '“a” "b" \\ ‘c’ /*d*/ 雨\u00a0\u2028🌧️';
    await phone.dispatch(mixCreated(name, createLayers({rain: 50})));

    await phone.launch();

    expect(listMixNames(phone)).toEqual([name]);
    expect(getToastMessage(phone)).toBeUndefined();
  });
});

test('state of a newer version is left untouched', async () => {
  const newerJson = '{"version":2,"fields":{"mixes":[]}}';

  const phone = await launchWithEditedMixes(() => newerJson);

  expect(selectLaunchStatus(phone.store.getState())).toBe('newerVersion');
  expect(phone.device.storage.writeCount).toBe(0);
});

describe('a failed read', () => {
  async function relaunchWithoutReadAccess() {
    const phone = await launchPhone(createDevice(THREE_MIXES));
    await addAlarm(phone, '06:30');
    phone.device.storage.canRead = false;
    phone.device.storage.writeCount = 0;
    await phone.launch({isInForeground: false});
    return phone;
  }

  test('writes nothing and cancels no alarm', async () => {
    const phone = await relaunchWithoutReadAccess();

    expect(phone.device.storage.writeCount).toBe(0);
    expect(listPendingTimes(phone)).toEqual(['Tue 06:30']);
  });

  test('can be retried', async () => {
    const phone = await relaunchWithoutReadAccess();
    phone.device.storage.canRead = true;

    await phone.dispatch(launchRetried());

    expect(listMixNames(phone)).toEqual(['First', 'Second', 'Third']);
  });

  test('is retried when the app comes to the foreground', async () => {
    const phone = await relaunchWithoutReadAccess();
    phone.device.storage.canRead = true;

    await phone.setForeground(true);

    expect(selectAlarms(phone.store.getState())).toHaveLength(1);
  });
});

test('a failed write is repeated when the app goes to the background', async () => {
  const phone = await launchPhone();
  phone.device.storage.canWrite = false;
  await phone.dispatch(mixCreated('Evening', createLayers({rain: 50})));
  phone.device.storage.canWrite = true;

  await phone.setForeground(false);
  await phone.launch();

  expect(listMixNames(phone)).toEqual(['Evening']);
});

test('a launch that changes nothing writes nothing', async () => {
  const phone = await launchPhone(createDevice(THREE_MIXES));
  phone.device.storage.writeCount = 0;

  await phone.launch();

  expect(phone.device.storage.writeCount).toBe(0);
});
