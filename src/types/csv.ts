import type { Interval } from './time';

export interface CsvDialect {
  delimiter: string;
  /** True if a space follows each delimiter. It is then not part of the cell. */
  isPadded: boolean;
}

export interface CsvRow {
  /** The 1-based line of the file on which the row starts. */
  line: number;
  /** Null if the row has unbalanced quotation marks. */
  cells: string[] | null;
}

/** `start` and `end` hold a date and time, or a time of day if there is a date column. */
export type ColumnRole =
  'activity' | 'startDate' | 'start' | 'endDate' | 'end' | 'minutes' | 'note';

/** The column index of each role that the file has. */
export type ColumnMapping = Partial<Record<ColumnRole, number>>;

export interface CsvLayout extends CsvDialect {
  /** One name per column. A name is empty if the file has none. */
  header: string[];
  /** The cells of the first data row. */
  sampleCells: string[];
  firstDataLine: number;
  columns: ColumnMapping;
  /** False until the header is recognized or the user has picked the columns. */
  isMapped: boolean;
}

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface CsvDocument extends CsvLayout {
  name: string;
  text: string;
  /** The user's answer to a `DateOrderQuestion`. */
  dateOrder?: DateOrder;
}

export interface DateOrderQuestion {
  line: number;
  dateText: string;
  /** `date` is the start of the local day that `dateText` means in that order, if it is valid. */
  options: { order: DateOrder; date: number | null }[];
}

export interface CsvEntry extends Interval {
  /** The activity cell: a name or an encoded path. */
  activity: string;
  pausedMs: number;
  note: string;
  startUtcOffset: number;
  endUtcOffset: number;
}

export interface SkippedRow {
  line: number;
  reason: string;
}

export interface ExportFilter {
  /** Selects whole entries by their start. Null means all history. */
  range: Interval | null;
  /** Subcategories are included. An empty list means all activities. */
  activityIds: string[];
}

/** Entries as parallel arrays, which SQLite and `JSON.parse` build faster than one value per row. */
export interface ExportColumns {
  activityIds: string[];
  startSeconds: number[];
  spanSeconds: number[];
  pausedSeconds: number[];
  startUtcOffsets: number[];
  endUtcOffsets: number[];
  notes: string[];
}
