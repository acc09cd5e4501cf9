import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { Notice } from './Notice';

/** Says that `subject` shows only in the app. Renders nothing while notifications are allowed. */
export function NotificationPermissionNotice({ subject }: { subject: 'nudges' | 'reminders' }) {
  const { enableAction } = useNotificationPermission();
  return (
    enableAction && (
      <Notice
        message={`Notifications are off, so ${subject} show only in the app.`}
        action={enableAction}
      />
    )
  );
}
