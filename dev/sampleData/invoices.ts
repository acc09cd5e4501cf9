import { listInvoiceSummaries, updateInvoiceStatus } from '../../src/db/repositories/invoices';
import { getSetting, putSetting } from '../../src/db/repositories/settings';
import type { Session } from '../../src/db/session';
import { getPeriodBounds, toDateKey } from '../../src/rules/calendar';
import { getDueDate, type InvoiceDraft, type SenderProfile } from '../../src/rules/invoices/draft';
import { suggestNextNumber } from '../../src/rules/invoices/numbers';
import { SENDER_PROFILE } from '../../src/rules/invoices/settings';
import { getInvoicePreview } from '../../src/services/invoices/builder';
import { insertInvoice } from '../../src/services/invoices/lifecycle';
import { SAMPLE_ACTIVITIES } from './catalog';

const SENDER: SenderProfile = {
  senderName: 'Sample Design Studio',
  senderDetails: '1 Example Street\nSampletown EX1 2MP\nbilling@studio.example',
  paymentTerms:
    'Please pay by bank transfer, quoting the invoice number.\nExample Bank, account 00000000',
  dueDayCount: 14,
};

const RETAILER = {
  clientName: 'Example Outfitters Ltd',
  clientAddress: '20 Specimen Road\nSampletown EX3 4MP',
  activityIds: [SAMPLE_ACTIVITIES.client.id],
  roundingMinutes: 15,
  lineGrouping: 'entry',
  taxLabel: 'VAT',
  taxPercentage: '20',
} satisfies Partial<InvoiceDraft>;

const PUBLISHER = {
  clientName: 'Fictional Press',
  clientAddress: '7 Placeholder Lane\nExampleton',
  activityIds: [SAMPLE_ACTIVITIES.writing.id],
  roundingMinutes: 0,
  lineGrouping: 'activity',
  taxLabel: '',
  taxPercentage: '',
} satisfies Partial<InvoiceDraft>;

/** `startWeek` and `endWeek` are offsets from the current week. The end is exclusive. */
const SAMPLE_INVOICES = [
  { client: RETAILER, startWeek: -14, endWeek: -8, statusField: 'paidAt' },
  { client: PUBLISHER, startWeek: -14, endWeek: -7, statusField: 'voidedAt' },
  { client: PUBLISHER, startWeek: -14, endWeek: -5, statusField: 'paidAt' },
  { client: RETAILER, startWeek: -8, endWeek: -3 },
  { client: PUBLISHER, startWeek: -5, endWeek: -1 },
];

export async function insertSampleInvoices(session: Session, now: number) {
  if ((await listInvoiceSummaries(session)).length > 0) {
    return;
  }
  if ((await getSetting(session, SENDER_PROFILE)).senderName === '') {
    await putSetting(session, SENDER_PROFILE, SENDER, now);
  }
  const getWeekStart = (offset: number) => getPeriodBounds('week', now, { offset }).start;
  for (const { client, startWeek, endWeek, statusField } of SAMPLE_INVOICES) {
    const range = { start: getWeekStart(startWeek), end: getWeekStart(endWeek) };
    const issueDate = toDateKey(range.end);
    const draft = {
      ...client,
      range,
      currency: 'USD',
      number: suggestNextNumber(await listInvoiceSummaries(session), issueDate),
      issueDate,
      dueDate: getDueDate(issueDate, SENDER.dueDayCount),
    };
    // A short sample history does not reach back to every period.
    if ((await getInvoicePreview(session, draft)).lines.length === 0) {
      continue;
    }
    const invoiceId = await insertInvoice(session, now, draft);
    if (statusField) {
      const changes = { [statusField]: getWeekStart(endWeek + 1) };
      await updateInvoiceStatus(session, invoiceId, changes, now);
    }
  }
}
