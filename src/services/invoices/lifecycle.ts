import { MAX_INVOICE_BYTES } from '../../constants/invoices';
import type { Operation, WriteResult } from '../../db/database';
import {
  insertInvoiceRecord,
  listInvoiceSummaries,
  measureInvoiceBytes,
  updateInvoiceStatus,
} from '../../db/repositories/invoices';
import { getSetting } from '../../db/repositories/settings';
import type { Session } from '../../db/session';
import { toDateKey } from '../../rules/calendar';
import { UserError } from '../../rules/errors';
import { invoiceDraftSchema, type InvoiceDraft } from '../../rules/invoices/draft';
import { findNumberConflict } from '../../rules/invoices/numbers';
import { SENDER_PROFILE } from '../../rules/invoices/settings';
import { calculateInvoiceTotals, parseTaxRateInput } from '../../rules/invoices/totals';
import { parseInput } from '../../rules/validation';
import type { Invoice } from '../../types/invoices';
import type { Services } from '../context';
import { requirePro } from '../entitlement';
import { createId } from '../ids';
import { getInvoicePreview } from './builder';
import { upsertClient } from './parties';
import { requireInvoice } from './queries';

/**
 * Bypasses the journal, so that Undo cannot withdraw an invoice and the entries that the triggers
 * relink are not stamped. A stamp would win over a real edit made on an offline phone.
 */
async function writeInvoice<Result>(
  { database }: Services,
  operation: Operation<Result>,
): Promise<WriteResult<Result>> {
  const result = await database.writeUntracked(operation);
  database.announceChange('write');
  return { result, changeId: null };
}

async function buildInvoice(session: Session, now: number, draft: InvoiceDraft): Promise<Invoice> {
  const { range, taxPercentage, ...copiedFields } = draft;
  const { lines, entryIds, billedTime } = await getInvoicePreview(session, draft);
  if (lines.length === 0) {
    throw new UserError('There is no unbilled time with a rate in this period.');
  }
  const { senderName, senderDetails, paymentTerms } = await getSetting(session, SENDER_PROFILE);
  const taxRate = parseTaxRateInput(taxPercentage);
  const intervals = billedTime.flatMap(item => item.intervals);
  return {
    ...copiedFields,
    ...calculateInvoiceTotals(lines, taxRate),
    id: createId(),
    from: toDateKey(range.start),
    to: toDateKey(range.end - 1),
    senderName,
    senderDetails,
    paymentTerms,
    taxRate,
    lines,
    entryIds,
    billedTime,
    billedStart: Math.min(...intervals.map(interval => interval.start)),
    billedEnd: Math.max(...intervals.map(interval => interval.end)),
    createdAt: now,
    updatedAt: now,
    paidAt: null,
    voidedAt: null,
    deleted: false,
  };
}

/** Freezes `input` and its unbilled entries into an invoice, and returns its id. */
export async function insertInvoice(session: Session, now: number, input: InvoiceDraft) {
  const draft = parseInput(invoiceDraftSchema, input);
  const numberConflict = findNumberConflict(await listInvoiceSummaries(session), draft.number);
  if (numberConflict) {
    throw new UserError(numberConflict);
  }
  const invoice = await buildInvoice(session, now, draft);
  if ((await measureInvoiceBytes(session, invoice)) > MAX_INVOICE_BYTES) {
    throw new UserError(
      'This invoice is too long to store. Choose a shorter period, or one line per activity.',
    );
  }
  await insertInvoiceRecord(session, invoice);
  await upsertClient(session, now, draft.clientName, draft.clientAddress);
  return invoice.id;
}

/** The result is the id of the new invoice. */
export function issueInvoice(services: Services, draft: InvoiceDraft) {
  return writeInvoice(services, async (session, now) => {
    await requirePro(session, now, 'invoices');
    return insertInvoice(session, now, draft);
  });
}

export function setInvoicePaid(services: Services, invoiceId: string, isPaid: boolean) {
  return writeInvoice(services, async (session, now) => {
    if ((await requireInvoice(session, invoiceId)).voidedAt !== null) {
      throw new UserError('This invoice is void.');
    }
    await updateInvoiceStatus(session, invoiceId, { paidAt: isPaid ? now : null }, now);
  });
}

/** Makes the invoice's entries unbilled again. Its number stays used. */
export function voidInvoice(services: Services, invoiceId: string) {
  return writeInvoice(services, (session, now) =>
    updateInvoiceStatus(session, invoiceId, { voidedAt: now }, now),
  );
}
