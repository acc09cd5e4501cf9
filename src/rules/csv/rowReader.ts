import Papa from 'papaparse';
import { MAX_CSV_ROW_LENGTH } from '../../constants/files';
import type { CsvDialect, CsvRow } from '../../types/csv';
import { UserError } from '../errors';
import { formatCount } from '../text';
import { normalizeLineEnds } from './cells';

const BATCH_LENGTH = 64 * 1024;
/** Each malformed row causes a reparse of its batch, so the batch after one is this short. */
const MIN_BATCH_LENGTH = 256;

export interface RowBatch {
  rows: CsvRow[];
  /** The share of the text that has been read, from 0 to 1. */
  fraction: number;
}

/** Counts the lines that a row spans. */
export function countLines(cells: readonly string[]): number {
  let lineCount = 1;
  for (const cell of cells) {
    for (let index = cell.indexOf('\n'); index >= 0; index = cell.indexOf('\n', index + 1)) {
      lineCount++;
    }
  }
  return lineCount;
}

/** Returns the offset after the next `lineCount` line ends, or the length of `text`. */
function skipLines(text: string, offset: number, lineCount: number): number {
  const lineEnd = /\r\n?|\n/g;
  lineEnd.lastIndex = offset;
  for (let index = 0; index < lineCount; index++) {
    if (!lineEnd.test(text)) {
      return text.length;
    }
  }
  return lineEnd.lastIndex;
}

/** Parses whole lines, up to the first row that has a quoting error. */
function parseLines(lines: string, { delimiter, isPadded }: CsvDialect) {
  let input = normalizeLineEnds(lines);
  if (isPadded) {
    // Papa Parse recognizes a quoted field only directly after the delimiter. The second group
    // steps over a quoted field, so that the spaces inside it are kept.
    input = input.replace(new RegExp(`(^|[\n${delimiter}]) *((?:"[^"]*"?)*)`, 'g'), '$1$2');
  }
  const { data, errors } = Papa.parse<string[]>(input, { delimiter, newline: '\n' });
  const [error] = errors;
  const rowCount = input.endsWith('\n') ? data.length - 1 : data.length;
  return { records: data.slice(0, error?.row ?? rowCount), errorCode: error?.code };
}

function assertRowLength(length: number, line: number) {
  if (length > MAX_CSV_ROW_LENGTH) {
    throw new UserError(
      `Line ${line} is longer than ${formatCount(MAX_CSV_ROW_LENGTH, 'character')}, so this isn’t a CSV file of time entries.`,
    );
  }
}

/**
 * Reads `text` in batches, with any mix of line ends. A row with unbalanced quotation marks would
 * absorb the rows after it, so it is reported and reading resumes on the next line.
 */
export function* readRowBatches(text: string, dialect: CsvDialect): Generator<RowBatch> {
  let offset = 0;
  let line = 1;
  let windowLength = BATCH_LENGTH;
  let rows: CsvRow[] = [];
  let batchEnd = BATCH_LENGTH / 2;

  while (offset < text.length) {
    const windowEnd = skipLines(text, offset + windowLength, 1);
    const { records, errorCode } = parseLines(text.slice(offset, windowEnd), dialect);
    const firstLine = line;
    for (const cells of records) {
      if (windowEnd - offset > MAX_CSV_ROW_LENGTH) {
        assertRowLength(cells.join().length, line);
      }
      rows.push({ line, cells });
      line += countLines(cells);
    }

    const mayCloseLater =
      errorCode === 'MissingQuotes' && windowEnd < text.length && windowLength < MAX_CSV_ROW_LENGTH;
    if (errorCode === undefined) {
      offset = windowEnd;
      windowLength = Math.min(2 * windowLength, BATCH_LENGTH);
    } else if (records.length > 0) {
      offset = skipLines(text, offset, line - firstLine);
    } else if (mayCloseLater) {
      windowLength *= 2;
    } else {
      rows.push({ line: line++, cells: null });
      offset = skipLines(text, offset, 1);
      windowLength = MIN_BATCH_LENGTH;
    }

    if (offset >= Math.min(batchEnd, text.length)) {
      yield { rows, fraction: offset / text.length };
      rows = [];
      batchEnd = offset + BATCH_LENGTH / 2;
    }
  }
}
