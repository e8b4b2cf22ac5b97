import {DEFAULT_ALARM_SETTINGS} from '../../src/domain/alarms/alarm';
import {ALL_WEEKDAYS} from '../../src/domain/alarms/occurrence';
import {MINUTE_MS} from '../../src/domain/time/units';
import {
  selectIsPlaying,
  selectPlaybackPlan,
} from '../../src/redux/selectors/playback';
import {selectSessionStatus} from '../../src/redux/selectors/pomodoro';
import {alarmSwitchedOff} from '../../src/redux/slice/alarmsSlice';
import {volumeChanged} from '../../src/redux/slice/playbackSlice';
import {sleepTimerStarted} from '../../src/redux/slice/sleepTimerSlice';
import {saveAlarm} from '../../src/redux/thunks/alarms';
import {lockIn} from '../../src/redux/thunks/blocking';
import {addLayer} from '../../src/redux/thunks/playback';
import {
  chooseFocusItem,
  pausePomodoro,
  resumePomodoro,
  startPomodoro,
} from '../../src/redux/thunks/pomodoro';
import {addAlarm, answerAlarm, getRingingId} from '../alarms/alarmSteps';
import {VIDEO_APP} from '../fakes/FakeNativeBlocker';
import {
  createBlockingDevice,
  getGainsAfterRamp,
} from '../support/focusFixtures';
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

test('playback does not resume after Stop on an alert that the suspended app never saw', async () => {
  const device = createBlockingDevice();
  device.alarmSystem.alarmKit.authorization = 'authorized';
  const phone = await launchPhone(device);
  await addAlarm(phone, '09:10');
  await playSound(phone, 'rain');
  await phone.setForeground(false);
  await phone.advanceTo('2027-01-11T09:10:00');
  await phone.perform(() => device.audio.emit({type: 'interruptionBegan'}));
  await phone.perform(() => device.alarmSystem.alarmKit.respond('stop'));

  await phone.perform(() =>
    device.audio.emit({type: 'interruptionEnded', mayResume: true}),
  );

  expect(await phone.getSettledGains()).toEqual({});
});

test('a daily alarm saved for a time that has just passed stops playback only tomorrow', async () => {
  const phone = await launchPhone();
  await playSound(phone, 'rain');
  await phone.advanceTime(30 * MINUTE_MS);

  // Read at once, before a deadline has refreshed the store's time.
  phone.store.dispatch(
    saveAlarm({
      ...DEFAULT_ALARM_SETTINGS,
      hour: 9,
      minute: 15,
      repeatDays: ALL_WEEKDAYS,
    }),
  );

  expect(selectPlaybackPlan(phone.store.getState()).alarmTimeMs).toBe(
    Date.parse('2027-01-12T09:15:00'),
  );
});

describe('a focus sound', () => {
  async function startSessionWithRain() {
    const phone = await launchPhone();
    await phone.dispatch(chooseFocusItem({type: 'sound', id: 'rain'}));
    await phone.dispatch(startPomodoro());
    return phone;
  }

  test('stays silent in a break after a headset sent Play', async () => {
    const phone = await startSessionWithRain();
    await phone.perform(() =>
      phone.device.audio.emit({type: 'remoteCommand', command: 'play'}),
    );

    await phone.advanceTime(27 * MINUTE_MS);

    expect(await phone.getSettledGains()).toEqual({rain: 0});
  });

  test('keeps an added layer through Pause and Resume', async () => {
    const phone = await startSessionWithRain();
    await phone.dispatch(addLayer('brown-noise'));

    await phone.dispatch(pausePomodoro());
    await phone.dispatch(resumePomodoro());

    expect(await getGainsAfterRamp(phone)).toEqual({
      rain: 0.8,
      'brown-noise': 0.4,
    });
  });
});
