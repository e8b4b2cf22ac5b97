import {getPhase, PHASE_TITLES} from '../../../../domain/pomodoro/phases';
import {
  getRemainingMs,
  type ScheduledPhase,
} from '../../../../domain/pomodoro/session';
import {SECOND_MS} from '../../../../domain/time/units';
import {useAnnounceChange} from '../../../../hooks/useAnnounceChange';
import {useNow} from '../../../../hooks/useNow';
import {useAppSelector} from '../../../../redux/hooks';
import {
  selectDurations,
  selectRunningPhase,
  selectSession,
  selectSessionStatus,
} from '../../../../redux/selectors/pomodoro';
import FinishedRing from '../FinishedRing';
import PhaseRing from '../PhaseRing';

interface SessionRingProps {
  diameter: number;
}

interface RunningRingProps extends SessionRingProps {
  phase: ScheduledPhase;
  cycleCount: number;
}

/** The only part of the timer that re-renders every second. */
function RunningRing({phase, ...ringProps}: RunningRingProps) {
  const nowMs = useNow(SECOND_MS, phase.endMs);
  return (
    <PhaseRing
      phase={phase}
      remainingMs={getRemainingMs(phase, nowMs)}
      {...ringProps}
    />
  );
}

export default function SessionRing({diameter}: SessionRingProps) {
  const status = useAppSelector(selectSessionStatus);
  const session = useAppSelector(selectSession);
  const runningPhase = useAppSelector(selectRunningPhase);
  const nextDurations = useAppSelector(selectDurations);
  const durations = session?.durations ?? nextDurations;
  const ringProps = {diameter, cycleCount: durations.longBreakInterval};
  useAnnounceChange(
    {
      idle: 'Timer ready',
      running: PHASE_TITLES[runningPhase?.type ?? 'focus'],
      paused: 'Timer paused',
      finished: 'Session complete',
    }[status],
  );

  if (status === 'finished') {
    return <FinishedRing diameter={diameter} />;
  }
  if (runningPhase) {
    return <RunningRing phase={runningPhase} {...ringProps} />;
  }
  const phase = getPhase(durations, session?.phaseIndex ?? 0);
  return (
    <PhaseRing
      phase={phase}
      remainingMs={phase.durationMs - (session?.phaseElapsedMs ?? 0)}
      isPaused={status === 'paused'}
      {...ringProps}
    />
  );
}
