import { DAY_MS } from '../../src/constants/time';
import { toWallClock } from '../../src/rules/calendar';
import { createEventChannel } from '../../src/rules/eventChannel';
import type { Clock } from '../../src/types/devices';
import type { NotificationPermission, PlannedNotification } from '../../src/types/notifications';

const SYSTEM_PENDING_LIMIT = 64;
const REPEAT_INTERVALS_MS = { daily: DAY_MS, weekly: 7 * DAY_MS };

/** A notification centre whose triggers match the local time, as iOS calendar triggers do. */
export function createNotificationCenter(clock: Clock) {
  const requests = new Map<string, { notification: PlannedNotification; wallClock: number }>();
  const delivered: PlannedNotification[] = [];
  const presses = createEventChannel<PlannedNotification>();

  function deliverNotification(notification: PlannedNotification) {
    if (center.permission === 'granted') {
      delivered.push(notification);
    }
  }

  function fireDueRequests() {
    const wallClock = toWallClock(clock.getTime());
    for (const [id, request] of requests) {
      const { repeat } = request.notification;
      while (requests.has(id) && request.wallClock <= wallClock) {
        deliverNotification(request.notification);
        if (repeat) {
          request.wallClock += REPEAT_INTERVALS_MS[repeat];
        } else {
          requests.delete(id);
        }
      }
    }
  }

  const center = {
    permission: 'undetermined' as NotificationPermission,
    /** The user's answer to the system prompt. */
    promptResponse: 'granted' as NotificationPermission,

    getPermission: async (): Promise<NotificationPermission> => center.permission,
    async requestPermission() {
      if (center.permission === 'undetermined') {
        center.permission = center.promptResponse;
      }
    },
    async listPending() {
      fireDueRequests();
      return [...requests.values()]
        .sort((a, b) => a.wallClock - b.wallClock)
        .map(({ notification }) => notification);
    },
    async scheduleNotification(notification: PlannedNotification) {
      fireDueRequests();
      if (!requests.has(notification.id) && requests.size >= SYSTEM_PENDING_LIMIT) {
        throw new Error(`"${notification.id}" exceeds ${SYSTEM_PENDING_LIMIT} pending requests`);
      }
      requests.set(notification.id, { notification, wallClock: toWallClock(notification.fireAt) });
    },
    async cancelPending(ids: string[]) {
      fireDueRequests();
      ids.forEach(id => requests.delete(id));
    },
    async displayNotification(notification: PlannedNotification) {
      deliverNotification(notification);
    },
    subscribeToPresses: presses.subscribe,

    /** Lists everything that the user has been shown up to the clock's time. */
    listDelivered() {
      fireDueRequests();
      return [...delivered];
    },
    pressNotification: presses.emitEvent,
  };
  return center;
}

export type NotificationCenter = ReturnType<typeof createNotificationCenter>;
