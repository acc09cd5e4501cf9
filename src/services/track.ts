import { getCatalog } from '../db/repositories/catalog';
import { findContinuableActivityId, findRunningEntry } from '../db/repositories/entries';
import { sumTrackedTime } from '../db/repositories/totals';
import { getPeriodBounds } from '../rules/calendar';
import type { Catalog } from '../rules/catalog';
import type { ActivityTotals } from '../types/insights';
import type { Entry } from '../types/records';
import type { Services } from './context';

export interface TrackState {
  /** The instant up to which `todayTotals` counts the running entry. */
  loadedAt: number;
  catalog: Catalog;
  running: Entry | null;
  continuableActivityId: string | null;
  todayTotals: ActivityTotals;
}

export function loadTrackState({ database }: Services): Promise<TrackState> {
  return database.read(async (session, now) => {
    const [todayTotals = {}] = await sumTrackedTime(session, [getPeriodBounds('day', now)], now);
    return {
      loadedAt: now,
      catalog: await getCatalog(session),
      running: await findRunningEntry(session),
      continuableActivityId: await findContinuableActivityId(session),
      todayTotals,
    };
  });
}
