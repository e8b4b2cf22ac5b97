import {PHASE_TITLES, type Phase} from '../../../../domain/pomodoro/phases';
import {
  formatMinuteCountdown,
  formatSpokenRemaining,
} from '../../../../domain/time/format';
import {SECOND_MS} from '../../../../domain/time/units';
import Typography from '../../../UI/Typography';
import CycleDots from '../CycleDots';
import TimerRing from '../TimerRing';
import {RING_MAX_FONT_SCALE} from '../TimerRing/styles';

interface PhaseRingProps {
  phase: Phase;
  remainingMs: number;
  cycleCount: number;
  diameter: number;
  isPaused?: boolean;
}

const LARGE_TIME_MIN_DIAMETER = 260;

export default function PhaseRing({
  phase,
  remainingMs,
  cycleCount,
  diameter,
  isPaused,
}: PhaseRingProps) {
  const remainingSec = remainingMs / SECOND_MS;
  const countdown = formatMinuteCountdown(remainingSec);
  const title = `${PHASE_TITLES[phase.type]}${isPaused ? ' paused' : ''}`;
  const cycleText = `Cycle ${phase.cycle} of ${cycleCount}`;
  const runningColor = phase.type === 'focus' ? 'primary' : 'accent';

  return (
    <TimerRing
      label={`${title}, ${formatSpokenRemaining(remainingSec)}, ${cycleText}`}
      diameter={diameter}
      fraction={remainingMs / phase.durationMs}
      color={isPaused ? 'outline' : runningColor}>
      <Typography color="accent" maxFontSizeMultiplier={RING_MAX_FONT_SCALE}>
        {title}
      </Typography>
      <Typography
        variant={
          diameter >= LARGE_TIME_MIN_DIAMETER ? 'timeMedium' : 'timeSmall'
        }
        color={isPaused ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={1}>
        {countdown}
      </Typography>
      <Typography
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={RING_MAX_FONT_SCALE}>
        {cycleText}
      </Typography>
      <CycleDots cycle={phase.cycle} cycleCount={cycleCount} />
    </TimerRing>
  );
}
