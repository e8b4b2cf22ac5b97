import dayjs from 'dayjs';
import {useEffect} from 'react';
import type {
  NotificationPermission,
  NotificationRequest,
} from '../../src/domain/notifications/notification';
import type {NotificationResponse} from '../../src/services/notificationScheduler/NotificationCenter';
import {PanelSection} from '../panel/PanelSection';
import {SettingPicker} from '../panel/SettingPicker';
import {usePreviewSetting} from '../system/PreviewSetting';
import {changeWhileAway, setScreenLocked} from '../system/previewSystemMonitor';
import {
  deliverDueNotifications,
  notificationPermission,
  pastDeliveries,
  pendingDeliveries,
  promptAnswer,
  respondToNotification,
} from './previewNotificationCenter';

const PERMISSION_OPTIONS: Record<string, NotificationPermission> = {
  'Not asked': 'notDetermined',
  Allowed: 'granted',
  Denied: 'denied',
};
const ANSWER_OPTIONS: Record<string, NotificationPermission> = {
  Allow: 'granted',
  Deny: 'denied',
};
const MAX_SHOWN_COUNT = 3;

function formatTime(timeMs: number): string {
  return dayjs(timeMs).format('ddd HH:mm');
}

function ResponseButtons({request}: {request: NotificationRequest}) {
  function sendResponse(action: NotificationResponse['action']) {
    respondToNotification({request, action});
    if (action === 'open') {
      setScreenLocked(false);
    }
  }

  return (
    <>
      <button onClick={() => sendResponse('open')}>Open</button>
      {request.kind === 'alarm' && (
        <>
          <button onClick={() => sendResponse('snooze')}>Snooze</button>
          <button onClick={() => sendResponse('stop')}>Stop</button>
        </>
      )}
    </>
  );
}

export function NotificationsPanel() {
  const pending = usePreviewSetting(pendingDeliveries);
  const delivered = usePreviewSetting(pastDeliveries);
  useEffect(() => {
    const interval = setInterval(deliverDueNotifications, 500);
    return () => clearInterval(interval);
  }, []);

  return (
    <PanelSection title="Notifications">
      <SettingPicker
        label="Permission"
        setting={notificationPermission}
        options={PERMISSION_OPTIONS}
        onChange={() => changeWhileAway(() => {})}
      />
      <SettingPicker
        label="Answer to the prompt"
        setting={promptAnswer}
        options={ANSWER_OPTIONS}
      />
      <p>
        {`${pending.length} pending`}
        {pending[0] && `, the next on ${formatTime(pending[0].timeMs)}`}
      </p>
      {delivered.slice(-MAX_SHOWN_COUNT).map(({request, timeMs}) => (
        <p key={request.id}>
          {`${formatTime(timeMs)} ${request.title} `}
          <ResponseButtons request={request} />
        </p>
      ))}
    </PanelSection>
  );
}
