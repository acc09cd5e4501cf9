import { MAX_CSV_ROW_LENGTH } from '../../constants/files';
import type { CsvLayout } from '../../types/csv';
import { UserError } from '../errors';
import { hasText } from './cells';
import { hasTimeColumns, listUnmappedColumns, matchColumns } from './columns';
import { readRowBatches } from './rowReader';
import { isTimeText } from './timestamps';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_DECLARATION = /^"?sep=([,;\t|])/i;
/** The header must be among this many non-empty rows. */
const MAX_SAMPLE_ROWS = 50;
/** The start of a JSON, XML, HTML, RTF or PDF file. */
const OTHER_FORMAT_PATTERN = /^\s*(?:[{[<]|%PDF)/;

interface SampleRow {
  line: number;
  cells: string[];
}

interface Sample {
  delimiter: string;
  rows: SampleRow[];
}

function readSample(text: string, delimiter: string): Sample {
  const rows: SampleRow[] = [];
  const dialect = { delimiter, isPadded: false };
  for (const batch of readRowBatches(text.slice(0, MAX_CSV_ROW_LENGTH), dialect)) {
    for (const { line, cells } of batch.rows) {
      if (cells?.some(hasText)) {
        rows.push({ line, cells });
      }
      if (rows.length === MAX_SAMPLE_ROWS) {
        return { delimiter, rows };
      }
    }
  }
  return { delimiter, rows };
}

function isDataRow({ cells }: SampleRow): boolean {
  return cells.filter(isTimeText).length >= 2;
}

function buildLayout({ delimiter, rows }: Sample, { line, cells }: SampleRow): CsvLayout {
  const header = cells.map(name => name.trim());
  const columns = matchColumns(header);
  const dataRows = rows.filter(row => row.line > line);
  // An unknown column may hold the activity, so a header without one is confirmed by the user.
  const isActivitySettled =
    columns.activity !== undefined || listUnmappedColumns(header, columns).length === 0;
  return {
    delimiter,
    isPadded: cells.slice(1).some(name => name.startsWith(' ')),
    header,
    sampleCells: (dataRows.find(isDataRow) ?? dataRows[0])?.cells ?? [],
    firstDataLine: line + 1,
    columns,
    isMapped: hasTimeColumns(columns) && isActivitySettled,
  };
}

/** A title such as "From, 1 May, To, 31 May" also matches, so the last match above the data wins. */
function findKnownHeader({ rows }: Sample): SampleRow | undefined {
  let header: SampleRow | undefined;
  for (const row of rows) {
    if (hasTimeColumns(matchColumns(row.cells))) {
      header = row;
    } else if (header && isDataRow(row)) {
      break;
    }
  }
  return header;
}

/** Returns the first row above the data that is as wide as it, or else an unnamed header. */
function findUnknownHeader({ rows }: Sample): SampleRow | undefined {
  const dataIndex = rows.findIndex(isDataRow);
  const dataRow = rows[dataIndex];
  if (!dataRow) {
    return undefined;
  }
  const filledCount = dataRow.cells.filter(hasText).length;
  const header = rows
    .slice(0, dataIndex)
    .find(({ cells }) => cells.filter(hasText).length >= filledCount);
  return header ?? { line: dataRow.line - 1, cells: dataRow.cells.map(() => '') };
}

/** Finds the delimiter and the header. Throws a UserError if `text` holds no time entries. */
export function detectLayout(text: string): CsvLayout {
  const declaredDelimiter = DELIMITER_DECLARATION.exec(text)?.[1];
  const samples = (declaredDelimiter ? [declaredDelimiter] : DELIMITERS).map(delimiter =>
    readSample(text, delimiter),
  );
  for (const sample of samples) {
    const header = findKnownHeader(sample);
    if (header) {
      return buildLayout(sample, header);
    }
  }

  const hasColumns = samples.some(({ rows }) => rows.some(({ cells }) => cells.length > 1));
  if (!hasColumns || OTHER_FORMAT_PATTERN.test(text)) {
    throw new UserError('This isn’t a CSV file. Export your entries as CSV and choose that file.');
  }
  for (const sample of samples) {
    const header = findUnknownHeader(sample);
    if (header) {
      return buildLayout(sample, header);
    }
  }
  throw new UserError(
    'This file has no start and end times. Export a detailed report that has both for every entry.',
  );
}
