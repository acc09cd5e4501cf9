import { getCatalog } from '../../db/repositories/catalog';
import { listEntriesAround, listEntriesInRange } from '../../db/repositories/entries';
import { sumTrackedTime } from '../../db/repositories/totals';
import { listUnarchivedActivities, type CatalogActivity } from '../../rules/catalog';
import { getSegments } from '../../rules/entryTiming';
import { UserError } from '../../rules/errors';
import { extendGapPastMidnight, listComparisonRanges, rankActivities } from '../../rules/gaps';
import { clipIntervals } from '../../rules/intervals';
import type { Interval } from '../../types/time';
import { listLoggableEvents, type CalendarItem } from '../calendarImport';
import type { Services } from '../context';
import { insertLoggedEntry } from '../entries';

export interface GapOptions {
  /** The likeliest first. */
  activities: CatalogActivity[];
  /** The whole gap, if midnight cuts it short on the Timeline. */
  overnightGap: Interval | null;
}

export function loadGapOptions({ database }: Services, gap: Interval): Promise<GapOptions> {
  return database.read(async (session, now) => {
    const activities = listUnarchivedActivities(await getCatalog(session));
    const rangeTotals = await sumTrackedTime(session, listComparisonRanges(gap), now);
    const nearbyEntries = await listEntriesAround(session, gap);
    const segments = nearbyEntries.flatMap(entry => getSegments(entry, now));
    return {
      activities: rankActivities(activities, rangeTotals),
      overnightGap: extendGapPastMidnight(gap, segments),
    };
  });
}

/** Lists the calendar events that can be logged in `gap`, clipped to it so that none overlaps. */
export async function listGapEvents(services: Services, gap: Interval): Promise<CalendarItem[]> {
  const events = await listLoggableEvents(services, gap);
  return events.flatMap(event =>
    clipIntervals([event], gap).map(clipped => ({ ...event, ...clipped })),
  );
}

/** Logs exactly `gap`. The result is the entry's id. */
export function fillGap({ database }: Services, gap: Interval, activityId: string) {
  return database.write(async (session, now) => {
    const entries = await listEntriesInRange(session, gap);
    if (entries.some(entry => clipIntervals(getSegments(entry, now), gap).length > 0)) {
      throw new UserError('Some of that time has just been tracked. Tap the gap again.');
    }
    return insertLoggedEntry(session, now, {
      ...gap,
      activityId,
      note: '',
      source: 'manual',
      externalId: null,
    });
  });
}
