// The record format that iCloud sync and backup files share.
import * as v from 'valibot';
import type { RecordKind, RecordsByKind } from '../../types/records';
import { activityCodec, groupCodec } from './catalogCodecs';
import { conflictCodec } from './conflictCodec';
import { entryCodec } from './entryCodec';
import { baseFields, toIsoString, type RecordCodec } from './fields';
import { goalCodec, reminderCodec } from './goalCodecs';
import { clientCodec, invoiceCodec } from './invoiceCodecs';
import { placeCodec } from './placeCodec';

/** Far below the depth at which SQLite's JSON functions fail. */
const MAX_NESTING_DEPTH = 32;
const NESTING_MESSAGE = `Expected at most ${MAX_NESTING_DEPTH} levels of nesting`;

function hasValidDepth(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) {
    return true;
  }
  return (
    depth < MAX_NESTING_DEPTH &&
    Object.values(value).every(member => hasValidDepth(member, depth + 1))
  );
}

const settingValueSchema = v.pipe(v.unknown(), v.check(hasValidDepth, NESTING_MESSAGE));

const CODECS: { [Kind in RecordKind]: RecordCodec<RecordsByKind[Kind]> } = {
  group: groupCodec,
  activity: activityCodec,
  goal: goalCodec,
  place: placeCodec,
  reminder: reminderCodec,
  client: clientCodec,
  invoice: invoiceCodec,
  setting: { schema: v.object({ ...baseFields, value: settingValueSchema }) },
  entry: entryCodec,
  conflict: conflictCodec,
};

/** Referenced kinds precede the kinds that refer to them. */
export const RECORD_KINDS = Object.keys(CODECS) as RecordKind[];

/** Fields written by a newer app version, preserved so that they survive a round trip. */
export type UnknownFields = Record<string, unknown>;

export type StoredRecord<Kind extends RecordKind> = RecordsByKind[Kind] & {
  unknownFields: UnknownFields | null;
};

export type ParseResult<Kind extends RecordKind> =
  { success: true; record: StoredRecord<Kind> } | { success: false; reason: string };

export function splitUnknownFields<Kind extends RecordKind>(record: StoredRecord<Kind>) {
  const { unknownFields, ...fields } = record;
  return { unknownFields, fields };
}

export function serializeRecord<Kind extends RecordKind>(
  kind: Kind,
  record: StoredRecord<Kind>,
): Record<string, unknown> {
  const { unknownFields, fields } = splitUnknownFields(record);
  return {
    ...unknownFields,
    ...fields,
    ...CODECS[kind].serializeFields?.(record),
    updatedAt: toIsoString(record.updatedAt),
  };
}

export function parseRecord<Kind extends RecordKind>(
  kind: Kind,
  input: unknown,
): ParseResult<Kind> {
  const codec: RecordCodec<RecordsByKind[Kind]> = CODECS[kind];
  const result = v.safeParse(codec.schema, input, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    return { success: false, reason: `${v.getDotPath(issue) ?? kind}: ${issue.message}` };
  }
  const unknownEntries = Object.entries(input as UnknownFields).filter(
    ([field]) => !(field in result.output),
  );
  const unknownFields = unknownEntries.length > 0 ? Object.fromEntries(unknownEntries) : null;
  if (!hasValidDepth(unknownFields)) {
    return { success: false, reason: `${kind}: ${NESTING_MESSAGE}` };
  }
  return { success: true, record: { ...result.output, unknownFields } };
}
