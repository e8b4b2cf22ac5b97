import {gainToDb, getRms, sliceLoop, toFrames, type Stereo} from './buffer';

const WINDOW_FRAME_COUNT = toFrames(0.25);
const EDGE_FRAME_COUNT = toFrames(0.005);
const SEARCH_STEP_FRAME_COUNT = toFrames(0.01);
/** Half of the catalog's limits, which leaves room for encoding. */
const MAX_STEP_DB = 1.5;
const MAX_DIP_DB = 1.5;
/** The seam must be neither in a silence nor on the attack of a note. */
const MAX_EDGE_DIP_DB = 15;
const MAX_EDGE_RISE_DB = 2;

function getLevelDb(loop: Stereo, start: number, frameCount: number): number {
  const levels = loop.map(channel =>
    getRms(sliceLoop(channel, start, frameCount)),
  );
  return gainToDb(Math.hypot(...levels));
}

function getMedianLevelDb(loop: Stereo): number {
  const frameCount = 2 * WINDOW_FRAME_COUNT;
  const levels = Array.from(
    {length: Math.floor(loop[0].length / frameCount)},
    (_, index) => getLevelDb(loop, index * frameCount, frameCount),
  );
  return levels.sort((a, b) => a - b)[Math.floor(levels.length / 2)];
}

/** The levels of the windows before and after `frame`. */
function getLevelsAround(loop: Stereo, frame: number, frameCount: number) {
  return [frame - frameCount, frame].map(start =>
    getLevelDb(loop, start, frameCount),
  );
}

function isSteady(loop: Stereo, frame: number): boolean {
  const [beforeDb, afterDb] = getLevelsAround(loop, frame, WINDOW_FRAME_COUNT);
  const [edgeBeforeDb, edgeAfterDb] = getLevelsAround(
    loop,
    frame,
    EDGE_FRAME_COUNT,
  );
  return (
    Math.abs(afterDb - beforeDb) <= MAX_STEP_DB &&
    afterDb - edgeAfterDb <= MAX_EDGE_DIP_DB &&
    edgeAfterDb - edgeBeforeDb <= MAX_EDGE_RISE_DB
  );
}

/**
 * Finds the last steady frame at or before frame 0, so that a piece of music
 * starts just before its first bar. The result is zero or negative.
 */
export function findSeamFrame(loop: Stereo): number {
  const minLevelDb = getMedianLevelDb(loop) - MAX_DIP_DB;
  for (
    let frame = 0;
    frame > -loop[0].length;
    frame -= SEARCH_STEP_FRAME_COUNT
  ) {
    const levelDb = getLevelDb(
      loop,
      frame - WINDOW_FRAME_COUNT,
      2 * WINDOW_FRAME_COUNT,
    );
    if (levelDb >= minLevelDb && isSteady(loop, frame)) {
      return frame;
    }
  }
  throw new Error(
    `No seam has a level step within ${MAX_STEP_DB} dB and a dip within ${MAX_DIP_DB} dB`,
  );
}
