import { listEntriesAround, updateEntry, updateEntryTiming } from '../../db/repositories/entries';
import { upsertRecords } from '../../db/repositories/records';
import type { Session } from '../../db/session';
import { getUtcOffset } from '../../rules/calendar';
import { UserError } from '../../rules/errors';
import {
  findNeighborPairs,
  planMerge,
  planSplit,
  type EntryPair,
  type MergePlan,
} from '../../rules/splitMerge';
import type { Services } from '../context';
import { requireEntry } from '../entries';
import { createId } from '../ids';

export interface MergeOption extends EntryPair {
  plan: MergePlan;
}

/** Splits an entry at `instant`. Both parts keep its note, rate and source. */
export function splitEntry({ database }: Services, entryId: string, instant: number) {
  return database.write(async (session, now) => {
    const entry = await requireEntry(session, entryId);
    const plan = planSplit(entry, instant, now);
    if ('error' in plan) {
      throw new UserError(plan.error);
    }
    await updateEntryTiming(session, entry, plan.first);
    await upsertRecords(session, 'entry', [
      {
        ...entry,
        ...plan.second,
        id: createId(),
        // An external id identifies one entry.
        externalId: null,
        startUtcOffset: getUtcOffset(plan.second.start),
        updatedAt: now,
      },
    ]);
  });
}

async function listMergeOptions(
  session: Session,
  now: number,
  entryId: string,
): Promise<MergeOption[]> {
  const entry = await requireEntry(session, entryId);
  const span = { start: entry.start, end: entry.end ?? now };
  const pairs = findNeighborPairs(entry, await listEntriesAround(session, span), now);
  return pairs.map(pair => ({ ...pair, plan: planMerge(pair) }));
}

export function loadMergeOptions({ database }: Services, entryId: string) {
  return database.read((session, now) => listMergeOptions(session, now, entryId));
}

/** Merges the entry `secondId` into `firstId`, which must be its previous neighbour. */
export function mergeEntries({ database }: Services, firstId: string, secondId: string) {
  return database.write(async (session, now) => {
    const options = await listMergeOptions(session, now, firstId);
    const option = options.find(({ first }) => first.id === firstId);
    if (option?.second.id !== secondId) {
      throw new UserError('Only neighbouring entries of one activity can be merged.');
    }
    if ('error' in option.plan) {
      throw new UserError(option.plan.error);
    }
    // `deletedAt` stays null: restoring the absorbed entry would count its time twice.
    await updateEntry(session, secondId, { deleted: true, externalId: null });
    await updateEntry(session, firstId, option.plan.changes);
  });
}
