import notifee, {
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { SECOND_MS } from '../constants/time';
import { createEventChannel } from '../rules/eventChannel';
import type { Notifications, PlannedNotification } from '../types/notifications';

/** Notifee rejects a timestamp that is not in the future, and truncates it to whole seconds. */
const MIN_LEAD_TIME_MS = 2 * SECOND_MS;

const REPEAT_FREQUENCIES = { daily: RepeatFrequency.DAILY, weekly: RepeatFrequency.WEEKLY };

function encodeNotification(notification: PlannedNotification): Notification {
  const { id, title, body, kind } = notification;
  return {
    id,
    title,
    body,
    data: { payload: JSON.stringify(notification) },
    ios: { sound: 'default', threadId: kind },
  };
}

function decodeNotification({ data }: Notification): PlannedNotification {
  return JSON.parse(String(data?.payload));
}

const presses = createEventChannel<PlannedNotification>();

async function handleEvent({ type, detail }: Event) {
  if (type === EventType.PRESS && detail.notification) {
    presses.emitEvent(decodeNotification(detail.notification));
  }
}

// The press that launches the app can arrive before the first screen has rendered.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

export const notifications: Notifications = {
  async getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    switch (authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        return 'denied';
      default:
        return 'granted';
    }
  },
  async requestPermission() {
    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  },
  async listPending() {
    const requests = await notifee.getTriggerNotifications();
    return requests.map(request => decodeNotification(request.notification));
  },
  async scheduleNotification(notification) {
    const { fireAt, repeat } = notification;
    await notifee.createTriggerNotification(encodeNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(fireAt, Date.now() + MIN_LEAD_TIME_MS),
      repeatFrequency: repeat ? REPEAT_FREQUENCIES[repeat] : RepeatFrequency.NONE,
    });
  },
  cancelPending: ids => notifee.cancelTriggerNotifications(ids),
  async displayNotification(notification) {
    await notifee.displayNotification(encodeNotification(notification));
  },
  subscribeToPresses: presses.subscribe,
};
