import type {UnknownAction} from '@reduxjs/toolkit';
import fc from 'fast-check';
import * as v from 'valibot';
import {createPackageSelection} from '../../domain/blocking/appSelection';
import {
  BLOCK_RANGE_MIN,
  getBlockEndMs,
  isBlockLocked,
  isPomodoroLocked,
  type BlockOptions,
} from '../../domain/blocking/block';
import {DURATION_RANGES} from '../../domain/pomodoro/durations';
import {getSessionDurationMs} from '../../domain/pomodoro/phases';
import {MINUTE_MS, SECOND_MS} from '../../domain/time/units';
import type {BlockPlan} from '../../native/blockerFormats';
import {createBlockPlan} from '../../services/appBlocker/createBlockPlan';
import {timeAdvanced} from './appSlice';
import {blockEnforced, enforcementFailed} from './blockingSlice';
import reducer, {
  blockStarted,
  blockStopped,
  durationsChanged,
  phaseSkipped,
  sessionPaused,
  sessionResumed,
  sessionStarted,
  sessionStopped,
  storedFocusSchema,
  voidSelectionReplaced,
  type FocusState,
} from './focusSlice';

type CreateEvents = (time: {nowMs: number}) => UnknownAction[];

interface Transition {
  before: FocusState;
  after: FocusState;
  nowMs: number;
}

const START_MS = Date.parse('2027-01-11T22:00:00+01:00');
const MAX_BLOCK_MS = BLOCK_RANGE_MIN.max * MINUTE_MS;
const BLOCK_ID = 'block';

const optionsArbitrary = fc.record<BlockOptions>({
  intensity: fc.constantFrom('gentle', 'firm', 'locked'),
  mode: fc.constantFrom('fixed', 'focusPhases'),
  durationMin: fc.integer(BLOCK_RANGE_MIN),
});

const eventsArbitrary = fc.oneof<fc.Arbitrary<CreateEvents>[]>(
  ...[
    sessionStarted,
    sessionPaused,
    sessionResumed,
    phaseSkipped,
    sessionStopped,
    blockStopped,
  ].map(createEvent => fc.constant<CreateEvents>(time => [createEvent(time)])),
  fc.constant<CreateEvents>(payload => [{type: timeAdvanced.type, payload}]),
  fc.constant(() => [
    enforcementFailed(BLOCK_ID),
    voidSelectionReplaced(createPackageSelection(['other'])),
  ]),
  fc
    .record({
      focusMin: fc.integer(DURATION_RANGES.focusMin),
      shortBreakMin: fc.integer(DURATION_RANGES.shortBreakMin),
      longBreakMin: fc.integer(DURATION_RANGES.longBreakMin),
      longBreakInterval: fc.integer(DURATION_RANGES.longBreakInterval),
    })
    .map(durations => () => [durationsChanged(durations)]),
  optionsArbitrary.map((options): CreateEvents => {
    const selection = createPackageSelection(['video']);
    return time => [
      blockStarted({id: BLOCK_ID, options, selection, ...time}),
      blockEnforced(BLOCK_ID),
    ];
  }),
);

const stepsArbitrary = fc.array(
  fc.record({
    delayMs: fc.oneof(fc.nat(2 * SECOND_MS), fc.nat(40 * MINUTE_MS)),
    createEvents: eventsArbitrary,
  }),
  {minLength: 20, maxLength: 40},
);

/** Runs `check` on every transition of random event sequences, and returns how often it applied. */
function checkTransitions(check: (transition: Transition) => boolean): number {
  let checkedCount = 0;
  const property = fc.property(stepsArbitrary, steps => {
    let before = reducer(undefined, {type: 'init'});
    let nowMs = START_MS;
    for (const {delayMs, createEvents} of steps) {
      nowMs += delayMs;
      const after = createEvents({nowMs}).reduce(reducer, before);
      checkedCount += Number(check({before, after, nowMs}));
      before = after;
    }
  });
  fc.assert(property, {seed: 5, numRuns: 200});
  return checkedCount;
}

