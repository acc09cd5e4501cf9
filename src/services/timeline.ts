import { getCatalog } from '../db/repositories/catalog';
import { listEntriesInRange } from '../db/repositories/entries';
import { sumTrackedTime } from '../db/repositories/totals';
import { getPeriodBounds, splitIntoPeriods } from '../rules/calendar';
import { getActivity, type Catalog } from '../rules/catalog';
import { getDurationWithin, isTicking } from '../rules/entryTiming';
import { containsInstant } from '../rules/intervals';
import type { Entry } from '../types/records';
import type { Interval } from '../types/time';
import type { Services } from './context';

const MAX_DAY_COLORS = 3;

export interface TimelineDay {
  loadedAt: number;
  bounds: Interval;
  catalog: Catalog;
  /** The entries with tracked time on this day, by start. */
  entries: Entry[];
  totalMs: number;
}

/** Loads the day that contains `instant`, or the current day if it is null. */
export function loadTimelineDay(
  { database }: Services,
  instant: number | null,
): Promise<TimelineDay> {
  return database.read(async (session, now) => {
    const bounds = getPeriodBounds('day', instant ?? now);
    const entries: Entry[] = [];
    let totalMs = 0;
    for (const entry of await listEntriesInRange(session, bounds)) {
      const durationMs = getDurationWithin(entry, bounds, now);
      if (durationMs > 0 || (isTicking(entry) && containsInstant(bounds, now))) {
        entries.push(entry);
        totalMs += durationMs;
      }
    }
    return { loadedAt: now, bounds, catalog: await getCatalog(session), entries, totalMs };
  });
}

/** Returns the colours of each day's most tracked activities, keyed by the day's start. */
export function loadMonthColors(
  { database }: Services,
  instant: number,
): Promise<Map<number, string[]>> {
  return database.read(async (session, now) => {
    const days = splitIntoPeriods(getPeriodBounds('month', instant), 'day');
    const totals = await sumTrackedTime(session, days, now);
    const catalog = await getCatalog(session);
    return new Map(
      days.map((day, index) => [
        day.start,
        Object.entries(totals[index] ?? {})
          .sort(([, first], [, second]) => second - first)
          .slice(0, MAX_DAY_COLORS)
          .map(([activityId]) => getActivity(catalog, activityId).color),
      ]),
    );
  });
}
