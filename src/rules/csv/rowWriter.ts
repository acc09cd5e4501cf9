import { DAY_MS, MINUTE_MS } from '../../constants/time';
import type { ExportRow } from '../../types/csv';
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

/** Returns a function that formats one line. Its parts are cached, since `Date` is slow per row. */
export function createRowFormatter(catalog: Catalog) {
  const formatActivity = memoize((id: string) => encodeTextCell(encodeActivityPath(catalog, id)));
  const formatDay = memoize((dayIndex: number) => toIsoString(dayIndex * DAY_MS).slice(0, 10));
  const formatMinuteOfDay = memoize((minutes: number) => `T${formatClock(minutes)}:`);
  const listSecondsWithOffset = memoize((utcOffset: number) => {
    const offset = (utcOffset < 0 ? '-' : '+') + formatClock(Math.abs(utcOffset));
    return Array.from({ length: 60 }, (_, second) => String(second).padStart(2, '0') + offset);
  });
  const formatMinutes = memoize((seconds: number) => (seconds / 60).toFixed(2));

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

  return function formatRow(row: ExportRow): string {
    const [startSeconds, spanSeconds, pausedSeconds, startOffset, endOffset, activityId, note] =
      row;
    const start = formatTimestamp(startSeconds, startOffset);
    const end = formatTimestamp(startSeconds + spanSeconds, endOffset);
    const minutes = formatMinutes(spanSeconds - pausedSeconds);
    return `${formatActivity(activityId)},${start},${end},${minutes},${encodeTextCell(note)}\r\n`;
  };
}
