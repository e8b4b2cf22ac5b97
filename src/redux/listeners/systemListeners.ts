import type {SystemMonitor} from '../../services/systemMonitor/SystemMonitor';
import {selectIsInForeground} from '../selectors/app';
import {
  appBackgrounded,
  appForegrounded,
  appLaunched,
  localeRead,
  timeAdvanced,
} from '../slice/appSlice';
import type {ListenerContext} from './ListenerContext';

/** Dispatches `appLaunched`, so it must start after all other listeners. */
export function startSystemListeners(
  {dispatch, getState}: ListenerContext,
  systemMonitor: SystemMonitor,
): void {
  function readClockAndLocale() {
    systemMonitor.refreshTimeZone();
    dispatch(localeRead(systemMonitor.getLocaleSettings()));
    dispatch(timeAdvanced());
  }

  systemMonitor.subscribe(() => {
    const isInForeground = systemMonitor.isInForeground();
    if (isInForeground === selectIsInForeground(getState())) {
      return;
    }
    if (isInForeground) {
      readClockAndLocale();
      dispatch(appForegrounded());
    } else {
      dispatch(appBackgrounded());
    }
  });

  readClockAndLocale();
  dispatch(appLaunched({isInForeground: systemMonitor.isInForeground()}));
}
