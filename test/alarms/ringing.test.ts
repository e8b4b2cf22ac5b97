import {ALL_WEEKDAYS} from '../../src/domain/alarms/occurrence';
import {MINUTE_MS} from '../../src/domain/time/units';
import {alarmSwitchedOff} from '../../src/redux/slice/alarmsSlice';
import {downloadsRemoved} from '../../src/redux/slice/downloadsSlice';
import {volumeChanged} from '../../src/redux/slice/playbackSlice';
import {requestDownloads} from '../../src/redux/thunks/downloads';
import {playItem} from '../../src/redux/thunks/playback';
import {getToastMessage} from '../support/playbackSetup';
import {launchPhone, type TestPhone} from '../support/TestPhone';
import {
  addAlarm,
  answerAlarm,
  getAlarm,
  getRingingId,
  getWidgetText,
  listPendingTimes,
} from './alarmSteps';

const PLAY_PINK_NOISE = playItem({type: 'sound', id: 'pink-noise'});

/** The alarm "09:05" has just begun its two-minute fade-in. */
async function launchRingingPhone(settings?: Parameters<typeof addAlarm>[2]) {
  const phone = await launchPhone();
  await addAlarm(phone, '09:05', settings);
  await phone.advanceTo('2027-01-11T09:05');
  return phone;
}

function listDeliveredKinds({device}: TestPhone): string[] {
  return device.notificationCenter
    .getDeliveries()
    .map(({request}) => request.kind);
}

function getPendingSoundFileName({device}: TestPhone) {
  const request = device.notificationCenter.getPending()[0]?.request;
  return request?.kind === 'alarm' ? request.soundFileName : undefined;
}

describe('sound', () => {
  test('it reaches full volume whatever the master volume', async () => {
    const phone = await launchRingingPhone();
    await phone.dispatch(volumeChanged({soundId: null, volume: 0}));
    await phone.advanceTime(2 * MINUTE_MS);
    expect(await phone.getSettledGains()).toEqual({'morning-bells': 1});
  });

  test('a catalog sound is raised to alarm loudness', async () => {
    const phone = await launchRingingPhone({soundId: 'rain'});
    await phone.advanceTime(2 * MINUTE_MS);
    expect(await phone.getSettledGains()).toEqual({rain: 2});
  });

  test('Morning bells replaces a sound that does not decode', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '09:05', {soundId: 'rain'});
    phone.device.audio.undecodableSoundIds.add('rain');
    await phone.advanceTo('2027-01-11T09:07');
    expect(await phone.getSettledGains()).toEqual({'morning-bells': 1});
  });

  test('playback ends and does not return after Stop', async () => {
    const phone = await launchPhone();
    await phone.dispatch(PLAY_PINK_NOISE);
    await addAlarm(phone, '09:05');
    await phone.advanceTo('2027-01-11T09:07');
    expect(await phone.getSettledGains()).toEqual({'morning-bells': 1});
    await answerAlarm(phone, 'stop');
    expect(await phone.getSettledGains()).toEqual({});
  });

  test('it returns after a phone call', async () => {
    const phone = await launchRingingPhone();
    const {audio} = phone.device;
    await phone.perform(() => audio.emit({type: 'interruptionBegan'}));
    await phone.advanceTime(2 * MINUTE_MS);
    await phone.perform(() =>
      audio.emit({type: 'interruptionEnded', mayResume: false}),
    );
    expect(await phone.getSettledGains()).toEqual({'morning-bells': 1});
  });

  test('it continues its fade-in after a kill and a relaunch', async () => {
    const phone = await launchRingingPhone();
    await phone.advanceTime(MINUTE_MS);
    await phone.launch();
    expect((await phone.getSettledGains())['morning-bells']).toBeCloseTo(0.5);
  });

  test('an alarm can be stopped when no sound can play', async () => {
    const phone = await launchPhone();
    phone.device.audio.canOpenStream = false;
    await addAlarm(phone, '09:05');
    await phone.advanceTo('2027-01-11T09:05');
    await answerAlarm(phone, 'stop');
    expect(getRingingId(phone)).toBeUndefined();
  });

  test('the system rings an alarm that comes due during background playback', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '09:05');
    await phone.dispatch(PLAY_PINK_NOISE);
    await phone.setForeground(false);
    await phone.advanceTo('2027-01-11T09:05');
    expect(listDeliveredKinds(phone)).toEqual(['alarm']);
  });
});

