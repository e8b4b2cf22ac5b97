import {getNextBoundaryMs} from '../../domain/time/timeWindow';
import type {Services} from '../../services/Services';
import {selectNowMs} from '../selectors/app';
import {selectScheduledPhases} from '../selectors/pomodoro';
import {startFocusSound} from './focusSoundListeners';
import type {ListenerContext} from './ListenerContext';
import {startPhaseChime, startPhaseNotifications} from './phaseEndListeners';

export function startPomodoroListeners(
  context: ListenerContext,
  services: Pick<Services, 'audioEngine' | 'notificationScheduler'>,
): void {
  startPhaseNotifications(context, services.notificationScheduler);
  startFocusSound(context);
  startPhaseChime(context, services.audioEngine);
  context.registerDeadline(state =>
    getNextBoundaryMs(selectScheduledPhases(state), selectNowMs(state)),
  );
}
