import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createTimeline, type TimelineOptions} from './timeline';

const OPTIONS: TimelineOptions = {durationSec: 16, phrases: [[8]]};
const WITH_RUBATO = createTimeline({
  durationSec: 16,
  phrases: [
    [4, 0.2],
    [4, 0.4],
  ],
});

test('bars have equal durations without rubato', () => {
  const {getTimeSec} = createTimeline(OPTIONS);
  assert.deepEqual([0, 1, 2.5].map(getTimeSec), [0, 2, 5]);
});

test('rubato lengthens the last bar of a phrase', () => {
  const {getTimeSec} = WITH_RUBATO;
  const getBarSec = (bar: number) => getTimeSec(bar + 1) - getTimeSec(bar);
  assert.ok(getBarSec(3) > 1.1 * getBarSec(1));
});

test('rubato keeps the duration of the loop', () => {
  assert.equal(WITH_RUBATO.getTimeSec(8), 16);
});

test('rubato softens the end of a phrase', () => {
  assert.ok(WITH_RUBATO.getDynamics(3.9) < 0.95 * WITH_RUBATO.getDynamics(1));
});

test('originBar falls on time zero', () => {
  const {getTimeSec} = createTimeline({...OPTIONS, originBar: 1});
  assert.deepEqual([0, 1].map(getTimeSec), [-2, 0]);
});

test('dynamics return to their first value at the end of the loop', () => {
  const {getDynamics} = createTimeline({...OPTIONS, dynamics: [1, 2]});
  assert.deepEqual([0, 4, 6, 8].map(getDynamics), [1, 2, 1.5, 1]);
});
