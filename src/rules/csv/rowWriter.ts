import { DAY_MS, MINUTE_MS } from '../../constants/time';
import type { ExportColumns } from '../../types/csv';
import type { Catalog } from '../catalog';
import { memoize } from '../memoize';
import { toIsoString } from '../records/fields';
import { encodeActivityPath } from './activityPaths';
import { encodeTextCell } from './cells';

export const HEADER_LINE = 'activity,start,end,duration_minutes,note\r\n';

const MINUTES_PER_DAY = 24 * 60;

function formatClock(minutes: number): string {
  return toIsoString(minutes * MINUTE_MS).slice(11, 16);
}

/**
 * Returns a function that formats entries as lines, ordered by start. The parts of a line are cached
 * with their delimiters, since `Date` and concatenation are slow per row.
 */
export function createRowFormatter(catalog: Catalog) {
  const formatActivity = memoize(
    (id: string) => `${encodeTextCell(encodeActivityPath(catalog, id))},`,
  );
  const formatDay = memoize((dayIndex: number) => toIsoString(dayIndex * DAY_MS).slice(0, 10));
  const formatMinuteOfDay = memoize((minutes: number) => `T${formatClock(minutes)}:`);
  const listSecondsWithOffset = memoize((utcOffset: number) => {
    const offset = (utcOffset < 0 ? '-' : '+') + formatClock(Math.abs(utcOffset));
    return Array.from(
      { length: 60 },
      (_, second) => `${String(second).padStart(2, '0')}${offset},`,
    );
  });
  const formatMinutes = memoize((seconds: number) => `${(seconds / 60).toFixed(2)},`);

  function formatTimestamp(epochSeconds: number, utcOffset: number): string {
    const epochMinutes = Math.floor(epochSeconds / 60);
    const wallMinutes = epochMinutes + utcOffset;
    const dayIndex = Math.floor(wallMinutes / MINUTES_PER_DAY);
    return (
      formatDay(dayIndex) +
      formatMinuteOfDay(wallMinutes - dayIndex * MINUTES_PER_DAY) +
      listSecondsWithOffset(utcOffset)[epochSeconds - epochMinutes * 60]
    );
  }

  function formatRow(columns: ExportColumns, index: number): string {
    const startSeconds = columns.startSeconds[index]!;
    const spanSeconds = columns.spanSeconds[index]!;
    return (
      formatActivity(columns.activityIds[index]!) +
      formatTimestamp(startSeconds, columns.startUtcOffsets[index]!) +
      formatTimestamp(startSeconds + spanSeconds, columns.endUtcOffsets[index]!) +
      formatMinutes(spanSeconds - columns.pausedSeconds[index]!) +
      `${encodeTextCell(columns.notes[index]!)}\r\n`
    );
  }

  return function formatRows(columns: ExportColumns): string {
    const { startSeconds } = columns;
    return startSeconds
      .map((_, index) => index)
      .sort((a, b) => startSeconds[a]! - startSeconds[b]!)
      .map(index => formatRow(columns, index))
      .join('');
  };
}
