import {useEffect, useState} from 'react';
import {formatClockTime} from '../../src/domain/time/format';
import {SECOND_MS} from '../../src/domain/time/units';
import type {BlockPlan, LaunchableApp} from '../../src/native/blockerFormats';
import type {FakeNativeBlocker} from '../../test/fakes/FakeNativeBlocker';
import {uses24HourClock} from '../system/previewSystemMonitor';

interface OpenedAppProps {
  app: LaunchableApp;
  blocker: FakeNativeBlocker;
  onClose(): void;
}

interface ShieldProps extends OpenedAppProps {
  plan: BlockPlan;
  endSec: number;
  onDismiss(): void;
}

const POLL_INTERVAL_MS = 250;

/** Gentle's exemptions, each for one app in one window. */
const exemptionKeys = new Set<string>();

/** Android counts down from when the shield appears. iOS waits from a first tap. */
function Shield({app, blocker, plan, endSec, onClose, onDismiss}: ShieldProps) {
  const isAndroid = blocker.platform === 'android';
  const getWaitEndMs = () => Date.now() + plan.dismissDelaySec * SECOND_MS;
  const [waitEndMs, setWaitEndMs] = useState(isAndroid ? getWaitEndMs : null);
  const waitSec = Math.ceil(((waitEndMs ?? 0) - Date.now()) / SECOND_MS);
  const isWaiting = waitSec > 0;
  const {text} = plan;
  const endTime = formatClockTime(
    endSec * SECOND_MS,
    uses24HourClock.getValue(),
  );
  const fillText = (template: string) =>
    template.replace('{time}', endTime).replace('{seconds}', String(waitSec));

  function requestDismissal() {
    if (waitEndMs === null) {
      setWaitEndMs(getWaitEndMs());
    } else if (!isWaiting) {
      onDismiss();
    }
  }

  return (
    <>
      <main>
        <img src={app.iconUri} alt={app.label} width={72} />
        <h1>{text.shieldTitle}</h1>
        <p>
          {fillText(
            isWaiting && !isAndroid
              ? text.dismissWaitSubtitle
              : text.shieldSubtitle,
          )}
        </p>
      </main>
      <button onClick={onClose}>{text.closeLabel}</button>
      {plan.intensity === 'gentle' && (
        <button disabled={isWaiting && isAndroid} onClick={requestDismissal}>
          {isWaiting && isAndroid
            ? fillText(text.dismissCountdownLabel)
            : text.dismissLabel}
        </button>
      )}
    </>
  );
}

/** Another app on the phone, or the shield over it. */
export function OpenedApp(props: OpenedAppProps) {
  const {app, blocker, onClose} = props;
  const [, setPolledMs] = useState(0);
  useEffect(() => {
    const interval = setInterval(
      () => setPolledMs(Date.now()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, []);

  const {plan} = blocker;
  const endSec = blocker.getShieldWindow(app.packageName)?.endSec;
  const exemptionKey = `${plan?.sessionId} ${endSec} ${app.packageName}`;
  if (plan && endSec && !exemptionKeys.has(exemptionKey)) {
    return (
      <Shield
        key={exemptionKey}
        {...props}
        plan={plan}
        endSec={endSec}
        onDismiss={() => exemptionKeys.add(exemptionKey)}
      />
    );
  }
  return (
    <>
      <main>
        <img src={app.iconUri} alt="" width={72} />
        <h1>{`${app.label} is open`}</h1>
        <p>Nothing blocks it right now.</p>
      </main>
      <button onClick={onClose}>Back to White Noise Focus</button>
    </>
  );
}
