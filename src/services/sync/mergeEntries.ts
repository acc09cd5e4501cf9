// What entries need beyond "the latest wins": kept conflicts and a single running timer.
import { findRunningEntry } from '../../db/repositories/entries';
import { upsertRecords, type NewRecord } from '../../db/repositories/records';
import { markRecordsUnsent } from '../../db/repositories/syncRecords';
import type { Session } from '../../db/session';
import { splitUnknownFields } from '../../rules/records/serialization';
import { listEntryDifferences } from '../../rules/sync/entryDifferences';
import { listRemoteWinners, type Merge } from '../../rules/sync/merge';
import { isRunning, stopSupersededEntries } from '../../rules/sync/runningEntries';
import type { Entry } from '../../types/records';
import { createId } from '../ids';

/** Stores `entries`. If several timers would then run, only the latest keeps running. */
async function storeEntries(session: Session, entries: Entry[]) {
  const entriesById = new Map(entries.map(entry => [entry.id, entry]));
  if (entries.some(isRunning)) {
    const localRunning = await findRunningEntry(session);
    if (localRunning && !entriesById.has(localRunning.id)) {
      entriesById.set(localRunning.id, localRunning);
    }
  }
  const stoppedEntries = stopSupersededEntries([...entriesById.values()].filter(isRunning));
  stoppedEntries.forEach(entry => entriesById.set(entry.id, entry));

  // The unique index on the running entry is checked per row, so that entry is written last.
  const orderedEntries = [...entriesById.values()].sort(
    (first, second) => Number(isRunning(first)) - Number(isRunning(second)),
  );
  await upsertRecords(session, 'entry', orderedEntries);
  await markRecordsUnsent(
    session,
    'entry',
    stoppedEntries.map(entry => entry.id),
  );
}

function buildConflicts(merges: Merge<'entry'>[], now: number): NewRecord<'conflict'>[] {
  return merges.flatMap(({ winner, concurrentLoser }) => {
    if (!concurrentLoser || listEntryDifferences(winner, concurrentLoser).length === 0) {
      return [];
    }
    const losingVersion = splitUnknownFields<'entry'>(concurrentLoser).fields;
    return { id: createId(), losingVersion, createdAt: now, updatedAt: now };
  });
}

export async function storeEntryMerges(session: Session, now: number, merges: Merge<'entry'>[]) {
  await storeEntries(session, listRemoteWinners(merges));
  const conflicts = buildConflicts(merges, now);
  if (conflicts.length > 0) {
    await upsertRecords(session, 'conflict', conflicts);
  }
}
