import type { Entry } from '../../types/records';
import { normalizeLineEnds } from './cells';

type ComparedFields = Pick<Entry, 'start' | 'end' | 'note'>;

function buildKey(activityId: string, { start, end, note }: ComparedFields): string {
  // Editors change line ends and Unicode form on saving.
  return `${activityId}/${start}/${end}/${normalizeLineEnds(note).normalize()}`;
}

/** A multiset of existing entries. Each one matches a single row. */
export function createDuplicateIndex() {
  const countsByKey = new Map<string, number>();
  return {
    addEntry(activityId: string, entry: ComparedFields) {
      const key = buildKey(activityId, entry);
      countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
    },
    /** Removes one entry that equals `row`. Returns false if there is none. */
    consumeMatch(activityId: string, row: ComparedFields): boolean {
      if (countsByKey.size === 0) {
        return false;
      }
      const key = buildKey(activityId, row);
      const count = countsByKey.get(key) ?? 0;
      if (count > 1) {
        countsByKey.set(key, count - 1);
        return true;
      }
      return countsByKey.delete(key);
    },
  };
}
