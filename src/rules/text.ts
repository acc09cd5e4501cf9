/** Counts code points, as SQLite's `length()` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns a key that is equal for names that differ only in padding, case or Unicode form. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().toUpperCase().toLowerCase();
}

/** Removes case and accents, for substring search. */
export function normalizeSearchText(text: string): string {
  return normalizeName(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

const countFormat = new Intl.NumberFormat();

/** Formats "1 entry" or "1,200 entries". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}
