export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

export const NOTIFICATION_KINDS = ['nudge', 'reminder', 'longTimer'] as const;
export const REPEAT_FREQUENCIES = ['daily', 'weekly'] as const;

export interface PlannedNotification {
  id: string;
  kind: (typeof NOTIFICATION_KINDS)[number];
  /** The id of the goal, the reminder or the running entry. */
  sourceId: string;
  title: string;
  body: string;
  /** For a repeating notification, the next occurrence. */
  fireAt: number;
  /** From this instant on, it is no longer shown in the app. */
  expiresAt: number;
  repeat: (typeof REPEAT_FREQUENCIES)[number] | null;
  /** Minutes east of UTC at `fireAt`, in the zone where it was planned. iOS fires by local time. */
  utcOffset: number;
}

/** The system's local notifications. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission(): Promise<void>;
  listPending(): Promise<PlannedNotification[]>;
  /** Replaces a pending notification with the same id. */
  scheduleNotification(notification: PlannedNotification): Promise<void>;
  cancelPending(ids: string[]): Promise<void>;
  displayNotification(notification: PlannedNotification): Promise<void>;
  /** Also reports a press that launched the app. Returns the function that unsubscribes. */
  subscribeToPresses(listener: (notification: PlannedNotification) => void): () => void;
}
