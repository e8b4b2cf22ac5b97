import {test} from 'node:test';
import {createStereo, sliceLoop} from './buffer';
import {
  bandPass,
  filterLoop,
  filterMono,
  highPass,
  highShelf,
  lowPass,
  lowShelf,
  peakingEq,
  type Biquad,
} from './filter';
import {
  assertNear,
  assertSimilarSignals,
  createStereoSine,
  getLevelDb,
} from './testSignals';

const RESPONSES: [
  name: string,
  filter: Biquad,
  frequencyHz: number,
  expectedDb: number,
][] = [
  ['lowPass', lowPass(1000), 1000, -3],
  ['lowPass', lowPass(500), 2000, -24.2],
  ['highPass', highPass(2000), 500, -24.2],
  ['bandPass', bandPass(1000, 5), 1000, 0],
  ['peakingEq', peakingEq(1000, 6), 1000, 6],
  ['lowShelf', lowShelf(1000, 6), 50, 6],
  ['lowShelf', lowShelf(1000, 6), 15000, 0],
  ['highShelf', highShelf(1000, -6), 15000, -6],
  ['highShelf', highShelf(1000, -6), 50, 0],
];

for (const [name, filter, frequencyHz, expectedDb] of RESPONSES) {
  test(`${name} changes ${frequencyHz} Hz by ${expectedDb} dB`, () => {
    const sine = createStereoSine(frequencyHz, 1);
    assertNear(
      getLevelDb(filterLoop(sine, filter)[0]) - getLevelDb(sine[0]),
      expectedDb,
      0.1,
    );
  });
}

test('filterLoop carries the ringing of the last frame to the start', () => {
  const loop = createStereo(4800);
  loop[0][4799] = 1;
  const [filtered] = filterLoop(loop, lowPass(200));
  assertSimilarSignals(
    filtered,
    sliceLoop(filterMono(sliceLoop(loop[0], -1, 4800), lowPass(200)), 1, 4800),
    1e-6,
  );
});
