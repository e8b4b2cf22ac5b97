import {generateMono, type Mono} from './buffer';

const LOBE_COUNT = 12;
const TABLE_STEPS_PER_LOBE = 2048;

const LANCZOS_TABLE = Float32Array.from(
  {length: LOBE_COUNT * TABLE_STEPS_PER_LOBE + 1},
  (_, index) => {
    const angle = (Math.PI * index) / TABLE_STEPS_PER_LOBE;
    return index === 0
      ? 1
      : (LOBE_COUNT * Math.sin(angle) * Math.sin(angle / LOBE_COUNT)) /
          angle ** 2;
  },
);

/**
 * The band-limited value of `input` at a fractional `position`. `bandwidth` is
 * the fraction of the spectrum to keep. Frames outside the buffer are silent.
 */
export function interpolateSample(
  input: Mono,
  position: number,
  bandwidth = 1,
): number {
  const radius = LOBE_COUNT / bandwidth;
  const lastFrame = Math.min(input.length - 1, Math.floor(position + radius));
  const tableScale = bandwidth * TABLE_STEPS_PER_LOBE;
  let sum = 0;
  for (
    let frame = Math.max(0, Math.ceil(position - radius));
    frame <= lastFrame;
    frame++
  ) {
    sum +=
      input[frame] *
      LANCZOS_TABLE[(Math.abs(frame - position) * tableScale + 0.5) | 0];
  }
  return sum * bandwidth;
}

/** Plays a one-shot buffer at `speed`: 2 is an octave up and half as long. */
export function resample(input: Mono, speed: number): Mono {
  if (speed === 1) {
    return input;
  }
  const bandwidth = Math.min(1, 1 / speed);
  return generateMono(Math.round(input.length / speed), (_, frame) =>
    interpolateSample(input, frame * speed, bandwidth),
  );
}
