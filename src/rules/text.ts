import { formatNumber } from './locale';

/** Counts code points, as SQLite's `length()` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns a key that is equal for names that differ only in padding, case or Unicode form. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().toUpperCase().toLowerCase();
}

/** Variants that Unicode does not decompose, and the quotes that the iOS keyboard substitutes. */
// prettier-ignore
const BASE_CHARACTERS: Record<string, string> = {
  ς: 'σ', ø: 'o', ł: 'l', đ: 'd', ħ: 'h', æ: 'ae', œ: 'oe', '‘': "'", '’': "'", '“': '"', '”': '"',
};
const VARIANT_PATTERN = new RegExp(`[${Object.keys(BASE_CHARACTERS).join('')}]`, 'g');
const HEBREW_AND_ARABIC_MARKS = /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]/g;

/**
 * Removes case and accents, for substring search. `folded_notes` stores the results: if this
 * function changes, a migration must reset them.
 */
export function normalizeSearchText(text: string): string {
  return normalizeName(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(HEBREW_AND_ARABIC_MARKS, '')
    .replace(VARIANT_PATTERN, variant => BASE_CHARACTERS[variant] ?? variant);
}

/** Formats "1 entry" or "1,200 entries". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
