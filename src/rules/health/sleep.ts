import { HOUR_MS } from '../../constants/time';
import type { SleepSample } from '../../types/health';
import type { Entry, EntryTiming } from '../../types/records';
import type { Interval } from '../../types/time';
import { floorToSecond } from '../calendar';
import { buildTiming } from '../entryTiming';
import { mergeIntervals, subtractIntervals } from '../intervals';
import { toIsoString, toNullableIsoString } from '../records/fields';
import type { FinishedTiming, HealthPlan } from './plan';

/** A longer gap between samples separates two nights, or a night and a nap, in any time zone. */
const MAX_NIGHT_GAP_MS = 4 * HOUR_MS;

export interface Night {
  /** From the first to the last sample of any state. */
  extent: Interval;
  timing: FinishedTiming;
}

interface SampleGroup {
  extent: Interval;
  intervals: Record<SleepSample['state'], Interval[]>;
}

function groupSamples(samples: readonly SleepSample[]): SampleGroup[] {
  const groups: SampleGroup[] = [];
  let group: SampleGroup | undefined;
  for (const sample of [...samples].sort((a, b) => a.start - b.start)) {
    const start = floorToSecond(sample.start);
    const end = floorToSecond(sample.end);
    if (!group || start - group.extent.end > MAX_NIGHT_GAP_MS) {
      group = { extent: { start, end }, intervals: { inBed: [], asleep: [], awake: [] } };
      groups.push(group);
    }
    group.extent.end = Math.max(group.extent.end, end);
    group.intervals[sample.state].push({ start, end });
  }
  return groups;
}

/** Combines the samples of all sources into nights, oldest first. Waking time becomes pauses. */
export function buildNights(samples: readonly SleepSample[]): Night[] {
  return groupSamples(samples).flatMap(({ extent, intervals: { asleep, inBed, awake } }) => {
    const timing =
      buildTiming(mergeIntervals(asleep)) ??
      buildTiming(subtractIntervals(mergeIntervals(inBed), awake));
    return timing ? [{ extent, timing }] : [];
  });
}

/** Returns the prefix of the ids of nights that start at `start`. Prefixes sort by time. */
export function getSleepIdPrefix(start: number): string {
  return `sleep/${toIsoString(start)}`;
}

/**
 * A night has no stable id, because its samples can arrive days apart. Its `externalId` is the
 * timing as imported instead, which both locates the night and shows whether it was edited since.
 */
function getSleepExternalId({ start, end, pausedMs }: EntryTiming): string {
  return `${getSleepIdPrefix(start)}/${toNullableIsoString(end)}/${pausedMs}`;
}

function parseImportedSpan({ externalId }: Entry): Interval {
  const [, start = '', end = ''] = (externalId ?? '').split('/');
  return { start: Date.parse(start), end: Date.parse(end) };
}

function isReplaceable(entry: Entry): boolean {
  return entry.invoiceId === null && entry.externalId === getSleepExternalId(entry);
}

/**
 * Matches `nights` to `importedEntries`, both oldest first. A night that has changed in Health
 * updates its entry, unless the user has edited that entry's times or invoiced it.
 */
export function planSleepImport(
  nights: readonly Night[],
  importedEntries: readonly Entry[],
): HealthPlan {
  const plan: HealthPlan = { additions: [], updates: [], alreadyImportedCount: 0 };
  const imports = importedEntries.map(entry => ({ entry, span: parseImportedSpan(entry) }));
  let overlapping: typeof imports = [];
  let nextIndex = 0;

  for (const { extent, timing } of nights) {
    let next = imports[nextIndex];
    while (next && next.span.start < extent.end) {
      overlapping.push(next);
      next = imports[++nextIndex];
    }
    overlapping = overlapping.filter(({ span }) => span.end > extent.start);

    const item = { externalId: getSleepExternalId(timing), timing, note: '' };
    const matches = overlapping.map(({ entry }) => entry);
    const [entry, ...otherEntries] = matches;
    if (!entry) {
      plan.additions.push(item);
    } else if (entry.externalId !== item.externalId && matches.every(isReplaceable)) {
      plan.updates.push({ entry, item, obsoleteEntryIds: otherEntries.map(({ id }) => id) });
      // The updated entry covers only this night, so it cannot match the next one.
      overlapping = [];
    } else {
      plan.alreadyImportedCount++;
    }
  }
  return plan;
}
