import { listInvoiceOverlaps, listInvoiceSummaries } from '../../db/repositories/invoices';
import { findLiveRecord } from '../../db/repositories/records';
import { getSetting } from '../../db/repositories/settings';
import { sumUnbilledEntries } from '../../db/repositories/unbilledEntries';
import type { Session } from '../../db/session';
import { toDateKey } from '../../rules/calendar';
import { buildInvoiceDocument } from '../../rules/documents/invoiceDocument';
import { UserError } from '../../rules/errors';
import { PAPER_FORMAT } from '../../rules/invoices/settings';
import { buildInvoiceList, type InvoiceListItem } from '../../rules/invoices/status';
import { CURRENCY } from '../../rules/settings';
import type { Invoice } from '../../types/invoices';
import type { Services } from '../context';

const MISSING_INVOICE_MESSAGE = 'This invoice isn’t on this iPhone.';

export async function requireInvoice(session: Session, invoiceId: string): Promise<Invoice> {
  const invoice = await findLiveRecord(session, 'invoice', invoiceId);
  if (!invoice) {
    throw new UserError(MISSING_INVOICE_MESSAGE);
  }
  return invoice;
}

async function listInvoices(session: Session, now: number): Promise<InvoiceListItem[]> {
  return buildInvoiceList(
    await listInvoiceSummaries(session),
    await listInvoiceOverlaps(session),
    toDateKey(now),
  );
}

export function loadInvoices({ database }: Services) {
  return database.read(listInvoices);
}

export function loadUnbilledTotal({ database }: Services) {
  return database.read(async session => {
    const currency = await getSetting(session, CURRENCY);
    return { ...(await sumUnbilledEntries(session, currency)), currency };
  });
}

export function loadInvoice(
  { database }: Services,
  invoiceId: string,
): Promise<Invoice & InvoiceListItem> {
  return database.read(async (session, now) => {
    const listItem = (await listInvoices(session, now)).find(item => item.id === invoiceId);
    if (!listItem) {
      throw new UserError(MISSING_INVOICE_MESSAGE);
    }
    return { ...(await requireInvoice(session, invoiceId)), ...listItem };
  });
}

/** Needs no Pro entitlement: an issued invoice is the user's own data. */
export function createInvoiceDocument({ database }: Services, invoiceId: string) {
  return database.read(async session =>
    buildInvoiceDocument(
      await requireInvoice(session, invoiceId),
      await getSetting(session, PAPER_FORMAT),
    ),
  );
}
