import * as v from 'valibot';
import type { ColumnMapping, ColumnRole } from '../../types/csv';
import { normalizeName } from '../text';
import { hasText } from './cells';

/**
 * The names that Daystripe, Toggl Track, Clockify, Simple Time Tracker, ATracker and aTimeLogger
 * give each column. If a header has several names of one role, the first listed wins.
 */
// prettier-ignore
const COLUMN_NAMES: Record<ColumnRole, string[]> = {
  activity: ['activity', 'activity name', 'activity type', 'project', 'project name', 'task name', 'task', 'type', 'category'],
  startDate: ['start date', 'from date', 'date'],
  start: ['start', 'start time', 'time started', 'from', 'from time', 'start date time', 'started', 'started at', 'begin'],
  endDate: ['end date', 'stop date', 'to date'],
  end: ['end', 'end time', 'stop time', 'time ended', 'to', 'to time', 'end date time', 'ended', 'ended at', 'stop', 'finish'],
  minutes: ['duration_minutes'],
  note: ['note', 'notes', 'comment', 'comments', 'description'],
};

/** Returns a key that ignores letter case, spaces and punctuation. */
export function toColumnKey(name: string): string {
  return normalizeName(name).replace(/[\s_\-.:/()"]/g, '');
}

const COLUMN_ROLES = Object.keys(COLUMN_NAMES) as ColumnRole[];
const COLUMN_KEYS = COLUMN_ROLES.map(role => ({ role, keys: COLUMN_NAMES[role].map(toColumnKey) }));

export function matchColumns(header: readonly string[]): ColumnMapping {
  const headerKeys = header.map(toColumnKey);
  const columns: ColumnMapping = {};
  for (const { role, keys } of COLUMN_KEYS) {
    columns[role] = keys.map(key => headerKeys.indexOf(key)).find(index => index >= 0);
  }
  // Simple Time Tracker has "duration minutes" beside "duration". Neither describes a pause.
  if (headerKeys.includes('duration')) {
    columns.minutes = undefined;
  }
  // Without time columns, "Start date" and "End date" hold the times too.
  if (columns.start === undefined && columns.end === undefined && columns.endDate !== undefined) {
    const { startDate, endDate, ...otherColumns } = columns;
    return { ...otherColumns, start: startDate, end: endDate };
  }
  return columns;
}

export function hasTimeColumns({ start, end }: ColumnMapping): boolean {
  return start !== undefined && end !== undefined && start !== end;
}

export const columnsFormSchema = v.object({
  columns: v.pipe(
    v.record(v.picklist(COLUMN_ROLES), v.optional(v.number())),
    v.check(hasTimeColumns, 'Choose one column for Start and another for End.'),
  ),
});

export function listUnmappedColumns(header: readonly string[], columns: ColumnMapping): string[] {
  const mappedIndexes = Object.values(columns);
  return header.filter((name, index) => hasText(name) && !mappedIndexes.includes(index));
}
