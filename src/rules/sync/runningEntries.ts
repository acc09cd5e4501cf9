import { SECOND_MS } from '../../constants/time';
import type { Entry } from '../../types/records';
import { resizeTiming } from '../entryTiming';

export function isRunning(entry: Entry): boolean {
  return entry.end === null && !entry.deleted;
}

/**
 * The result depends on no clock, so every phone computes the same version. Its `updatedAt` is the
 * lowest possible, so a stop or an edit that the user made on another phone takes precedence.
 */
function stopEntry<Stored extends Entry>(entry: Stored, nextEntry: Entry): Stored {
  // Two timers that started in the same second both keep an entry.
  const end = Math.max(nextEntry.start, entry.start + SECOND_MS);
  const openPauses = entry.pauseStartedAt === null ? [] : [{ start: entry.pauseStartedAt, end }];
  const pauses = [...entry.pauses, ...openPauses];
  return {
    ...entry,
    ...resizeTiming({ pauses, pauseStartedAt: null }, entry.start, end),
    endUtcOffset: nextEntry.startUtcOffset,
    updatedAt: entry.updatedAt + 1,
  };
}

/** Stops each of `runningEntries` where the next one starts. Returns all but the latest. */
export function stopSupersededEntries<Stored extends Entry>(runningEntries: Stored[]): Stored[] {
  const ordered = [...runningEntries].sort(
    (first, second) => first.start - second.start || (first.id < second.id ? -1 : 1),
  );
  return ordered.flatMap((entry, index) => {
    const nextEntry = ordered[index + 1];
    return nextEntry ? [stopEntry(entry, nextEntry)] : [];
  });
}
