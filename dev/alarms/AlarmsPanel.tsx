import dayjs from 'dayjs';
import {useEffect, useReducer} from 'react';
import {formatAlarmTime} from '../../src/domain/alarms/alarmFormat';
import {getLocalInstantMs} from '../../src/domain/time/wallClock';
import {PanelSection} from '../panel/PanelSection';
import {usePreviewSetting} from '../system/PreviewSetting';
import {
  advanceClock,
  setScreenLocked,
  uses24HourClock,
} from '../system/previewSystemMonitor';
import {widgetEntries} from './createAlarmStandIns';

const LEAD_MS = 5000;
const WIDGET_STYLE = {
  display: 'block',
  minWidth: 170,
  padding: '10px 14px',
  borderRadius: 14,
  textAlign: 'left',
  textDecoration: 'none',
  background: '#22304a',
  color: '#fff',
  width: 'fit-content',
} as const;

export function AlarmsPanel() {
  const is24Hour = usePreviewSetting(uses24HourClock);
  const entry = usePreviewSetting(widgetEntries).find(
    other => getLocalInstantMs(other.date, other) > Date.now(),
  );
  // The widget advances without the app.
  const [, refresh] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const interval = setInterval(refresh, 1000);
    return () => clearInterval(interval);
  }, []);

  function skipToAlarm() {
    if (entry) {
      const remainingMs = getLocalInstantMs(entry.date, entry) - Date.now();
      advanceClock(Math.max(0, remainingMs - LEAD_MS));
    }
  }

  return (
    <PanelSection title="Lock Screen widget">
      <p>
        {/* The path stands for whitenoisefocus://alarms at a cold start. */}
        <a href="/alarms" data-testid="widget" style={WIDGET_STYLE}>
          {entry ? (
            <>
              <big>
                {`${dayjs(entry.date).format('ddd')} ${formatAlarmTime(entry, is24Hour)}`}
              </big>
              <br />
              {entry.label}
            </>
          ) : (
            'No alarm set'
          )}
        </a>
      </p>
      <button disabled={!entry} onClick={skipToAlarm}>
        Skip to 5 s before it
      </button>
      <button onClick={() => setScreenLocked(true)}>Leave the app</button>
      <button onClick={() => setScreenLocked(false)}>Return</button>
    </PanelSection>
  );
}
