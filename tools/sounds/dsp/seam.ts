import {gainToDb, getRms, sliceLoop, toFrames, type Stereo} from './buffer';

const WINDOW_FRAME_COUNT = toFrames(0.25);
const EDGE_FRAME_COUNT = toFrames(0.002);
const SEARCH_STEP_FRAME_COUNT = toFrames(0.02);
/** Half of the catalog's limits, which leaves room for encoding. */
const MAX_STEP_DB = 1.5;
const MAX_DIP_DB = 1.5;
/** The edge must be neither silent nor the attack of a note or a drop. */
const EDGE_RANGE_DB = {min: -20, max: 3};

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

function isSteady(loop: Stereo, frame: number): boolean {
  const beforeDb = getLevelDb(
    loop,
    frame - WINDOW_FRAME_COUNT,
    WINDOW_FRAME_COUNT,
  );
  const afterDb = getLevelDb(loop, frame, WINDOW_FRAME_COUNT);
  const edgeDb =
    getLevelDb(loop, frame - EDGE_FRAME_COUNT, 2 * EDGE_FRAME_COUNT) - afterDb;
  return (
    Math.abs(afterDb - beforeDb) <= MAX_STEP_DB &&
    edgeDb >= EDGE_RANGE_DB.min &&
    edgeDb <= EDGE_RANGE_DB.max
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
