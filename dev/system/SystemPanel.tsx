import {useEffect, useState} from 'react';
import {formatDuration} from '../../src/domain/time/format';
import {PanelSection} from '../panel/PanelSection';
import {SettingPicker} from '../panel/SettingPicker';
import {clockOffsetMs} from './previewClock';
import {usePreviewSetting} from './PreviewSetting';
import {
  advanceClock,
  changeWhileAway,
  uses24HourClock,
} from './previewSystemMonitor';

const CLOCK_STEPS_SEC = [60, 300, 1500, 3600];

async function reinstallApp() {
  localStorage.clear();
  await Promise.all((await caches.keys()).map(name => caches.delete(name)));
  location.reload();
}

export function SystemPanel() {
  const offsetMs = usePreviewSetting(clockOffsetMs);
  const [time, setTime] = useState(new Date());
  useEffect(() => {
    setTime(new Date());
    const interval = setInterval(() => setTime(new Date()), 1000);
    return () => clearInterval(interval);
  }, [offsetMs]);

  return (
    <PanelSection title="Phone">
      <p>
        {time.toLocaleString('en-GB', {dateStyle: 'full', timeStyle: 'medium'})}
      </p>
      {CLOCK_STEPS_SEC.map(stepSec => (
        <button key={stepSec} onClick={() => advanceClock(stepSec * 1000)}>
          {`+${formatDuration(stepSec)}`}
        </button>
      ))}
      <SettingPicker
        label="Clock"
        setting={uses24HourClock}
        options={{'24-hour': true, '12-hour': false}}
        onChange={() => changeWhileAway(() => {})}
      />
      <button onClick={() => location.reload()}>Kill and relaunch</button>
      <button onClick={reinstallApp}>Reinstall</button>
    </PanelSection>
  );
}
