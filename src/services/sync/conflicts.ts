import { DAY_MS } from '../../constants/time';
import { getCatalog } from '../../db/repositories/catalog';
import { listConflicts, softDeleteConflict } from '../../db/repositories/conflicts';
import { findRunningEntry, updateEntry } from '../../db/repositories/entries';
import { findLiveRecord } from '../../db/repositories/records';
import { listRecordsByIds } from '../../db/repositories/syncRecords';
import { getActivity, type CatalogActivity } from '../../rules/catalog';
import { UserError } from '../../rules/errors';
import { listEntryDifferences, type EntryDifference } from '../../rules/sync/entryDifferences';
import { isRunning } from '../../rules/sync/runningEntries';
import type { Entry } from '../../types/records';
import type { Services } from '../context';

export const CONFLICT_RETENTION_DAYS = 30;

export interface EntryVersion {
  /** May be a deleted entry, if one phone deleted what the other edited. */
  entry: Entry;
  activity: CatalogActivity;
}

export interface EntryConflict {
  id: string;
  createdAt: number;
  current: EntryVersion;
  other: EntryVersion;
  differences: EntryDifference[];
}

/** Lists the unexpired conflicts whose losing version still differs from the entry, newest first. */
export function listEntryConflicts({ database }: Services): Promise<EntryConflict[]> {
  return database.read(async (session, now) => {
    const conflicts = await listConflicts(session, now - CONFLICT_RETENTION_DAYS * DAY_MS);
    const entryIds = conflicts.map(conflict => conflict.losingVersion.id);
    const entries = await listRecordsByIds(session, 'entry', entryIds);
    const entriesById = new Map(entries.map(entry => [entry.id, entry]));
    const catalog = await getCatalog(session);
    const toVersion = (entry: Entry) => ({
      entry,
      activity: getActivity(catalog, entry.activityId),
    });

    return conflicts
      .flatMap(({ id, createdAt, losingVersion }) => {
        const entry = entriesById.get(losingVersion.id);
        // A conflict can arrive before its entry.
        if (!entry) {
          return [];
        }
        return {
          id,
          createdAt,
          current: toVersion(entry),
          other: toVersion(losingVersion),
          differences: listEntryDifferences(entry, losingVersion),
        };
      })
      .filter(conflict => conflict.differences.length > 0);
  });
}

/** Replaces the entry's content with the losing version. The entry stays on its current invoice. */
export function restoreConflictVersion({ database }: Services, conflictId: string) {
  return database.write(async (session, now) => {
    const conflict = await findLiveRecord(session, 'conflict', conflictId);
    if (!conflict) {
      throw new UserError('You have already chosen a version of this entry.');
    }
    const version = conflict.losingVersion;
    const running = await findRunningEntry(session);
    if (isRunning(version) && running && running.id !== version.id) {
      throw new UserError('That version is still running. Stop your current timer first.');
    }
    const [entry] = await listRecordsByIds(session, 'entry', [version.id]);
    if (isRunning(version) && entry?.invoiceId) {
      throw new UserError('This entry has been billed, so its timer can’t run again.');
    }
    // Drizzle leaves the columns of undefined fields unchanged.
    await updateEntry(session, version.id, {
      ...version,
      id: undefined,
      updatedAt: undefined,
      invoiceId: undefined,
      deletedAt: version.deleted ? now : null,
    });
    await softDeleteConflict(session, conflictId);
  });
}

/** Keeps the entry as it is, and stops offering the losing version. */
export function dismissConflict({ database }: Services, conflictId: string) {
  return database.write(session => softDeleteConflict(session, conflictId));
}
