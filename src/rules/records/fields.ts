// Field schemas for records that arrive from outside: iCloud and backup files.
import * as v from 'valibot';
import { MAX_RATE_CENTS } from '../../constants/limits';

export function toIsoString(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

export function toNullableIsoString(timestamp: number | null): string | null {
  return timestamp === null ? null : toIsoString(timestamp);
}

const ISO_PATTERN = /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/;

function isIsoTimestamp(text: string): boolean {
  // Date parsers roll 30 February over, so the parsed day must equal the written one.
  return ISO_PATTERN.test(text) && new Date(text).getUTCDate() === Number(text.slice(8, 10));
}

/** Parses an ISO 8601 UTC string to epoch milliseconds. */
export const timestampSchema = v.pipe(
  v.string(),
  v.check(isIsoTimestamp, 'Expected an ISO 8601 UTC timestamp'),
  v.transform(text => Date.parse(text)),
);

export const dateKeySchema = v.pipe(
  v.string(),
  v.check(text => isIsoTimestamp(`${text}T00:00:00Z`), 'Expected a date as YYYY-MM-DD'),
);

const ID_PATTERN = /^[ -~]{1,200}$/;

/** An id must pass through SQLite unchanged, and is used as the key of plain objects. */
export const idSchema = v.pipe(
  v.string(),
  v.check(id => ID_PATTERN.test(id) && !(id in Object.prototype), 'Expected an id'),
);

export const integerSchema = v.pipe(v.number(), v.safeInteger());
export const nonNegativeIntegerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const rateSchema = v.pipe(nonNegativeIntegerSchema, v.maxValue(MAX_RATE_CENTS));
export const colorSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i));

export const baseFields = { id: idSchema, updatedAt: timestampSchema, deleted: v.boolean() };

/** Converts a record to and from its serialized form, in which timestamps are ISO strings. */
export interface RecordCodec<Stored> {
  schema: v.GenericSchema<unknown, Stored>;
  /** Returns the fields whose serialized value differs from the stored one, `updatedAt` aside. */
  serializeFields?(record: Stored): object;
}
