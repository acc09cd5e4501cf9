import * as v from 'valibot';
import { LINE_GROUPINGS, ROUNDING_MINUTES, type Client, type Invoice } from '../../types/invoices';
import { calculateInvoiceTotals, MAX_TAX_RATE } from '../invoices/totals';
import { CURRENCY } from '../settings';
import {
  baseFields,
  dateKeySchema,
  idSchema,
  integerSchema,
  nonNegativeIntegerSchema,
  rateSchema,
  timestampSchema,
  toIsoString,
  toNullableIsoString,
  type RecordCodec,
} from './fields';

export const clientCodec: RecordCodec<Client> = {
  schema: v.object({ ...baseFields, name: v.string(), address: v.string() }),
};

const lineSchema = v.object({
  date: v.nullable(dateKeySchema),
  activityName: v.string(),
  note: v.string(),
  durationMs: nonNegativeIntegerSchema,
  rateCents: rateSchema,
  amountCents: nonNegativeIntegerSchema,
});

// The intervals stay epoch milliseconds, which take half the space of ISO strings.
const billedTimeSchema = v.object({
  activityId: idSchema,
  intervals: v.array(v.object({ start: integerSchema, end: integerSchema })),
});

function hasConsistentTotals(invoice: Invoice): boolean {
  const expected = calculateInvoiceTotals(invoice.lines, invoice.taxRate);
  return (
    invoice.subtotalCents === expected.subtotalCents &&
    invoice.taxCents === expected.taxCents &&
    invoice.totalCents === expected.totalCents
  );
}

export const invoiceCodec: RecordCodec<Invoice> = {
  schema: v.pipe(
    v.object({
      ...baseFields,
      number: v.pipe(v.string(), v.nonEmpty()),
      clientName: v.string(),
      clientAddress: v.string(),
      senderName: v.string(),
      senderDetails: v.string(),
      paymentTerms: v.string(),
      from: dateKeySchema,
      to: dateKeySchema,
      issueDate: dateKeySchema,
      dueDate: dateKeySchema,
      activityIds: v.array(idSchema),
      currency: CURRENCY.schema,
      roundingMinutes: v.picklist(ROUNDING_MINUTES),
      lineGrouping: v.picklist(LINE_GROUPINGS),
      taxLabel: v.string(),
      taxRate: v.nullable(v.pipe(nonNegativeIntegerSchema, v.maxValue(MAX_TAX_RATE))),
      subtotalCents: nonNegativeIntegerSchema,
      taxCents: nonNegativeIntegerSchema,
      totalCents: nonNegativeIntegerSchema,
      lines: v.array(lineSchema),
      entryIds: v.array(idSchema),
      billedTime: v.array(billedTimeSchema),
      billedStart: timestampSchema,
      billedEnd: timestampSchema,
      createdAt: timestampSchema,
      paidAt: v.nullable(timestampSchema),
      voidedAt: v.nullable(timestampSchema),
    }),
    v.check(hasConsistentTotals, 'lines, subtotalCents, taxCents and totalCents are inconsistent'),
  ),
  serializeFields: invoice => ({
    billedStart: toIsoString(invoice.billedStart),
    billedEnd: toIsoString(invoice.billedEnd),
    createdAt: toIsoString(invoice.createdAt),
    paidAt: toNullableIsoString(invoice.paidAt),
    voidedAt: toNullableIsoString(invoice.voidedAt),
  }),
};
