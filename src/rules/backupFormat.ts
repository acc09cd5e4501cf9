// A backup is JSON Lines: a header, then one record per line.
import * as v from 'valibot';
import type { RecordKind } from '../types/records';
import { UserError } from './errors';
import { nonNegativeIntegerSchema, timestampSchema, toIsoString } from './records/fields';
import {
  parseRecord,
  RECORD_KINDS,
  serializeRecord,
  type StoredRecord,
} from './records/serialization';

const FORMAT_NAME = 'daystripe-backup';
const FORMAT_VERSION = 1;

const signatureSchema = v.object({
  format: v.literal(FORMAT_NAME),
  version: nonNegativeIntegerSchema,
});
const headerSchema = v.object({
  createdAt: timestampSchema,
  recordCount: nonNegativeIntegerSchema,
});
const lineSchema = v.object({ kind: v.picklist(RECORD_KINDS), record: v.unknown() });

export type BackupHeader = v.InferOutput<typeof headerSchema>;

export interface BackupRecord {
  kind: RecordKind;
  record: StoredRecord<RecordKind>;
}

export function formatBackupHeader({ createdAt, recordCount }: BackupHeader): string {
  const header = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: toIsoString(createdAt),
    recordCount,
  };
  return `${JSON.stringify(header)}\n`;
}

export function formatBackupLine({ kind, record }: BackupRecord): string {
  return `${JSON.stringify({ kind, record: serializeRecord(kind, record) })}\n`;
}

export function createDamagedBackupError(cause: string): UserError {
  return new UserError(`This backup is damaged, so nothing was restored. ${cause}`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function parseBackupHeader(line: string): BackupHeader {
  const json = parseJson(line);
  if (!v.is(signatureSchema, json)) {
    throw new UserError(
      'This file isn’t a Daystripe backup. To bring in a CSV file, use Import CSV.',
    );
  }
  if (json.version > FORMAT_VERSION) {
    throw new UserError(
      'This backup was made by a newer version of Daystripe. Update the app to restore it.',
    );
  }
  const result = v.safeParse(headerSchema, json);
  if (!result.success) {
    throw createDamagedBackupError('Its first line can’t be read.');
  }
  return result.output;
}

export function parseBackupLine(line: string, lineNumber: number): BackupRecord {
  const json = parseJson(line);
  if (!v.is(lineSchema, json)) {
    throw createDamagedBackupError(`Line ${lineNumber} can’t be read.`);
  }
  const result = parseRecord(json.kind, json.record);
  if (!result.success) {
    throw createDamagedBackupError(
      `Line ${lineNumber} holds an invalid ${json.kind} (${result.reason.slice(0, 200)}).`,
    );
  }
  return { kind: json.kind, record: result.record };
}
