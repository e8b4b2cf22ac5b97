import {MINUTE_MS} from '../time/units';
import {DEFAULT_DURATIONS} from './durations';
import {
  createSession,
  getPhaseAt,
  listScheduledPhases,
  pauseSession,
  resumeSession,
  skipPhase,
} from './session';

const START_MS = Date.parse('2027-01-11T09:00:00+01:00');
const session = createSession(DEFAULT_DURATIONS, START_MS);

function addMinutes(minutes: number): number {
  return START_MS + minutes * MINUTE_MS;
}

test.each([
  [0, 'focus', 1, 25],
  [25, 'short', 1, 5],
  [30, 'focus', 2, 25],
  [114, 'focus', 4, 1],
  [118, 'long', 4, 12],
])(
  'after %i minutes the phase is %s in cycle %i with %i minutes left',
  (elapsedMin, type, cycle, remainingMin) => {
    expect(getPhaseAt(session, addMinutes(elapsedMin))).toMatchObject({
      type,
      cycle,
      remainingMs: remainingMin * MINUTE_MS,
    });
  },
);

test('the session ends with its long break', () => {
  expect(getPhaseAt(session, addMinutes(130))).toBeNull();
});

test('the break after `longBreakInterval` focus phases is long', () => {
  const durations = {...DEFAULT_DURATIONS, longBreakInterval: 2};
  const phases = listScheduledPhases(createSession(durations, START_MS));

  expect(phases.map(({type}) => type)).toEqual([
    'focus',
    'short',
    'focus',
    'long',
  ]);
});

test('a paused phase keeps its remaining time', () => {
  const paused = pauseSession(session, addMinutes(40));

  expect(getPhaseAt(paused, addMinutes(900))).toMatchObject({
    cycle: 2,
    remainingMs: 15 * MINUTE_MS,
  });
});

test('resuming moves the phase end by the length of the pause', () => {
  const paused = pauseSession(session, addMinutes(10));
  const resumed = resumeSession(paused, addMinutes(20));

  expect(listScheduledPhases(resumed)[0]?.endMs).toBe(addMinutes(35));
});

test('skipping a paused phase starts the next one in full', () => {
  const paused = pauseSession(session, addMinutes(10));
  const skipped = skipPhase(paused, addMinutes(20));

  expect(listScheduledPhases(skipped)[0]).toMatchObject({
    type: 'short',
    endMs: addMinutes(25),
  });
});

test('skipping the long break finishes the session', () => {
  const skipped = skipPhase(session, addMinutes(120));

  expect(getPhaseAt(skipped, addMinutes(120))).toBeNull();
});

test('a clock set back never shows more than the length of the phase', () => {
  expect(getPhaseAt(session, addMinutes(-60))?.remainingMs).toBe(
    25 * MINUTE_MS,
  );
});

test('a phase keeps its length when daylight saving begins', () => {
  const startMs = Date.parse('2027-03-28T01:50:00+01:00');
  const [phase] = listScheduledPhases(
    createSession(DEFAULT_DURATIONS, startMs),
  );

  expect(phase?.endMs).toBe(Date.parse('2027-03-28T03:15:00+02:00'));
});
