import type {NotificationRequest} from '../notifications/notification';
import {formatCount} from '../text/formatCount';
import {formatDuration} from '../time/format';
import {SECOND_MS} from '../time/units';
import type {PomodoroDurations} from './durations';
import {getPhase, type Phase} from './phases';
import {listScheduledPhases, type PomodoroSession} from './session';

function describePhaseEnd(phase: Phase, durations: PomodoroDurations) {
  const cycleCount = durations.longBreakInterval;
  if (phase.type === 'long') {
    return {
      title: 'Session complete',
      body: `That was ${formatCount(cycleCount, 'cycle')}. Start another when you’re ready.`,
    };
  }
  const nextPhase = getPhase(durations, phase.index + 1);
  const duration = formatDuration(nextPhase.durationMs / SECOND_MS);
  if (nextPhase.type === 'focus') {
    return {
      title: 'Back to focus',
      body: `Cycle ${nextPhase.cycle} of ${cycleCount} has started: ${duration}.`,
    };
  }
  return {
    title: `Time for a ${nextPhase.type} break`,
    body: `Cycle ${phase.cycle} of ${cycleCount} is done. Rest for ${duration}.`,
  };
}

/** One request per phase end, soonest first. */
export function listPhaseNotifications(
  session: PomodoroSession,
): NotificationRequest[] {
  return listScheduledPhases(session).map(phase => ({
    kind: 'phaseEnd',
    id: `phase-end-${phase.index}`,
    ...describePhaseEnd(phase, session.durations),
    trigger: {type: 'once', timeMs: phase.endMs},
  }));
}
