import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parsePart} from './notation';

function getSpans(text: string): string[] {
  return parsePart(text).notes.map(note => `${note.startBar}-${note.endBar}`);
}

test('steps divide each bar equally', () => {
  assert.deepEqual(getSpans('C4 D4 | E4'), ['0-0.5', '0.5-1', '1-2']);
});

test('commas divide a step', () => {
  assert.deepEqual(getSpans('C4 D4,E4'), ['0-0.5', '0.5-0.75', '0.75-1']);
});

test('a tie extends every note of a chord across the bar line', () => {
  assert.deepEqual(getSpans('C4+E4 | - .'), ['0-1.5', '0-1.5']);
});

test('a tie after a rest extends the rest', () => {
  assert.deepEqual(getSpans('C4 . - -'), ['0-0.25']);
});

test('line breaks end bars, and blank lines do not count', () => {
  assert.equal(parsePart('\n C4 | D4\n\n . |\n').barCount, 3);
});

test('an alias takes precedence over a pitch of the same name', () => {
  const {notes} = parsePart('C7', {C7: 'E3+Bb3'});
  assert.deepEqual(
    notes.map(note => note.pitch),
    [52, 58],
  );
});

test('suffixes accent or soften a step', () => {
  const [soft, normal, accented] = parsePart('C4? C4 C4!').notes;
  assert.ok(soft.accent < normal.accent && normal.accent < accented.accent);
});
