import { MAX_TIMESHEET_DAYS, MAX_TIMESHEET_ENTRIES } from '../constants/invoices';
import { getCatalog } from '../db/repositories/catalog';
import { getSetting } from '../db/repositories/settings';
import { listTimesheetEntries } from '../db/repositories/timesheet';
import { sumTrackedTime } from '../db/repositories/totals';
import type { Session } from '../db/session';
import { resolveActivitySelection } from '../rules/activitySelection';
import { countDaysBetween, splitIntoPeriods } from '../rules/calendar';
import { getActivity } from '../rules/catalog';
import { sumValues } from '../rules/collections';
import { buildTimesheetDocument } from '../rules/documents/timesheetDocument';
import { UserError } from '../rules/errors';
import { PAPER_FORMAT, SENDER_PROFILE } from '../rules/invoices/settings';
import { WEEK_STARTS_ON } from '../rules/settings';
import { formatCount } from '../rules/text';
import {
  buildBreakdown,
  buildTimesheetDay,
  buildTimesheetEntries,
  type TimesheetSummary,
} from '../rules/timesheet';
import type { PrintableDocument } from '../types/pdf';
import type { Interval } from '../types/time';
import type { Services } from './context';
import { requirePro } from './entitlement';

export interface TimesheetSelection {
  /** Whole days. */
  range: Interval;
  /** An empty list means all activities. */
  activityIds: string[];
}

async function summarizeSelection(session: Session, now: number, selection: TimesheetSelection) {
  const { range } = selection;
  if (countDaysBetween(range.start, range.end) > MAX_TIMESHEET_DAYS) {
    throw new UserError('A timesheet covers at most two years. Choose a shorter period.');
  }
  const catalog = await getCatalog(session);
  const activityIds = resolveActivitySelection(catalog, selection.activityIds);
  const scope = { range, catalog, activityIds };
  const dayRanges = splitIntoPeriods(range, 'day');
  const totalsByDay = await sumTrackedTime(session, dayRanges, now);
  const days = dayRanges.map((day, index) =>
    buildTimesheetDay(day, totalsByDay[index] ?? {}, scope),
  );
  const breakdown = buildBreakdown(days);
  const totalMs = sumValues(breakdown.map(row => row.durationMs));
  // These include the unknown ids that count as "Deleted activity".
  const trackedActivityIds = [...new Set(totalsByDay.flatMap(Object.keys))].filter(id =>
    activityIds.has(getActivity(catalog, id).id),
  );
  return { scope, trackedActivityIds, summary: { range, days, breakdown, totalMs } };
}

export function loadTimesheetSummary(
  { database }: Services,
  selection: TimesheetSelection,
): Promise<TimesheetSummary> {
  return database.read(
    async (session, now) => (await summarizeSelection(session, now, selection)).summary,
  );
}

export function createTimesheetDocument(
  { database }: Services,
  selection: TimesheetSelection,
): Promise<PrintableDocument> {
  return database.read(async (session, now) => {
    await requirePro(session, now, 'pdfExport');
    const { scope, trackedActivityIds, summary } = await summarizeSelection(
      session,
      now,
      selection,
    );
    const entries = await listTimesheetEntries(
      session,
      selection.range,
      trackedActivityIds,
      MAX_TIMESHEET_ENTRIES + 1,
    );
    if (entries.length > MAX_TIMESHEET_ENTRIES) {
      throw new UserError(
        `A timesheet holds at most ${formatCount(MAX_TIMESHEET_ENTRIES, 'entry', 'entries')}. Choose a shorter period or fewer activities.`,
      );
    }
    const timesheet = {
      ...summary,
      entries: buildTimesheetEntries(entries, scope, now),
      senderName: (await getSetting(session, SENDER_PROFILE)).senderName,
      weekStartsOn: await getSetting(session, WEEK_STARTS_ON),
    };
    return buildTimesheetDocument(timesheet, await getSetting(session, PAPER_FORMAT));
  });
}
