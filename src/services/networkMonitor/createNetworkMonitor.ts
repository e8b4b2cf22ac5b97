import type NetInfo from '@react-native-community/netinfo';
import type {NetInfoState} from '@react-native-community/netinfo';
import type {NetworkType} from '../../domain/downloads/download';
import type {NetworkMonitor} from './NetworkMonitor';

function getNetworkType({
  type,
  isConnected,
  details,
}: NetInfoState): NetworkType {
  if (!isConnected) {
    return 'offline';
  }
  return type === 'cellular' || details?.isConnectionExpensive
    ? 'cellular'
    : 'wifi';
}

export function createNetworkMonitor(
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener'>,
): NetworkMonitor {
  // By default, NetInfo polls a Google URL on iOS.
  netInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe(listener) {
      // Until the system answers, NetInfo reports "unknown" as not connected.
      let hasSystemAnswered = false;
      netInfo.addEventListener(state => {
        hasSystemAnswered ||= state.type !== 'unknown';
        if (hasSystemAnswered) {
          listener(getNetworkType(state));
        }
      });
    },
  };
}
