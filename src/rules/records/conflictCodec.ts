import * as v from 'valibot';
import type { Conflict } from '../../types/sync';
import { entryCodec } from './entryCodec';
import { baseFields, timestampSchema, toIsoString, type RecordCodec } from './fields';

export const conflictCodec: RecordCodec<Conflict> = {
  schema: v.object({ ...baseFields, losingVersion: entryCodec.schema, createdAt: timestampSchema }),
  serializeFields: ({ losingVersion, createdAt }) => ({
    losingVersion: {
      ...losingVersion,
      ...entryCodec.serializeFields?.(losingVersion),
      updatedAt: toIsoString(losingVersion.updatedAt),
    },
    createdAt: toIsoString(createdAt),
  }),
};
