import type {Page} from 'playwright-core';
import type {Alarm} from '../../src/domain/alarms/alarm';
import {openTab, tapControl} from '../automation/pageActions';
import type {Scenario} from '../automation/Scenario';

const EVENING = '2027-01-11T22:48:00+01:00';
const MORNING = '2027-01-12T06:30:05+01:00';
const LONGEST_LABEL = 'Wednesday workshop with Wilma!';

const MORNING_RUN: Alarm = {
  id: 'morning-run',
  hour: 6,
  minute: 30,
  repeatDays: [1, 2, 3, 4, 5],
  label: 'Morning run',
  soundId: 'morning-bells',
  fadeInSec: 120,
  snoozeMin: 5,
  enabled: true,
  armedAtSec: Date.parse(EVENING) / 1000 - 60,
  dueDate: null,
  lastOccurrenceDate: null,
  ringingSinceSec: null,
  snoozedUntilSec: null,
};
const LECTURE: Alarm = {
  ...MORNING_RUN,
  id: 'lecture',
  hour: 7,
  minute: 0,
  repeatDays: [],
  dueDate: '2027-01-12',
  label: 'Lecture',
  soundId: 'rain',
  fadeInSec: 300,
};
const SLOW_START: Alarm = {
  ...MORNING_RUN,
  id: 'slow-start',
  hour: 9,
  minute: 15,
  repeatDays: [0, 6],
  label: 'Slow start',
  soundId: 'green-noise',
  fadeInSec: 600,
  enabled: false,
};
const LONGEST: Alarm = {
  ...MORNING_RUN,
  repeatDays: [0, 1, 2, 3, 4, 6],
  label: LONGEST_LABEL,
  fadeInSec: 570,
  snoozeMin: 10,
};

function withAlarms(alarms: Alarm[], previewSettings: object = {}) {
  return {
    time: EVENING,
    storedState: {alarms: {alarms}},
    previewSettings: {notificationPermission: 'granted', ...previewSettings},
  };
}

const THREE_ALARMS = withAlarms([MORNING_RUN, LECTURE, SLOW_START]);
const LONGEST_TEXT = withAlarms([LONGEST], {uses24HourClock: false});

/** Opens the Alarms tab, then taps each button in turn. */
function tapInAlarms(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    await openTab(page, 'Alarms');
    for (const name of names) {
      await tapControl(page, name);
    }
  };
}

export const SCENARIOS: Scenario[] = [
  {name: 'alarms-empty', act: tapInAlarms()},
  {name: 'alarms-list', ...THREE_ALARMS, act: tapInAlarms()},
  {name: 'alarms-longest-text', ...LONGEST_TEXT, act: tapInAlarms()},
  {
    name: 'alarms-notifications-denied',
    ...withAlarms([SLOW_START], {notificationPermission: 'denied'}),
    act: tapInAlarms(),
  },
  {
    name: 'alarms-notifications-not-requested',
    ...withAlarms([MORNING_RUN], {notificationPermission: 'notDetermined'}),
    act: tapInAlarms(),
  },
  {
    name: 'alarms-snoozed',
    ...THREE_ALARMS,
    time: MORNING,
    async act(page) {
      await tapControl(page, 'Snooze 5 min');
      await openTab(page, 'Alarms');
    },
  },
  {
    name: 'alarms-swiping',
    ...THREE_ALARMS,
    async act(page) {
      await openTab(page, 'Alarms');
      await page.getByText('Morning run · Weekdays').hover();
      await page.mouse.down();
      const row = await page.getByText('Morning run · Weekdays').boundingBox();
      await page.mouse.move(30, row?.y ?? 0, {steps: 10});
    },
  },
  {
    name: 'alarms-deleted',
    ...THREE_ALARMS,
    act: tapInAlarms(/^06:30/, 'Delete alarm'),
  },
  {
    name: 'alarms-chip-on-play',
    ...THREE_ALARMS,
    act: page => tapControl(page, 'Rain'),
  },
  {name: 'alarm-editor', ...THREE_ALARMS, act: tapInAlarms(/^06:30/)},
  {
    name: 'alarm-editor-longest-text',
    ...LONGEST_TEXT,
    async act(page) {
      await tapInAlarms(/^6:30/)(page);
      await page.getByText(/^The fade-in plays/).scrollIntoViewIfNeeded();
    },
  },
  {name: 'alarm-editor-sound', act: tapInAlarms('Add alarm', /^Sound/)},
  {name: 'alarm-editor-fade-in', act: tapInAlarms('Add alarm', /^Fade-in/)},
  {
    name: 'alarm-editor-label-too-long',
    async act(page) {
      await tapInAlarms('Add alarm', /^Label/)(page);
      await page.getByRole('textbox').fill(`${LONGEST_LABEL}!`);
    },
  },
  {
    name: 'alarm-editor-unsaved',
    async act(page) {
      await tapInAlarms('Add alarm')(page);
      await tapControl(page, 'Repeat on Monday', 'checkbox');
      await tapControl(page, 'Cancel');
    },
  },
  {
    name: 'alarm-ringing',
    ...withAlarms([
      {
        ...MORNING_RUN,
        fadeInSec: 30,
        lastOccurrenceDate: '2027-01-12',
        ringingSinceSec: Date.parse(MORNING) / 1000,
      },
    ]),
    time: '2027-01-12T06:30:35+01:00',
  },
  {name: 'alarm-ringing-longest-text', ...LONGEST_TEXT, time: MORNING},
];
