import { ENTRY_ERRORS } from '../constants/entryErrors';
import { getCatalog } from '../db/repositories/catalog';
import { listEntriesInRange } from '../db/repositories/entries';
import {
  findAvailableActivityId,
  findLastActivityIds,
  listEntriesByExternalId,
} from '../db/repositories/externalEntries';
import { getSetting } from '../db/repositories/settings';
import type { Session } from '../db/session';
import {
  CALENDAR_ACTIVITY_ID,
  compareEvents,
  getEventExternalId,
  getEventNote,
  getUnloggableReason,
  matchesEventContent,
} from '../rules/calendarEvents';
import type { Catalog } from '../rules/catalog';
import { getSegments } from '../rules/entryTiming';
import { UserError } from '../rules/errors';
import { clipIntervals, mergeIntervals, sumLengths } from '../rules/intervals';
import type { CalendarEvent, CalendarPermission } from '../types/calendarEvents';
import type { Interval } from '../types/time';
import type { Services } from './context';
import { isProActive, requirePro } from './entitlement';
import { insertLoggedEntry } from './entries';

/** A calendar event with its state in the history. */
export interface CalendarItem extends CalendarEvent {
  /** Unique per occurrence. */
  externalId: string;
  /** The entry that the event was logged as, or null. */
  entryId: string | null;
  /** The activity that it was or would be logged under. Null if the user has to choose one. */
  activityId: string | null;
  unloggableReason: string | null;
  /** How much of the event's time entries already cover. */
  trackedMs: number;
}

export interface CalendarDay {
  bounds: Interval;
  permission: CalendarPermission;
  catalog: Catalog;
  defaultActivityId: string | null;
  items: CalendarItem[];
}

async function getDefaultActivityId(session: Session): Promise<string | null> {
  return findAvailableActivityId(session, await getSetting(session, CALENDAR_ACTIVITY_ID));
}

async function buildItems(
  session: Session,
  now: number,
  events: CalendarEvent[],
): Promise<CalendarItem[]> {
  const loggedEntries = await listEntriesByExternalId(session, events.map(getEventExternalId));
  const lastActivityIds = await findLastActivityIds(session, events.map(getEventNote));
  const defaultActivityId = await getDefaultActivityId(session);

  const items: CalendarItem[] = [];
  for (const event of [...events].sort(compareEvents)) {
    const externalId = getEventExternalId(event);
    const unloggableReason = getUnloggableReason(event, now);
    const neighbors = unloggableReason === null ? await listEntriesInRange(session, event) : [];
    const segments = mergeIntervals(neighbors.flatMap(neighbor => getSegments(neighbor, now)));
    const entry =
      loggedEntries.find(candidate => candidate.externalId === externalId) ??
      neighbors.find(candidate => matchesEventContent(candidate, event));
    items.push({
      ...event,
      externalId,
      entryId: entry?.id ?? null,
      activityId:
        entry?.activityId ?? lastActivityIds.get(getEventNote(event)) ?? defaultActivityId,
      unloggableReason,
      trackedMs: sumLengths(clipIntervals(segments, event)),
    });
  }
  return items;
}

async function readCalendar({ devices: { calendarStore } }: Services, range: Interval) {
  try {
    const permission = await calendarStore.getPermission();
    const events = permission === 'granted' ? await calendarStore.listEvents(range) : [];
    return { permission, events };
  } catch {
    throw new UserError('Your calendar couldn’t be read. Please try again.');
  }
}

/** Loads the events that intersect `bounds`. Never prompts: without permission there are none. */
export async function loadCalendarDay(services: Services, bounds: Interval): Promise<CalendarDay> {
  const { permission, events } = await readCalendar(services, bounds);
  return services.database.read(async (session, now) => ({
    bounds,
    permission,
    catalog: await getCatalog(session),
    defaultActivityId: await getDefaultActivityId(session),
    items: await buildItems(session, now, events),
  }));
}

/** Lists the finished, timed, unlogged events in `interval`. Empty without Pro or permission. */
export async function listLoggableEvents(
  services: Services,
  interval: Interval,
): Promise<CalendarItem[]> {
  if (!(await services.database.read(isProActive))) {
    return [];
  }
  const { items } = await loadCalendarDay(services, interval);
  return items.filter(
    item =>
      item.entryId === null &&
      item.unloggableReason === null &&
      clipIntervals([item], interval).length > 0,
  );
}

/**
 * Logs `event` with its title as the note. Without `activityId`, it goes under the activity last
 * used for that title, or else the default one. The result is the entry's id.
 */
export function logCalendarEvent(
  { database }: Services,
  event: CalendarEvent,
  activityId?: string,
) {
  return database.write(async (session, now) => {
    await requirePro(session, now, 'calendar');
    const [item] = await buildItems(session, now, [event]);
    if (item?.entryId) {
      return item.entryId;
    }
    if (item?.unloggableReason) {
      throw new UserError(item.unloggableReason);
    }
    const targetActivityId = activityId ?? item?.activityId;
    if (!targetActivityId) {
      throw new UserError(ENTRY_ERRORS.activityRequired);
    }
    return insertLoggedEntry(session, now, {
      activityId: targetActivityId,
      start: event.start,
      end: event.end,
      note: getEventNote(event),
      source: 'calendar',
      externalId: getEventExternalId(event),
    });
  });
}

export async function requestCalendarPermission({ database, devices }: Services): Promise<void> {
  try {
    await devices.calendarStore.requestPermission();
  } catch {
    throw new UserError('Calendar access couldn’t be requested. Please try again.');
  }
  database.announceChange('environment');
}
