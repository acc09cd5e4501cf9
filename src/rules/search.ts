import { MAX_SEARCH_LENGTH } from '../constants/repair';
import { DELETED_ACTIVITY, type Catalog } from './catalog';
import { UserError } from './errors';
import { countCharacters, normalizeSearchText } from './text';

/** An entry matches if its note contains `text` or its activity is one of `activityIds`. */
export interface SearchTerm {
  text: string;
  activityIds: string[];
}

/** Variants that Unicode does not decompose, and the quotes that the iOS keyboard substitutes. */
// prettier-ignore
const BASE_CHARACTERS: Record<string, string> = {
  ς: 'σ', ø: 'o', ł: 'l', đ: 'd', ħ: 'h', æ: 'ae', œ: 'oe', '‘': "'", '’': "'", '“': '"', '”': '"',
};
const VARIANT_PATTERN = new RegExp(`[${Object.keys(BASE_CHARACTERS).join('')}]`, 'g');
const HEBREW_AND_ARABIC_MARKS = /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]/g;

/** `folded_notes` stores this function's results: if it changes, a migration must reset them. */
export function foldText(text: string): string {
  return normalizeSearchText(text)
    .replace(HEBREW_AND_ARABIC_MARKS, '')
    .replace(VARIANT_PATTERN, variant => BASE_CHARACTERS[variant] ?? variant);
}

/** Returns a term for each word of `query`. An entry must match all of them. */
export function parseSearchQuery(query: string, catalog: Catalog): SearchTerm[] {
  if (countCharacters(query) > MAX_SEARCH_LENGTH) {
    throw new UserError(`Search for at most ${MAX_SEARCH_LENGTH} characters.`);
  }
  const words = new Set(foldText(query).split(/\s+/).filter(Boolean));
  const names = [...catalog.activities, DELETED_ACTIVITY].map(({ id, path }) => ({
    id,
    foldedPath: foldText(path),
  }));
  return [...words].map(text => ({
    text,
    activityIds: names.filter(({ foldedPath }) => foldedPath.includes(text)).map(({ id }) => id),
  }));
}
