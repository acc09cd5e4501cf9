import { NEIGHBOR_WINDOW_MS } from '../../constants/repair';
import { getCatalog } from '../../db/repositories/catalog';
import { listEntriesInRange, updateEntryTiming } from '../../db/repositories/entries';
import type { Catalog } from '../../rules/catalog';
import { resizeTiming } from '../../rules/entryTiming';
import { UserError } from '../../rules/errors';
import {
  findInvoicedOverlap,
  getAddedTiming,
  listStartOptions,
  type StartOption,
} from '../../rules/lateStart';
import { findOverlaps } from '../../rules/overlaps';
import type { Services } from '../context';
import { requireEntry, resolveOverlaps } from '../entries';

export function loadStartOptions(
  { database }: Services,
  entryId: string,
): Promise<{ catalog: Catalog; options: StartOption[] }> {
  return database.read(async (session, now) => {
    const entry = await requireEntry(session, entryId);
    const previousEntries = await listEntriesInRange(session, {
      start: entry.start - NEIGHBOR_WINDOW_MS,
      end: entry.start,
    });
    return {
      catalog: await getCatalog(session),
      options: listStartOptions(entry, previousEntries, now),
    };
  });
}

/** Moves the start of an entry back to `start`, taking that time from any other entry. */
export function backdateStart({ database }: Services, entryId: string, start: number) {
  return database.write(async (session, now) => {
    const entry = await requireEntry(session, entryId);
    if (start >= entry.start) {
      throw new UserError('The timer had already started by then.');
    }
    const added = getAddedTiming(entry, start);
    const others = await listEntriesInRange(session, { start, end: entry.start });
    if (findInvoicedOverlap(findOverlaps(added, others, now))) {
      throw new UserError('That time belongs to an invoiced entry.');
    }
    await resolveOverlaps(session, now, { ...added, id: entryId }, 'trimOthers');
    await updateEntryTiming(session, entry, resizeTiming(entry, start, entry.end));
  });
}
