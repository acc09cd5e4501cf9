import {
  hasLaterEdits,
  hasNewlyInvoicedEntries,
  hasOrphanedEntries,
  listChangedTables,
  revertRecords,
} from '../db/journal';
import { getRootMessage, UserError } from '../rules/errors';
import type { Services } from './context';

const OUTDATED_MESSAGE = 'That can’t be undone any more, because things have changed since.';

/** Reverts a write as a new write, so the result syncs. Refuses to overwrite later changes. */
export function undoChange({ database }: Services, changeId: number) {
  return database.write(async session => {
    const tables = await listChangedTables(session, changeId);
    if (tables.length === 0 || (await hasNewlyInvoicedEntries(session, changeId))) {
      throw new UserError(OUTDATED_MESSAGE);
    }
    for (const table of tables) {
      if (await hasLaterEdits(session, table, changeId)) {
        throw new UserError(OUTDATED_MESSAGE);
      }
      await revertRecords(session, table, changeId).catch(error => {
        const isConflict = getRootMessage(error).includes('UNIQUE constraint failed');
        throw isConflict ? new UserError(OUTDATED_MESSAGE) : error;
      });
    }
    if (await hasOrphanedEntries(session, changeId)) {
      throw new UserError(OUTDATED_MESSAGE);
    }
  });
}
