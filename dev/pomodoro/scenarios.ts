import {DEFAULT_DURATIONS} from '../../src/domain/pomodoro/durations';
import {listElapsedFocusWindows} from '../../src/domain/pomodoro/focusedTime';
import {createSession, pauseSession} from '../../src/domain/pomodoro/session';
import {tapControl} from '../automation/pageActions';
import type {Scenario} from '../automation/Scenario';
import {createFocusScenario, parseScenarioTime} from './createFocusScenario';

function createRunningState(startTime: string, durations = DEFAULT_DURATIONS) {
  return {
    durations,
    session: createSession(durations, parseScenarioTime(startTime)),
    focusItem: {type: 'sound', id: 'rain'},
  };
}

const runningState = createRunningState('09:04');
const PAUSE_MS = parseScenarioTime('09:40');
const LONGEST_DURATIONS = {
  focusMin: 90,
  shortBreakMin: 30,
  longBreakMin: 60,
  longBreakInterval: 8,
};

const scenarios: Scenario[] = [
  {name: 'focus-idle'},
  {name: 'focus-running', storedState: {focus: runningState}},
  {
    name: 'focus-paused',
    storedState: {
      focus: {
        ...runningState,
        focusLog: listElapsedFocusWindows(runningState.session, PAUSE_MS),
        session: pauseSession(runningState.session, PAUSE_MS),
      },
    },
  },
  {name: 'focus-break', storedState: {focus: createRunningState('09:14')}},
  {name: 'focus-finished', storedState: {focus: createRunningState('07:00')}},
  {
    name: 'focus-longest',
    time: '2027-01-11T14:17:00+01:00',
    storedState: {focus: createRunningState('00:10', LONGEST_DURATIONS)},
  },
  {
    name: 'focus-notifications-denied',
    storedState: {focus: runningState},
    previewSettings: {notificationPermission: 'denied'},
  },
  {name: 'focus-settings', act: page => tapControl(page, 'Focus settings')},
  {
    name: 'focus-sound',
    storedState: {focus: {focusItem: {type: 'sound', id: 'brown-noise'}}},
    act: page => tapControl(page, /^Focus sound/),
  },
];

export const SCENARIOS = scenarios.map(createFocusScenario);
