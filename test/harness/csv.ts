import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describeEntries, importFile } from '../../dev/importFile';
import { buildCsvFile } from '../../src/services/csv/exportCsv';
import { createPickedFile } from '../standIns/files';
import { openTestServices } from './services';

export const CSV_HEADER = 'activity,start,end,duration_minutes,note';

export function readCsvFixture(fileName) {
  return readFileSync(join(__dirname, '../fixtures/csv', fileName), 'utf8');
}

export function buildCsv(...rows) {
  return [CSV_HEADER, ...rows].join('\n');
}

/** Builds a file of `rowCount` consecutive one-minute entries. */
export function buildLargeCsv(rowCount, noteField = '') {
  const formatMinute = index => new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString();
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Reading,${formatMinute(index)},${formatMinute(index + 1)},1,${noteField}`,
  );
  return buildCsv(rows.join('\n'));
}

/** Imports `content`. The result includes all live entries afterwards. */
export async function importText(services, content) {
  const outcome = await importFile(services, createPickedFile('history.csv', content));
  return { ...outcome, entries: await describeEntries(services) };
}

export async function importIntoEmptyDatabase(content) {
  return importText(await openTestServices(), content);
}

export async function exportText(services, filter = {}) {
  const { chunks } = await buildCsvFile(services, { range: null, activityIds: [], ...filter });
  return chunks.join('');
}
