// The payload of an iCloud record: a serialized record, with the id of its upload.
import * as v from 'valibot';
import type { CloudRecord } from '../../types/cloud';
import type { RecordKind } from '../../types/records';
import { timestampSchema } from '../records/fields';
import {
  parseRecord,
  RECORD_KINDS,
  serializeRecord,
  type StoredRecord,
} from '../records/serialization';

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ pushId: v.string(), record: v.unknown() }),
);

const stampSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ record: v.object({ updatedAt: timestampSchema }) }),
);

const runningEntrySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ record: v.object({ end: v.null(), deleted: v.literal(false) }) }),
);

export interface Envelope<Kind extends RecordKind> {
  pushId: string;
  record: StoredRecord<Kind>;
}

export function buildRecordKey(kind: RecordKind, id: string): string {
  return `${kind}:${id}`;
}

/** Returns undefined for a kind that this app version does not have. */
export function getKeyKind(key: string): RecordKind | undefined {
  const prefix = key.split(':', 1)[0];
  return RECORD_KINDS.find(kind => kind === prefix);
}

export function getKeyId(key: string): string {
  return key.slice(key.indexOf(':') + 1);
}

export function encodeEnvelope<Kind extends RecordKind>(
  kind: Kind,
  { pushId, record }: Envelope<Kind>,
): string {
  return JSON.stringify({ pushId, record: serializeRecord(kind, record) });
}

/** Returns null unless `payload` holds a valid record with the id in `key`. */
export function decodeEnvelope<Kind extends RecordKind>(
  kind: Kind,
  { key, payload }: CloudRecord,
): Envelope<Kind> | null {
  const envelope = v.safeParse(envelopeSchema, payload);
  if (!envelope.success) {
    return null;
  }
  const result = parseRecord(kind, envelope.output.record);
  return result.success && result.record.id === getKeyId(key)
    ? { pushId: envelope.output.pushId, record: result.record }
    : null;
}

/** Reads only `updatedAt`, from a payload that may be invalid otherwise. */
export function findUpdatedAt(payload: string): number | null {
  const result = v.safeParse(stampSchema, payload);
  return result.success ? result.output.record.updatedAt : null;
}

export function isRunningEntryRecord({ key, payload }: CloudRecord): boolean {
  return getKeyKind(key) === 'entry' && v.is(runningEntrySchema, payload);
}
