import * as v from 'valibot';
import {
  MAX_ADDRESS_LENGTH,
  MAX_INVOICE_NUMBER_LENGTH,
  MAX_PARTY_NAME_LENGTH,
  MAX_PAYMENT_TERMS_LENGTH,
  MAX_TAX_LABEL_LENGTH,
} from '../../constants/invoices';
import { LINE_GROUPINGS, ROUNDING_MINUTES, type Invoice } from '../../types/invoices';
import { addDays, parseDateKey, toDateKey } from '../calendar';
import { DELETED_ACTIVITY, type Catalog } from '../catalog';
import { dateKeySchema, nonNegativeIntegerSchema } from '../records/fields';
import { CURRENCY } from '../settings';
import { countCharacters } from '../text';
import { formatTaxRateInput, parseTaxRateInput } from './totals';

function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(text => countCharacters(text) <= maxLength, `Use at most ${maxLength} characters.`),
  );
}

export const senderProfileSchema = v.object({
  senderName: createTextSchema(MAX_PARTY_NAME_LENGTH),
  senderDetails: createTextSchema(MAX_ADDRESS_LENGTH),
  paymentTerms: createTextSchema(MAX_PAYMENT_TERMS_LENGTH),
  /** The days from the issue date to the suggested due date. */
  dueDayCount: v.pipe(nonNegativeIntegerSchema, v.maxValue(365)),
});

export type SenderProfile = v.InferOutput<typeof senderProfileSchema>;

export const invoiceDraftSchema = v.pipe(
  v.object({
    clientName: v.pipe(
      createTextSchema(MAX_PARTY_NAME_LENGTH),
      v.nonEmpty('Enter the client’s name.'),
    ),
    clientAddress: createTextSchema(MAX_ADDRESS_LENGTH),
    /** Whole days. */
    range: v.object({ start: v.number(), end: v.number() }),
    activityIds: v.array(v.string()),
    currency: v.custom<string>(code => v.is(CURRENCY.schema, code), 'Choose a currency.'),
    roundingMinutes: v.picklist(ROUNDING_MINUTES),
    lineGrouping: v.picklist(LINE_GROUPINGS),
    taxLabel: createTextSchema(MAX_TAX_LABEL_LENGTH),
    /** As typed. Empty means no tax. */
    taxPercentage: v.pipe(
      v.string(),
      v.trim(),
      v.check(
        text => text === '' || parseTaxRateInput(text) !== null,
        'Enter a number from 0 to 100, such as 20 or 8.875.',
      ),
    ),
    number: v.pipe(
      createTextSchema(MAX_INVOICE_NUMBER_LENGTH),
      v.nonEmpty('Enter an invoice number.'),
    ),
    issueDate: dateKeySchema,
    dueDate: dateKeySchema,
  }),
  v.forward(
    v.check(draft => draft.dueDate >= draft.issueDate, 'The due date is before the issue date.'),
    ['dueDate'],
  ),
);

export type InvoiceDraft = v.InferOutput<typeof invoiceDraftSchema>;

/** The fields of a draft that determine its lines. */
export type InvoiceSelection = Pick<
  InvoiceDraft,
  'range' | 'activityIds' | 'currency' | 'roundingMinutes' | 'lineGrouping'
>;

export function getDueDate(issueDate: string, dueDayCount: number): string {
  return toDateKey(addDays(parseDateKey(issueDate), dueDayCount));
}

/** Returns the options that a new invoice inherits from an earlier one. */
export function getInheritedOptions({ roundingMinutes, lineGrouping, taxLabel, taxRate }: Invoice) {
  return { roundingMinutes, lineGrouping, taxLabel, taxPercentage: formatTaxRateInput(taxRate) };
}

/** Returns the fields that a new invoice inherits from the last one to the same client. */
export function getInheritedClientFields(
  invoice: Invoice,
  catalog: Catalog,
): Partial<InvoiceDraft> {
  const activityIds = invoice.activityIds.filter(
    id => catalog.activitiesById.has(id) || id === DELETED_ACTIVITY.id,
  );
  return {
    ...getInheritedOptions(invoice),
    currency: invoice.currency,
    // An empty list would select every activity.
    ...(activityIds.length > 0 && { activityIds }),
  };
}
