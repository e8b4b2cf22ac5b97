import {getNextRingMs} from '../../src/domain/alarms/occurrence';
import {getFadeGain} from '../../src/domain/sleepTimer/sleepTimer';
import {isInsideWindows} from '../../src/domain/time/timeWindow';
import {
  selectEnabledAlarms,
  selectIsAlarmRinging,
} from '../../src/redux/selectors/alarms';
import {selectBlock} from '../../src/redux/selectors/blocking';
import {selectAvailableSources} from '../../src/redux/selectors/downloads';
import {
  selectIsPlaying,
  selectSelection,
  selectSleepTimer,
} from '../../src/redux/selectors/playback';
import {VIDEO_APP} from '../fakes/FakeNativeBlocker';
import type {TestPhone} from '../support/TestPhone';

/** The spec's formula, from the values that Play and the Mixer show. */
export function expectOutputToMatchScreen(phone: TestPhone): void {
  const state = phone.store.getState();
  const timer = selectSleepTimer(state);
  const gain =
    (state.playback.masterVolume / 100) *
    (timer ? getFadeGain(timer, Date.now()) : 1);
  const layers = selectIsPlaying(state)
    ? (selectSelection(state)?.layers ?? [])
    : [];
  const expectedGains = layers
    .filter(({soundId}) => selectAvailableSources(state).has(soundId))
    .map(({soundId, volume}) => [
      soundId,
      expect.closeTo((volume / 100) * gain, 2),
    ]);

  expect(phone.device.audio.getOutputGains()).toEqual(
    Object.fromEntries(expectedGains),
  );
  expect(phone.device.audio.mediaControls?.isPlaying ?? false).toBe(
    selectIsPlaying(state),
  );
}

export function expectNoSoundWithoutPlayingState(phone: TestPhone): void {
  const state = phone.store.getState();
  const isExpectedToSound =
    state.playback.status === 'playing' || selectIsAlarmRinging(state);
  const soundIds = Object.keys(phone.device.audio.getOutputGains()).filter(
    soundId => soundId !== 'phase-chime',
  );

  expect(isExpectedToSound ? [] : soundIds).toEqual([]);
}

export function expectNoPlayingStateWithoutSound(phone: TestPhone): void {
  const hasSound = Object.keys(phone.device.audio.getOutputGains()).length > 0;

  expect(
    phone.store.getState().playback.status === 'playing' && !hasSound,
  ).toBe(false);
}

export function expectShieldToMatchBlock(phone: TestPhone): void {
  const windows = selectBlock(phone.store.getState())?.windows ?? [];
  // Plans are in whole seconds.
  const expectedValues = [-1000, 0, 1000].map(offsetMs =>
    isInsideWindows(windows, Date.now() + offsetMs),
  );

  expect(expectedValues).toContain(
    phone.device.nativeBlocker.isShielded(VIDEO_APP),
  );
}

function listScheduledAlarmIds({device}: TestPhone): string[] {
  return [
    ...(device.alarmSystem.alarmClock.plan?.alarms.map(({id}) => id) ?? []),
    ...device.alarmSystem.alarmKit
      .getScheduled()
      .map(({request}) => request.alarmId),
    ...device.alarmSystem.alarmKit.getAlerting().map(({alarmId}) => alarmId),
    ...device.notificationCenter
      .getPending()
      .flatMap(({request}) =>
        request.kind === 'alarm' ? request.alarmId : [],
      ),
  ];
}

export function expectEnabledAlarmsToBeScheduled(phone: TestPhone): void {
  const upcomingAlarmIds = selectEnabledAlarms(phone.store.getState())
    .filter(alarm => getNextRingMs(alarm, Date.now()) !== null)
    .map(({id}) => id);

  expect(listScheduledAlarmIds(phone)).toEqual(
    expect.arrayContaining(upcomingAlarmIds),
  );
}
