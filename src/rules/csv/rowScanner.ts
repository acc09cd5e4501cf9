// The first pass over a file. It keeps each row's parts, because the date order and the rounding of
// `duration_minutes` are known only once all rows have been seen.
import type { CsvLayout, CsvRow, SkippedRow } from '../../types/csv';
import { formatExcerpt, getCell, hasText, unescapeFormula } from './cells';
import { hasTimeColumns, matchColumns, toColumnKey } from './columns';
import type { FileDate } from './dateOrder';
import { parseDate } from './dates';
import { splitTimestamp } from './timestamps';

export interface ScannedTimestamp {
  date: FileDate;
  timeMs: number;
  utcOffset: number | null;
}

export interface ScannedRow {
  line: number;
  activity: string;
  start: ScannedTimestamp;
  end: ScannedTimestamp;
  minutesText: string;
  note: string;
}

const TOTAL_LABEL =
  /^(?:grand|sub)?(?:totals?|totaal|totale|sum|summe|gesamt)(?:time|hours|duration)?$/;
/** Columns of the summary table that aTimeLogger appends. */
const SUMMARY_COLUMN = /^(?:percent|percentage|%)$/;
/** Toggl Track writes this for a missing project. */
const EMPTY_PLACEHOLDER = '-';

function describeUnreadableTime(field: 'start' | 'end', cell: string): string {
  return hasText(cell)
    ? `The ${field} “${formatExcerpt(cell)}” isn’t a date with a time.`
    : `It has no ${field} time.`;
}

export function createRowScanner(layout: CsvLayout) {
  const rows: ScannedRow[] = [];
  const skipped: SkippedRow[] = [];
  const datesByText = new Map<string, FileDate>();
  let { columns, header } = layout;
  let isInSummary = false;

  function scanTimestamp(cell: string, dateCell: string, line: number): ScannedTimestamp | null {
    const parts = splitTimestamp(cell);
    const dateText = parts?.dateText ?? dateCell;
    if (!parts || dateText === '') {
      return null;
    }
    let date = datesByText.get(dateText);
    if (!date) {
      // A spreadsheet can append 00:00 to the cells of a date column.
      const candidates = parseDate(splitTimestamp(dateText)?.dateText ?? dateText);
      date = { dateText, line, candidates };
      datesByText.set(dateText, date);
    }
    return { date, timeMs: parts.timeMs, utcOffset: parts.utcOffset };
  }

  /** Handles a row with neither time. Returns false if it is no header or total, and so is an error. */
  function consumeStructuralRow(cells: string[]): boolean {
    const keys = cells.filter(hasText).map(toColumnKey);
    const [firstKey] = keys;
    if (firstKey === undefined || keys.join() === header.filter(hasText).map(toColumnKey).join()) {
      return true;
    }
    // Concatenated exports each have a header.
    const nextColumns = matchColumns(cells);
    if (hasTimeColumns(nextColumns) && nextColumns.activity !== undefined) {
      columns = nextColumns;
      header = cells;
      return true;
    }
    const isTotal = TOTAL_LABEL.test(firstKey);
    isInSummary ||= (isTotal && keys.length === 1) || keys.some(key => SUMMARY_COLUMN.test(key));
    return isTotal || isInSummary;
  }

  function scanRow({ line, cells }: CsvRow) {
    if (line < layout.firstDataLine) {
      return;
    }
    if (!cells) {
      skipped.push({ line, reason: 'A quotation mark is missing or misplaced.' });
      return;
    }
    const startCell = getCell(cells, columns.start);
    const endCell = getCell(cells, columns.end);
    const start = scanTimestamp(startCell, getCell(cells, columns.startDate), line);
    const end = scanTimestamp(endCell, getCell(cells, columns.endDate ?? columns.startDate), line);
    if (!start && !end && consumeStructuralRow(cells)) {
      return;
    }

    isInSummary = false;
    if (cells.length > header.length && cells.slice(header.length).some(hasText)) {
      const reason =
        'It has more cells than the header. Text with a separator needs quotation marks.';
      skipped.push({ line, reason });
    } else if (!start) {
      skipped.push({ line, reason: describeUnreadableTime('start', startCell) });
    } else if (!end) {
      skipped.push({ line, reason: describeUnreadableTime('end', endCell) });
    } else {
      const activityCell = getCell(cells, columns.activity).trim();
      rows.push({
        line,
        activity: activityCell === EMPTY_PLACEHOLDER ? '' : unescapeFormula(activityCell),
        start,
        end,
        minutesText: getCell(cells, columns.minutes),
        note: unescapeFormula(getCell(cells, columns.note)),
      });
    }
  }

  return { scanRow, rows, skipped, datesByText };
}
