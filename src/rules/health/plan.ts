import type { Entry, EntryTiming } from '../../types/records';
import type { Interval } from '../../types/time';
import { sumValues } from '../collections';

export type FinishedTiming = EntryTiming & Interval;

/** A night or a workout, in the form in which it is stored. */
export interface HealthItem {
  externalId: string;
  timing: FinishedTiming;
  note: string;
}

export interface HealthUpdate {
  entry: Entry;
  item: HealthItem;
  /** Other entries of the same night, which `item` replaces. */
  obsoleteEntryIds: string[];
}

/** What an import would do with one kind of data. */
export interface HealthPlan {
  additions: HealthItem[];
  updates: HealthUpdate[];
  alreadyImportedCount: number;
}

export type HealthKind = 'sleep' | 'workouts';

export interface HealthCounts {
  kind: HealthKind;
  addedCount: number;
  addedMs: number;
  updatedCount: number;
  alreadyImportedCount: number;
  /** The items left out because the user has tracked that time. */
  skippedCount: number;
}

/** Counts the entries that an import adds or updates. */
export function countChanges(counts: readonly HealthCounts[]): number {
  return sumValues(counts.map(({ addedCount, updatedCount }) => addedCount + updatedCount));
}

/** False if Health returned nothing of this kind, which is also how a refusal looks. */
export function hasItems(counts: HealthCounts): boolean {
  return countChanges([counts]) + counts.alreadyImportedCount + counts.skippedCount > 0;
}

/** Two records describe the same session if they share at least half of its time. */
export function isMostlyCovered(durationMs: number, coveredMs: number): boolean {
  return coveredMs * 2 >= durationMs;
}
