import {getTimerEndMs} from '../../../domain/sleepTimer/sleepTimer';
import {SECOND_MS} from '../../../domain/time/units';
import type {PlaybackPlan} from '../AudioEngine';
import type {AudioStream, GraphScheduledNode} from '../webAudio';
import {getSleepFadeCurve, getWindowCurve} from './gainCurves';
import {GainStage} from './GainStage';

const MAX_CLOCK_DRIFT_MS = 250;

type Timing = Pick<
  PlaybackPlan,
  'sleepTimer' | 'audibleWindows' | 'alarmTimeMs'
>;

function getEndMs({sleepTimer, audibleWindows, alarmTimeMs}: Timing): number {
  return Math.min(
    sleepTimer ? getTimerEndMs(sleepTimer) : Infinity,
    audibleWindows?.at(-1)?.endMs ?? Infinity,
    alarmTimeMs ?? Infinity,
  );
}

/** The sleep fade, the focus windows and the end of playback, on the audio clock. */
export class PlaybackSchedule {
  readonly fadeStage: GainStage;
  private readonly windowStage: GainStage;
  private endMarker: GraphScheduledNode | null = null;
  private scheduled: {timing: Timing; clockOriginMs: number} | null = null;

  constructor(
    private readonly stream: AudioStream,
    private readonly onEnded: (endMs: number) => void,
  ) {
    this.windowStage = new GainStage(
      stream.context,
      stream.context.destination,
    );
    this.fadeStage = new GainStage(stream.context, this.windowStage.node);
  }

  update(timing: Timing): void {
    const nowMs = Date.now();
    const clockOriginMs = nowMs - this.stream.context.currentTime * SECOND_MS;
    if (
      this.scheduled?.timing.sleepTimer === timing.sleepTimer &&
      this.scheduled.timing.audibleWindows === timing.audibleWindows &&
      this.scheduled.timing.alarmTimeMs === timing.alarmTimeMs &&
      Math.abs(this.scheduled.clockOriginMs - clockOriginMs) <
        MAX_CLOCK_DRIFT_MS
    ) {
      return;
    }
    this.scheduled = {timing, clockOriginMs};
    this.fadeStage.scheduleCurve(getSleepFadeCurve(timing.sleepTimer, nowMs));
    this.windowStage.scheduleCurve(
      getWindowCurve(timing.audibleWindows, nowMs),
    );
    this.removeEndMarker();
    const endMs = getEndMs(timing);
    if (endMs !== Infinity) {
      this.addEndMarker(endMs, nowMs);
    }
  }

  dispose(): void {
    this.removeEndMarker();
    this.fadeStage.node.disconnect();
    this.windowStage.node.disconnect();
  }

  // A silent node's ended event arrives even while JavaScript timers are stopped.
  private addEndMarker(endMs: number, nowMs: number): void {
    const {context} = this.stream;
    const marker = context.createConstantSource();
    marker.offset.setValueAtTime(0, 0);
    marker.connect(context.destination);
    this.stream.setEndedHandler(marker, () => this.onEnded(endMs));
    marker.start(0);
    marker.stop(context.currentTime + Math.max(0, endMs - nowMs) / SECOND_MS);
    this.endMarker = marker;
  }

  private removeEndMarker(): void {
    if (this.endMarker) {
      this.stream.setEndedHandler(this.endMarker, null);
      this.endMarker.stop(0);
      this.endMarker.disconnect();
      this.endMarker = null;
    }
  }
}