describe('ending', () => {
  test('Stop keeps a repeating alarm on for its next day', async () => {
    const phone = await launchRingingPhone({repeatDays: ALL_WEEKDAYS});
    await answerAlarm(phone, 'stop');
    expect(getWidgetText(phone)).toBe('Tue 09:05 Alarm');
    await phone.advanceTo('2027-01-12T09:05');
    expect(getRingingId(phone)).toBe('09:05');
  });

  test('Snooze rings again after the chosen time', async () => {
    const phone = await launchRingingPhone({snoozeMin: 10});
    await answerAlarm(phone, 'snooze');
    await phone.advanceTo('2027-01-11T09:14:59');
    expect(getRingingId(phone)).toBeUndefined();
    await phone.advanceTo('2027-01-11T09:15');
    expect(getRingingId(phone)).toBe('09:05');
  });

  test('the switch cancels a snooze', async () => {
    const phone = await launchRingingPhone();
    await answerAlarm(phone, 'snooze');
    await phone.dispatch(alarmSwitchedOff('09:05'));
    expect(listPendingTimes(phone)).toEqual([]);
  });

  test('an unanswered alarm ends 10 minutes after its fade-in', async () => {
    const phone = await launchRingingPhone();
    await phone.advanceTo('2027-01-11T09:16:59');
    expect(getRingingId(phone)).toBe('09:05');
    await phone.advanceTo('2027-01-11T09:17');
    expect(getAlarm(phone, '09:05')?.enabled).toBe(false);
    expect(await phone.getSettledGains()).toEqual({});
  });

  test('an unanswered alarm leaves a missed-alarm notification', async () => {
    const phone = await launchRingingPhone();
    await phone.advanceTo('2027-01-11T09:30');
    expect(listDeliveredKinds(phone)).toContain('missedAlarm');
  });

  test('a stopped alarm leaves no missed-alarm notification', async () => {
    const phone = await launchRingingPhone();
    await answerAlarm(phone, 'stop');
    await phone.advanceTo('2027-01-11T09:30');
    expect(listDeliveredKinds(phone)).not.toContain('missedAlarm');
  });

  test('stopping one alarm reveals another that came due meanwhile', async () => {
    const phone = await launchRingingPhone();
    await addAlarm(phone, '09:06', {soundId: 'rain'});
    await phone.advanceTo('2027-01-11T09:08');
    await answerAlarm(phone, 'stop');
    expect(getRingingId(phone)).toBe('09:06');
    expect(await phone.getSettledGains()).toEqual({rain: 2});
  });
});

describe('sound files', () => {
  test('the notification uses the excerpt of the chosen sound', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '06:30', {soundId: 'rain'});
    expect(getPendingSoundFileName(phone)).toBe('alarm-rain.wav');
  });

  test('a full disk leaves the alarm scheduled with Morning bells', async () => {
    const phone = await launchPhone();
    phone.device.alarmSystem.soundStorage.freeSpaceBytes = 0;
    await addAlarm(phone, '06:30', {soundId: 'rain'});
    expect(getPendingSoundFileName(phone)).toBe('morning-bells.wav');
    expect(getToastMessage(phone)).toMatch(/will ring with Morning bells/);
  });

  test('removing a download moves its alarm to Morning bells and deletes the excerpt', async () => {
    const phone = await launchPhone();
    const {files} = phone.device.alarmSystem.soundStorage;
    await phone.dispatch(requestDownloads(['forest']));
    await addAlarm(phone, '06:30', {soundId: 'forest'});
    expect([...files.keys()]).toEqual(['alarm-forest.wav']);

    await phone.dispatch(downloadsRemoved(['forest']));

    expect(getPendingSoundFileName(phone)).toBe('morning-bells.wav');
    expect(files.size).toBe(0);
  });
});
