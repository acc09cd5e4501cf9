import { MAX_SEARCH_LENGTH } from '../constants/repair';
import { listSelectableActivities, listStoredActivityIds } from './activitySelection';
import type { Catalog } from './catalog';
import { UserError } from './errors';
import { countCharacters, normalizeSearchText } from './text';

/** An entry matches if its note contains `text` or its activity is one of `activityIds`. */
export interface SearchTerm {
  text: string;
  activityIds: string[];
}

/** Returns a term for each word of `query`. An entry must match all of them. */
export function parseSearchQuery(query: string, catalog: Catalog): SearchTerm[] {
  if (countCharacters(query) > MAX_SEARCH_LENGTH) {
    throw new UserError(`Search for at most ${MAX_SEARCH_LENGTH} characters.`);
  }
  const words = new Set(normalizeSearchText(query).split(/\s+/).filter(Boolean));
  const names = listSelectableActivities(catalog).map(({ id, path }) => ({
    id,
    foldedPath: normalizeSearchText(path),
  }));
  return [...words].map(text => ({
    text,
    activityIds: names
      .filter(({ foldedPath }) => foldedPath.includes(text))
      .flatMap(({ id }) => listStoredActivityIds(catalog, id)),
  }));
}
