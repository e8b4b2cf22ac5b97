import type {Services} from '../../services/Services';
import type {ListenerContext} from './ListenerContext';
import {startPlaybackListeners} from './playbackListeners';
import {startSystemListeners} from './systemListeners';

export function startListeners(
  context: ListenerContext,
  services: Services,
): void {
  startPlaybackListeners(context, services.audioEngine);
  startSystemListeners(context, services.systemMonitor);
}
