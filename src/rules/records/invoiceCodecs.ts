import * as v from 'valibot';
import type { Client, Invoice } from '../../types/invoices';
import {
  baseFields,
  dateKeySchema,
  idSchema,
  nonNegativeIntegerSchema,
  timestampSchema,
  toIsoString,
  type RecordCodec,
} from './fields';

export const clientCodec: RecordCodec<Client> = {
  schema: v.object({ ...baseFields, name: v.string(), address: v.string() }),
};

export const invoiceCodec: RecordCodec<Invoice> = {
  schema: v.object({
    ...baseFields,
    number: v.string(),
    clientName: v.string(),
    from: dateKeySchema,
    to: dateKeySchema,
    activityIds: v.array(idSchema),
    currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
    totalCents: nonNegativeIntegerSchema,
    createdAt: timestampSchema,
  }),
  serializeFields: invoice => ({ createdAt: toIsoString(invoice.createdAt) }),
};
