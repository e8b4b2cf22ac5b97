import type {AppState} from 'react-native';
import type * as Localize from 'react-native-localize';
import {getFirstWeekday} from '../../domain/settings/localeSettings';
import type {Spec as TimeZoneCache} from '../../native/NativeTimeZoneCache';
import type {SystemMonitor} from './SystemMonitor';

export function createSystemMonitor(
  appState: Pick<typeof AppState, 'currentState' | 'addEventListener'>,
  localize: Pick<typeof Localize, 'uses24HourClock' | 'getCountry'>,
  timeZoneCache: TimeZoneCache,
): SystemMonitor {
  return {
    // "inactive" is still on screen, under a system prompt or Control Center.
    isInForeground: () => appState.currentState !== 'background',
    subscribe(listener) {
      appState.addEventListener('change', listener);
    },
    refreshTimeZone: () => timeZoneCache.resetCache(),
    getLocaleSettings: () => ({
      uses24HourClock: localize.uses24HourClock(),
      firstWeekday: getFirstWeekday(localize.getCountry()),
    }),
  };
}
