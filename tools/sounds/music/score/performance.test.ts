import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createRandom} from '../../dsp/random';
import {parsePart} from './notation';
import {performPart, type NoteEvent, type Style} from './performance';
import {createTimeline} from './timeline';

/** Two bars of 4 s each. */
const TIMELINE = createTimeline({durationSec: 8, phrases: [[2]]});

function performText(text: string, style: Partial<Style> = {}): NoteEvent[] {
  return performPart(parsePart(text), TIMELINE, createRandom('test'), {
    velocity: 0.5,
    jitterSec: 0,
    ...style,
  });
}

function listValues(events: NoteEvent[], key: keyof NoteEvent): number[] {
  return events.map(event => Number(event[key].toFixed(3)));
}

test('a short part repeats to fill the timeline', () => {
  assert.deepEqual(listValues(performText('C4 .'), 'startSec'), [0, 4]);
});

test('a part whose length does not divide the timeline is refused', () => {
  assert.throws(() => performText('C4 | D4 | E4'), /Part has 3 bars/);
});

test('the pedal holds notes until just after its next change', () => {
  const events = performText('C4 E4 | .', {pedalBars: 1});
  assert.deepEqual(listValues(events, 'durationSec'), [4.06, 2.06]);
});

test('a repeated pitch stops its previous note', () => {
  const [first] = performText('C4 C4 . . | .', {pedalBars: 1});
  assert.equal(first.durationSec, 1);
});

test('swing delays only the second sixteenth of an eighth', () => {
  const events = performText('C4,D4 E4 . . . . . . | .', {swing: 0.6});
  assert.deepEqual(listValues(events, 'startSec'), [0, 0.3, 0.5]);
});

test('a chord is rolled in its written order', () => {
  const events = performText('C4+E4+G4 | .', {rollSec: 0.02});
  assert.deepEqual(listValues(events, 'startSec'), [0, 0.02, 0.04]);
});

test('equal written notes get different velocities', () => {
  const velocities = listValues(performText('. C4 C4 C4 | .'), 'velocity');
  assert.equal(new Set(velocities).size, 3);
});

test('jitter moves onsets off the grid', () => {
  const [event] = performText('. C4 | .', {jitterSec: 0.01});
  assert.ok(event.startSec !== 2 && Math.abs(event.startSec - 2) < 0.05);
});

test('contour plays higher notes louder', () => {
  const [low, high] = performText('. C3 C5 . | .', {contour: 0.3});
  assert.ok(high.velocity > 1.5 * low.velocity);
});
