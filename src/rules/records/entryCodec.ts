import * as v from 'valibot';
import { MAX_TIMESTAMP, SECOND_MS } from '../../constants/time';
import { ENTRY_SOURCES, type Entry } from '../../types/records';
import { sumLengths } from '../intervals';
import {
  baseFields,
  idSchema,
  integerSchema,
  nonNegativeIntegerSchema,
  rateSchema,
  timestampSchema,
  toIsoString,
  toNullableIsoString,
  type RecordCodec,
} from './fields';

const MAX_UTC_OFFSET = 18 * 60;

const wholeSecondSchema = v.pipe(
  timestampSchema,
  v.check(timestamp => timestamp % SECOND_MS === 0, 'Expected a whole second'),
);
const utcOffsetSchema = v.pipe(
  integerSchema,
  v.minValue(-MAX_UTC_OFFSET),
  v.maxValue(MAX_UTC_OFFSET),
);

function hasConsistentTiming(entry: Entry): boolean {
  const boundaries = [
    entry.start,
    ...entry.pauses.flatMap(pause => [pause.start, pause.end]),
    entry.end ?? entry.pauseStartedAt ?? MAX_TIMESTAMP,
  ];
  const isOrdered = boundaries.every(
    (boundary, index) => boundary >= (boundaries[index - 1] ?? boundary),
  );
  const isPausedAfterEnd = entry.end !== null && entry.pauseStartedAt !== null;
  return isOrdered && !isPausedAfterEnd && entry.pausedMs === sumLengths(entry.pauses);
}

export const entryCodec: RecordCodec<Entry> = {
  schema: v.pipe(
    v.object({
      ...baseFields,
      activityId: idSchema,
      start: wholeSecondSchema,
      end: v.nullable(wholeSecondSchema),
      pauses: v.array(v.object({ start: wholeSecondSchema, end: wholeSecondSchema })),
      pausedMs: nonNegativeIntegerSchema,
      pauseStartedAt: v.nullable(wholeSecondSchema),
      note: v.string(),
      source: v.picklist(ENTRY_SOURCES),
      externalId: v.nullable(v.string()),
      rateCentsSnapshot: v.nullable(rateSchema),
      startUtcOffset: utcOffsetSchema,
      endUtcOffset: v.nullable(utcOffsetSchema),
      placeId: v.nullish(idSchema, null),
      invoiceId: v.nullish(idSchema, null),
      deletedAt: v.nullish(timestampSchema, null),
    }),
    v.check(hasConsistentTiming, 'start, pauses, pausedMs and end are inconsistent'),
  ),
  serializeFields: entry => ({
    start: toIsoString(entry.start),
    end: toNullableIsoString(entry.end),
    pauses: entry.pauses.map(pause => ({
      start: toIsoString(pause.start),
      end: toIsoString(pause.end),
    })),
    pauseStartedAt: toNullableIsoString(entry.pauseStartedAt),
    deletedAt: toNullableIsoString(entry.deletedAt),
  }),
};
