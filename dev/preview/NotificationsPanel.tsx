import { useEffect, useState } from 'react';
import { formatTimeRelativeTo } from '../../src/rules/format';
import type { NotificationPermission, PlannedNotification } from '../../src/types/notifications';
import type { NotificationCenter } from '../../test/standIns/notifications';
import { PanelButton, PanelSection, PanelSelect, type PanelProps } from './panelControls';

const PERMISSIONS: NotificationPermission[] = ['undetermined', 'granted', 'denied'];
const PERMISSION_STORAGE_KEY = 'notificationPermission';
const POLL_INTERVAL_MS = 250;

/** Returns the permission from before the page was reloaded. */
export function loadStoredPermission(): NotificationPermission {
  const stored = localStorage.getItem(PERMISSION_STORAGE_KEY);
  return PERMISSIONS.find(permission => permission === stored) ?? 'undetermined';
}

export function NotificationsPanel({
  services,
  center,
}: PanelProps & { center: NotificationCenter }) {
  const [pending, setPending] = useState<PlannedNotification[]>([]);
  const { permission } = center;
  const now = services.devices.clock.getTime();

  useEffect(() => {
    const interval = setInterval(() => center.listPending().then(setPending), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [center]);
  useEffect(() => localStorage.setItem(PERMISSION_STORAGE_KEY, permission), [permission]);

  function changePermission(nextPermission: NotificationPermission) {
    center.permission = nextPermission;
    // On a phone, the user comes back from the Settings app.
    services.database.announceChange('foreground');
  }

  return (
    <PanelSection title="Local notifications">
      <PanelSelect
        key={permission}
        label="Notification permission"
        options={PERMISSIONS}
        initialValue={permission}
        onChange={changePermission}
      />
      {center.listDelivered().map((notification, index) => (
        <PanelButton
          key={index}
          label={`Delivered: ${notification.title}. ${notification.body}`}
          onClick={() => center.pressNotification(notification)}
        />
      ))}
      <details>
        <summary>{pending.length} scheduled</summary>
        <ul aria-label="Scheduled notifications">
          {pending.map(({ id, fireAt, repeat, title, body }) => (
            <li key={id}>
              {formatTimeRelativeTo(fireAt, now)} {repeat} · {title}. {body}
            </li>
          ))}
        </ul>
      </details>
    </PanelSection>
  );
}
