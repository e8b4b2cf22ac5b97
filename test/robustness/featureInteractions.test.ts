import {MINUTE_MS} from '../../src/domain/time/units';
import {selectIsPlaying} from '../../src/redux/selectors/playback';
import {selectSessionStatus} from '../../src/redux/selectors/pomodoro';
import {alarmSwitchedOff} from '../../src/redux/slice/alarmsSlice';
import {volumeChanged} from '../../src/redux/slice/playbackSlice';
import {sleepTimerStarted} from '../../src/redux/slice/sleepTimerSlice';
import {lockIn} from '../../src/redux/thunks/blocking';
import {chooseFocusItem, startPomodoro} from '../../src/redux/thunks/pomodoro';
import {addAlarm, answerAlarm, getRingingId} from '../alarms/alarmSteps';
import {VIDEO_APP} from '../fakes/FakeNativeBlocker';
import {createBlockingDevice} from '../support/focusFixtures';
import {playSound} from '../support/playbackSetup';
import {launchPhone} from '../support/TestPhone';

const AFTER_FADE_IN = '2027-01-11T09:12:30';

async function launchWithAlarm() {
  const phone = await launchPhone(createBlockingDevice({intensity: 'locked'}));
  await addAlarm(phone, '09:10');
  return phone;
}

test('an alarm during a sleep fade rings alone, at full volume', async () => {
  const phone = await launchWithAlarm();
  await playSound(phone, 'rain');
  await phone.dispatch(volumeChanged({soundId: null, volume: 5}));
  await phone.dispatch(sleepTimerStarted({durationMin: 11, fadeSec: 300}));

  await phone.advanceTo(AFTER_FADE_IN);

  expect(phone.device.audio.getOutputGains()).toEqual({'morning-bells': 1});
});

test('playback with the screen locked stops for an alarm that rings as a notification', async () => {
  const phone = await launchWithAlarm();
  await playSound(phone, 'rain');
  await phone.setForeground(false);
  await phone.advanceTo('2027-01-11T09:09:59');
  expect(phone.device.audio.getOutputGains()).toEqual({rain: 0.8});

  await phone.advanceTo('2027-01-11T09:10:01');

  expect(phone.device.audio.getOutputGains()).toEqual({});
});

test('playback continues through the time of an alarm that was switched off', async () => {
  const phone = await launchWithAlarm();
  await playSound(phone, 'rain');
  await phone.dispatch(alarmSwitchedOff('09:10'));
  await phone.setForeground(false);

  await phone.advanceTo(AFTER_FADE_IN);

  expect(phone.device.audio.getOutputGains()).toEqual({rain: 0.8});
});

test('playback stays paused after an alarm, although the system allows resuming', async () => {
  const phone = await launchWithAlarm();
  await playSound(phone, 'rain');
  await phone.advanceTo(AFTER_FADE_IN);
  await answerAlarm(phone, 'stop');

  await phone.perform(() =>
    phone.device.audio.emit({type: 'interruptionEnded', mayResume: true}),
  );

  expect(await phone.getSettledGains()).toEqual({});
});

test('an alarm that a call silenced sounds again after the call', async () => {
  const phone = await launchWithAlarm();
  await phone.advanceTo(AFTER_FADE_IN);
  await phone.perform(() =>
    phone.device.audio.emit({type: 'interruptionBegan'}),
  );

  await phone.perform(() =>
    phone.device.audio.emit({type: 'interruptionEnded', mayResume: false}),
  );

  expect(await phone.getSettledGains()).toEqual({'morning-bells': 1});
});

test('an alarm keeps ringing when headphones disconnect', async () => {
  const phone = await launchWithAlarm();
  await phone.advanceTo(AFTER_FADE_IN);

  await phone.perform(() =>
    phone.device.audio.emit({type: 'headphonesDisconnected'}),
  );

  expect(await phone.getSettledGains()).toEqual({'morning-bells': 1});
});

test('an alarm can be stopped during a Locked block, which continues', async () => {
  const phone = await launchWithAlarm();
  await phone.dispatch(lockIn());
  await phone.advanceTo(AFTER_FADE_IN);

  await answerAlarm(phone, 'stop');

  expect(getRingingId(phone)).toBeUndefined();
  expect(phone.device.nativeBlocker.isShielded(VIDEO_APP)).toBe(true);
});

test('a sleep timer ends the focus sound for the session, and the session continues', async () => {
  const phone = await launchPhone();
  await phone.dispatch(chooseFocusItem({type: 'sound', id: 'rain'}));
  await phone.dispatch(startPomodoro());
  await phone.dispatch(sleepTimerStarted({durationMin: 10, fadeSec: 60}));

  await phone.advanceTime(35 * MINUTE_MS);

  expect(selectSessionStatus(phone.store.getState())).toBe('running');
  expect(selectIsPlaying(phone.store.getState())).toBe(false);
  expect(phone.device.audio.getOutputGains()).toEqual({});
});
