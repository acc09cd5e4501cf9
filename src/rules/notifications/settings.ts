import * as v from 'valibot';
import {
  NOTIFICATION_KINDS,
  REPEAT_FREQUENCIES,
  type PlannedNotification,
} from '../../types/notifications';
import type { SettingDefinition } from '../settings';

/** The ISO time of the latest nudge, by goal id. */
export type NudgeTimes = Record<string, string>;

/** What this phone has already delivered. */
export interface DeliveryLog {
  lastNudge: NudgeTimes;
  longTimerEntryId: string | null;
}

export interface NotificationState {
  log: DeliveryLog;
  /** The latest plan. It shows what fired while JavaScript was not running. */
  upcoming: PlannedNotification[];
  /** True if `upcoming` was handed to iOS. */
  isScheduled: boolean;
}

const nudgeTimesSchema = v.record(v.string(), v.string());

const notificationsSchema = v.array(
  v.object({
    id: v.string(),
    kind: v.picklist(NOTIFICATION_KINDS),
    sourceId: v.string(),
    title: v.string(),
    body: v.string(),
    fireAt: v.number(),
    expiresAt: v.number(),
    repeat: v.nullable(v.picklist(REPEAT_FREQUENCIES)),
    utcOffset: v.number(),
  }),
);

/**
 * Keeps another phone from repeating a nudge. Sync replaces the map as a whole, so each phone also
 * keeps its own nudges in its `DeliveryLog`.
 */
export const LAST_NUDGE: SettingDefinition<NudgeTimes> = {
  key: 'lastNudge',
  scope: 'synced',
  schema: nudgeTimesSchema,
  defaultValue: {},
};

export const NOTIFICATION_STATE: SettingDefinition<NotificationState> = {
  key: 'notificationState',
  scope: 'local',
  schema: v.object({
    log: v.object({ lastNudge: nudgeTimesSchema, longTimerEntryId: v.nullable(v.string()) }),
    upcoming: notificationsSchema,
    isScheduled: v.boolean(),
  }),
  defaultValue: {
    log: { lastNudge: {}, longTimerEntryId: null },
    upcoming: [],
    isScheduled: false,
  },
};

/** The notifications that iOS could not show and the user has not dismissed, oldest first. */
export const IN_APP_NOTIFICATIONS: SettingDefinition<PlannedNotification[]> = {
  key: 'inAppNotifications',
  scope: 'local',
  schema: notificationsSchema,
  defaultValue: [],
};
