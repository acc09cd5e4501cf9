import type { Goal, Reminder } from './goals';
import type { Client, Invoice } from './invoices';
import type { Place } from './places';
import type { Conflict } from './sync';
import type { Interval } from './time';

/** The fields of every synchronized record. All timestamps are epoch milliseconds. */
export interface BaseRecord {
  id: string;
  updatedAt: number;
  deleted: boolean;
}

export interface Activity extends BaseRecord {
  name: string;
  color: string;
  icon: string;
  /** Null for a subcategory, which belongs to its parent's group. */
  groupId: string | null;
  parentId: string | null;
  /** Hundredths of the major currency unit, in every currency. */
  hourlyRateCents: number | null;
  archived: boolean;
  sortOrder: number;
  createdAt: number;
  /** Set only when the user deleted the record, which makes it restorable. */
  deletedAt: number | null;
}

export interface Group extends BaseRecord {
  name: string;
  sortOrder: number;
}

export const ENTRY_SOURCES = ['manual', 'timer', 'place', 'calendar', 'health', 'import'] as const;
export type EntrySource = (typeof ENTRY_SOURCES)[number];

/** The fields that determine an entry's tracked time. All are whole seconds. */
export interface EntryTiming {
  start: number;
  /** Null while the entry is running. */
  end: number | null;
  /** Closed pauses: sorted, disjoint and within the entry. */
  pauses: Interval[];
  /** The sum of `pauses`. */
  pausedMs: number;
  pauseStartedAt: number | null;
}

export interface Entry extends BaseRecord, EntryTiming {
  activityId: string;
  note: string;
  source: EntrySource;
  externalId: string | null;
  rateCentsSnapshot: number | null;
  /** Minutes east of UTC where `start` was recorded. */
  startUtcOffset: number;
  endUtcOffset: number | null;
  /** The place whose arrival started the entry. */
  placeId: string | null;
  invoiceId: string | null;
  /** Set only when the user deleted the record, which makes it restorable. */
  deletedAt: number | null;
}

/** One record per setting, keyed by `id`, so a default that was never changed is never synced. */
export interface Setting extends BaseRecord {
  value: unknown;
}

export interface RecordsByKind {
  group: Group;
  activity: Activity;
  entry: Entry;
  goal: Goal;
  place: Place;
  reminder: Reminder;
  client: Client;
  invoice: Invoice;
  setting: Setting;
  conflict: Conflict;
}

export type RecordKind = keyof RecordsByKind;
