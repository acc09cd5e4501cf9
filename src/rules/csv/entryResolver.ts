// The second pass over a file: scanned rows become entries.
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { CsvEntry, DateOrder, SkippedRow } from '../../types/csv';
import { formatExcerpt } from './cells';
import { getPausedMs, getRoundingUnitMs, parseMinutes } from './minutes';
import type { ScannedRow, ScannedTimestamp } from './rowScanner';
import { createOffsetResolver } from './utcOffsets';

function describeInvalidDate(field: 'start' | 'end', { date }: ScannedTimestamp): string {
  return `The ${field} date “${formatExcerpt(date.dateText)}” isn’t a valid day, month and year.`;
}

export function createEntryResolver(dateOrder: DateOrder, now: number) {
  const entries: CsvEntry[] = [];
  const minutesByIndex: (number | null)[] = [];
  const skipped: SkippedRow[] = [];
  const resolveOffset = createOffsetResolver();
  // A spreadsheet saves 2.00 as 2, so the column's finest value gives the rounding of all.
  let roundingUnitMs = MINUTE_MS;

  /** Returns the reason if the row must be skipped. */
  function buildEntry(row: ScannedRow): CsvEntry | string {
    const startDate = row.start.date.candidates[dateOrder];
    const endDate = row.end.date.candidates[dateOrder];
    if (startDate === null) {
      return describeInvalidDate('start', row.start);
    }
    if (endDate === null) {
      return describeInvalidDate('end', row.end);
    }
    const startWallClock = startDate + row.start.timeMs;
    const startUtcOffset = row.start.utcOffset ?? resolveOffset(startWallClock, -Infinity);
    const start = startWallClock - startUtcOffset * MINUTE_MS;
    const endWallClock = endDate + row.end.timeMs;
    const endUtcOffset = row.end.utcOffset ?? resolveOffset(endWallClock, start);
    const end = endWallClock - endUtcOffset * MINUTE_MS;
    if (end <= start) {
      return 'The end isn’t after the start.';
    }
    if (end > now) {
      return 'It ends in the future.';
    }
    const { activity, note } = row;
    return { activity, note, start, end, startUtcOffset, endUtcOffset, pausedMs: 0 };
  }

  function resolveRow(row: ScannedRow) {
    const entry = buildEntry(row);
    if (typeof entry === 'string') {
      skipped.push({ line: row.line, reason: entry });
      return;
    }
    const minutes = parseMinutes(row.minutesText, entry.end - entry.start);
    if (minutes !== null && roundingUnitMs > SECOND_MS) {
      roundingUnitMs = Math.min(roundingUnitMs, getRoundingUnitMs(row.minutesText));
    }
    entries.push(entry);
    minutesByIndex.push(minutes);
  }

  /** Sets the pauses and returns the entries. Call it after the last row. */
  function finishEntries(): CsvEntry[] {
    entries.forEach((entry, index) => {
      const minutes = minutesByIndex[index] ?? null;
      if (minutes !== null) {
        entry.pausedMs = getPausedMs(entry.end - entry.start, minutes, roundingUnitMs);
      }
    });
    return entries;
  }

  return { resolveRow, finishEntries, skipped };
}
