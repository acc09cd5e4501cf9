import { getCatalog } from '../../db/repositories/catalog';
import {
  foldNoteBatch,
  hasUnfoldedNotes,
  listMatches,
  listMatchIds,
  sumMatches,
} from '../../db/repositories/search';
import type { Catalog } from '../../rules/catalog';
import { parseSearchQuery } from '../../rules/search';
import type { Entry } from '../../types/records';
import type { Services } from '../context';

export interface SearchResults {
  query: string;
  catalog: Catalog;
  /** The newest matches, up to the requested limit. */
  entries: Entry[];
  /** Counts all matches, as does `totalMs`. */
  matchCount: number;
  totalMs: number;
}

/** One transaction per batch keeps the write lock short after a large import. */
export async function foldPendingNotes({ database }: Services) {
  while (await database.read(hasUnfoldedNotes)) {
    await database.writeUntracked(foldNoteBatch);
  }
}

/** Searches notes and activity names over all history. Returns null if `query` has no words. */
export async function searchEntries(
  services: Services,
  query: string,
  limit: number,
): Promise<SearchResults | null> {
  await foldPendingNotes(services);
  return services.database.read(async (session, now) => {
    const catalog = await getCatalog(session);
    const terms = parseSearchQuery(query, catalog);
    if (terms.length === 0) {
      return null;
    }
    const totals = await sumMatches(session, terms, now);
    // With the exact count as its limit, the scan stops at the last match.
    const entries = await listMatches(session, terms, Math.min(limit, totals.matchCount));
    return { query, catalog, entries, ...totals };
  });
}

/** Returns the ids of all matches, including those on pages that have not been loaded. */
export async function findMatchIds(services: Services, query: string): Promise<string[]> {
  await foldPendingNotes(services);
  return services.database.read(async session => {
    const terms = parseSearchQuery(query, await getCatalog(session));
    return terms.length === 0 ? [] : listMatchIds(session, terms);
  });
}
