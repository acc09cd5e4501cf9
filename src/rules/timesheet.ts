import type { Entry, EntryTiming } from '../types/records';
import type { Interval } from '../types/time';
import { getPeriodBounds } from './calendar';
import { getActivity, type Catalog, type CatalogActivity } from './catalog';
import { groupBy } from './collections';
import { getDurationWithin } from './entryTiming';
import { calculatePercentages } from './percentages';

export interface TimesheetDay extends Interval {
  /** Tracked milliseconds of the selected activities. One with no time is absent. */
  durations: Map<CatalogActivity, number>;
}

export interface BreakdownRow {
  activity: CatalogActivity;
  durationMs: number;
  percentage: number;
}

export interface TimesheetSummary {
  range: Interval;
  days: TimesheetDay[];
  totalMs: number;
  /** Longest first. */
  breakdown: BreakdownRow[];
}

export type TimesheetSourceEntry = EntryTiming & Pick<Entry, 'activityId' | 'note'>;

export interface TimesheetEntry {
  activityName: string;
  note: string;
  start: number;
  /** Null while the entry is running. */
  end: number | null;
  durationMs: number;
}

export interface Timesheet extends TimesheetSummary {
  senderName: string;
  weekStartsOn: number;
  entries: TimesheetEntry[];
}

export interface TimesheetScope {
  range: Interval;
  catalog: Catalog;
  activityIds: Set<string>;
}

/** `totals` maps activity ids to milliseconds. Unknown ids count as "Deleted activity". */
export function buildTimesheetDay(
  day: Interval,
  totals: Record<string, number>,
  { catalog, activityIds }: TimesheetScope,
): TimesheetDay {
  const durations = new Map<CatalogActivity, number>();
  for (const [activityId, durationMs] of Object.entries(totals)) {
    const activity = getActivity(catalog, activityId);
    if (activityIds.has(activity.id)) {
      durations.set(activity, (durations.get(activity) ?? 0) + durationMs);
    }
  }
  return { ...day, durations };
}

export function buildBreakdown(days: readonly TimesheetDay[]): BreakdownRow[] {
  const totalsByActivity = new Map<CatalogActivity, number>();
  for (const day of days) {
    day.durations.forEach((durationMs, activity) =>
      totalsByActivity.set(activity, (totalsByActivity.get(activity) ?? 0) + durationMs),
    );
  }
  const rows = [...totalsByActivity]
    .map(([activity, durationMs]) => ({ activity, durationMs }))
    .sort((a, b) => b.durationMs - a.durationMs);
  const percentages = calculatePercentages(rows.map(row => row.durationMs));
  return rows.map((row, index) => ({ ...row, percentage: percentages[index] ?? 0 }));
}

/** Groups the days by week, and omits the weeks with no time. */
export function listTrackedWeeks({ days, weekStartsOn }: Timesheet): TimesheetDay[][] {
  const weeks = groupBy(days, day => getPeriodBounds('week', day.start, { weekStartsOn }).start);
  return [...weeks.values()].filter(week => week.some(day => day.durations.size > 0));
}

/** Clips the entries to the range, so that their durations add up to the timesheet's total. */
export function buildTimesheetEntries(
  entries: readonly TimesheetSourceEntry[],
  { range, catalog }: TimesheetScope,
  now: number,
): TimesheetEntry[] {
  return entries
    .map(entry => ({
      activityName: getActivity(catalog, entry.activityId).path,
      note: entry.note,
      start: Math.max(entry.start, range.start),
      end: (entry.end ?? now) > range.end ? range.end : entry.end,
      durationMs: getDurationWithin(entry, range, now),
    }))
    .filter(entry => entry.durationMs > 0)
    .sort((a, b) => a.start - b.start);
}
