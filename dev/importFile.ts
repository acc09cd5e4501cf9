import { sql } from 'drizzle-orm';
import { SECOND_MS } from '../src/constants/time';
import { getCatalog } from '../src/db/repositories/catalog';
import { selectRecords } from '../src/db/repositories/records';
import { getActivity } from '../src/rules/catalog';
import { getDuration } from '../src/rules/entryTiming';
import { UserError } from '../src/rules/errors';
import type { Services } from '../src/services/context';
import { commitImport, previewImport } from '../src/services/csv/importCsv';
import { openCsvDocument } from '../src/services/csv/readCsv';
import type { PickedFile } from '../src/types/files';

/** Runs the Import screen's steps without a user. Throws a UserError where the screen would ask. */
export async function importFile(services: Services, file: PickedFile) {
  const document = await openCsvDocument(file);
  if (!document.isMapped) {
    throw new UserError(
      `The header (${document.header.join(', ')}) does not name the activity, start and end columns. The app asks the user to pick them.`,
    );
  }
  const preview = await previewImport(services, document);
  if ('question' in preview) {
    const { line, dateText } = preview.question;
    throw new UserError(
      `Line ${line}: the file does not settle whether "${dateText}" is day first or month first. The app asks the user.`,
    );
  }
  const { result, changeId } = await commitImport(services, preview.entries);
  return { summary: result, skipped: preview.skipped, changeId };
}

function formatUtc(instant: number): string {
  return new Date(instant).toISOString().replace('.000', '');
}

/** Reads the live entries, ordered by start, in the form of test/fixtures/csv/expected.json. */
export function describeEntries({ database }: Services) {
  return database.read(async (session, now) => {
    const catalog = await getCatalog(session);
    const clauses = sql`WHERE deleted = 0 ORDER BY start_at, rowid`;
    return (await selectRecords(session, 'entry', clauses)).map(entry => ({
      activity: getActivity(catalog, entry.activityId).path,
      start: formatUtc(entry.start),
      end: formatUtc(entry.end ?? now),
      seconds: getDuration(entry, now) / SECOND_MS,
      note: entry.note,
    }));
  });
}
