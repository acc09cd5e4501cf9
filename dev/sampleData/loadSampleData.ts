import { upsertRecords } from '../../src/db/repositories/records';
import { getPeriodBounds, splitIntoPeriods } from '../../src/rules/calendar';
import { splitIntoChunks } from '../../src/rules/collections';
import type { Services } from '../../src/services/context';
import { insertSampleCatalog } from './catalog';
import { generateSampleDay } from './entries';
import { insertSampleGoals } from './goals';
import { insertSampleInvoices } from './invoices';
import { insertSampleAutomation } from './automation';

const DAYS_PER_BATCH = 200;

/** Adds `dayCount` days of history up to now. Ids are fixed, so loading twice adds nothing. */
export function loadSampleData({ database }: Services, dayCount: number) {
  return database.write(async (session, now) => {
    const { start } = getPeriodBounds('day', now, { offset: -dayCount });
    const days = splitIntoPeriods({ start, end: getPeriodBounds('day', now).end }, 'day');
    await insertSampleCatalog(session, start, now);
    for (const batch of splitIntoChunks(days, DAYS_PER_BATCH)) {
      await upsertRecords(
        session,
        'entry',
        batch.flatMap(generateSampleDay).filter(entry => entry.end <= now),
      );
    }
    await insertSampleGoals(session, now);
    await insertSampleInvoices(session, now);
    await insertSampleAutomation(session, now);
  });
}