function checkPlans(check: (plan: BlockPlan, nowSec: number) => void): number {
  return checkTransitions(({after, nowMs}) => {
    const plan = after.block && createBlockPlan(after.block, nowMs);
    if (plan) {
      check(plan, Math.floor(nowMs / SECOND_MS));
    }
    return plan !== null;
  });
}

test('no event ends, shortens or otherwise changes a Locked block', () => {
  const checkedCount = checkTransitions(({before, after, nowMs}) => {
    const isLocked = isBlockLocked(before.block, nowMs);
    if (isLocked) {
      expect(after.block).toBe(before.block);
    }
    return isLocked;
  });

  expect(checkedCount).toBeGreaterThan(300);
});

test('no event changes the session under a Locked block that follows it', () => {
  const checkedCount = checkTransitions(({before, after, nowMs}) => {
    const isLocked = isPomodoroLocked(before.block, nowMs);
    if (isLocked) {
      expect(after.session).toBe(before.session);
    }
    return isLocked;
  });

  expect(checkedCount).toBeGreaterThan(100);
});

test('every block ends within 240 minutes, or with its session unless Locked', () => {
  const checkedCount = checkTransitions(({after: {block, session}, nowMs}) => {
    if (!block) {
      return false;
    }
    const sessionMs =
      session && block.mode === 'focusPhases' && block.intensity !== 'locked'
        ? getSessionDurationMs(session.durations)
        : 0;
    expect(getBlockEndMs(block) - nowMs).toBeLessThanOrEqual(
      Math.max(MAX_BLOCK_MS, sessionMs),
    );
    expect(block.windows.at(-1)?.endMs ?? 0).toBeLessThanOrEqual(
      getBlockEndMs(block),
    );
    return true;
  });

  expect(checkedCount).toBeGreaterThan(1000);
});

test('every reachable state can be stored and read back', () => {
  const checkedCount = checkTransitions(({after}) => {
    expect(v.is(storedFocusSchema, JSON.parse(JSON.stringify(after)))).toBe(
      true,
    );
    return true;
  });

  expect(checkedCount).toBeGreaterThan(1000);
});

test('every plan has at most 8 sorted, disjoint windows', () => {
  const planCount = checkPlans(({windows}) => {
    const boundaries = windows.flatMap(({startSec, endSec}) => [
      startSec,
      endSec,
    ]);
    expect(windows.length).toBeLessThanOrEqual(8);
    expect(boundaries).toEqual([...new Set(boundaries)].sort((a, b) => a - b));
  });

  expect(planCount).toBeGreaterThan(1000);
});

test('every plan has at most 20 uniquely named activities of 15 minutes to one week', () => {
  const planCount = checkPlans(({activities}) => {
    const lengthsSec = activities.map(
      ({startSec, endSec}) => endSec - startSec,
    );
    expect(activities.length).toBeLessThanOrEqual(20);
    expect(new Set(activities.map(({name}) => name)).size).toBe(
      activities.length,
    );
    expect(Math.min(...lengthsSec)).toBeGreaterThan(15 * 60);
    expect(Math.max(...lengthsSec)).toBeLessThan(7 * 24 * 60 * 60);
  });

  expect(planCount).toBeGreaterThan(1000);
});

test('an activity starts at each future boundary and lasts until the next', () => {
  const planCount = checkPlans(({windows, activities}, nowSec) => {
    const boundaries = windows
      .flatMap(({startSec, endSec}) => [startSec, endSec])
      .filter(boundarySec => boundarySec > nowSec);
    const uncoveredBoundaries = boundaries.filter(
      (boundarySec, index) =>
        !activities.some(
          ({startSec, endSec}) =>
            startSec === boundarySec &&
            endSec >= (boundaries[index + 1] ?? boundarySec + 24 * 60 * 60),
        ),
    );
    expect(uncoveredBoundaries).toEqual([]);
  });

  expect(planCount).toBeGreaterThan(1000);
});
