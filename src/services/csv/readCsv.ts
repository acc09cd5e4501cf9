import { MAX_CSV_BYTES, MEGABYTE } from '../../constants/files';
import { splitIntoChunks } from '../../rules/collections';
import { normalizeLineEnds } from '../../rules/csv/cells';
import { inferDateOrder } from '../../rules/csv/dateOrder';
import { createEntryResolver } from '../../rules/csv/entryResolver';
import { detectLayout } from '../../rules/csv/layout';
import { countLines, readRowBatches } from '../../rules/csv/rowReader';
import { createRowScanner } from '../../rules/csv/rowScanner';
import { UserError } from '../../rules/errors';
import type { CsvDocument, CsvEntry, DateOrderQuestion, SkippedRow } from '../../types/csv';
import type { PickedFile } from '../../types/files';
import { yieldToEventLoop } from '../eventLoop';
import type { ReportProgress } from './progress';

const ENCODING_ADVICE = 'In your spreadsheet, save it as “CSV UTF-8” and try again.';
const RESOLVE_BATCH_SIZE = 4000;
/** The first pass's share of the parsing time. */
const SCAN_SHARE = 0.8;

export interface ParsedCsv {
  entries: CsvEntry[];
  /** Ordered by line. */
  skipped: SkippedRow[];
}

/** Reads `file` and finds its header. Throws a UserError if it cannot be imported. */
export async function openCsvDocument(file: PickedFile): Promise<CsvDocument> {
  if (file.size > MAX_CSV_BYTES) {
    throw new UserError(
      `This file is larger than ${MAX_CSV_BYTES / MEGABYTE} MB. Export a few years at a time and import each file.`,
    );
  }
  const text = await file.readText();
  if (text === null) {
    throw new UserError(`This file isn’t CSV text in the UTF-8 encoding. ${ENCODING_ADVICE}`);
  }
  // UTF-16 without a byte order mark can be valid UTF-8, with a NUL after each letter.
  const nulIndex = text.indexOf('\0');
  if (nulIndex >= 0) {
    const line = countLines([normalizeLineEnds(text.slice(0, nulIndex))]);
    throw new UserError(
      `Line ${line} has a null character, which isn’t CSV text. ${ENCODING_ADVICE}`,
    );
  }
  if (!/\S/.test(text)) {
    throw new UserError('This file is empty. Export it again and choose the new file.');
  }
  return { ...detectLayout(text), name: file.name, text };
}

/** Parses all rows, yielding between batches. Resolves to a question if the dates are ambiguous. */
export async function parseCsvDocument(
  document: CsvDocument,
  now: number,
  reportProgress: ReportProgress,
): Promise<ParsedCsv | { question: DateOrderQuestion }> {
  const scanner = createRowScanner(document);
  for (const { rows, fraction } of readRowBatches(document.text, document)) {
    rows.forEach(scanner.scanRow);
    await yieldToEventLoop();
    reportProgress(SCAN_SHARE * fraction);
  }
  if (scanner.rows.length === 0 && scanner.skipped.length === 0) {
    throw new UserError('This file has a header but no rows. Check the dates that you exported.');
  }

  const dateOrder = document.dateOrder ?? inferDateOrder(scanner.datesByText.values());
  if (typeof dateOrder !== 'string') {
    return { question: dateOrder };
  }

  const resolver = createEntryResolver(dateOrder, now);
  const batches = splitIntoChunks(scanner.rows, RESOLVE_BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    batch.forEach(resolver.resolveRow);
    await yieldToEventLoop();
    reportProgress(SCAN_SHARE + ((1 - SCAN_SHARE) * (index + 1)) / batches.length);
  }
  return {
    entries: resolver.finishEntries(),
    skipped: scanner.skipped.concat(resolver.skipped).sort((a, b) => a.line - b.line),
  };
}
