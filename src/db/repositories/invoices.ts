import { desc, eq, sql } from 'drizzle-orm';
import type { BilledTime, Client, Invoice, InvoiceSummary } from '../../types/invoices';
import type { Interval } from '../../types/time';
import { clients, invoiceOverlaps, invoices } from '../schema/invoices';
import { selectJson, type Session } from '../session';
import { selectRecords } from './records';

/** Lists all invoices, newest first. Deleted ones are included, because their numbers stay used. */
export function listInvoiceSummaries(session: Session): Promise<InvoiceSummary[]> {
  return session
    .select({
      id: invoices.id,
      number: invoices.number,
      clientName: invoices.clientName,
      issueDate: invoices.issueDate,
      dueDate: invoices.dueDate,
      currency: invoices.currency,
      totalCents: invoices.totalCents,
      paidAt: invoices.paidAt,
      voidedAt: invoices.voidedAt,
      deleted: invoices.deleted,
    })
    .from(invoices)
    .orderBy(desc(invoices.createdAt), desc(sql`rowid`));
}

export function listInvoiceOverlaps(session: Session) {
  return session.select().from(invoiceOverlaps);
}

/** Lists the billed time of every invoice in force that intersects `range`. */
export async function listBilledTime(session: Session, range: Interval): Promise<BilledTime[]> {
  const billedTimeByInvoice = await selectJson<BilledTime[][]>(
    session,
    sql`SELECT json_group_array(json(billed_time)) FROM invoices
      WHERE deleted = 0 AND voided_at IS NULL
        AND billed_start < ${range.end} AND billed_end > ${range.start}`,
  );
  return billedTimeByInvoice.flat();
}

/** Returns the size of `invoice` as UTF-8 JSON. */
export async function measureInvoiceBytes(session: Session, invoice: Invoice): Promise<number> {
  const [row] = await session.values<[number]>(
    sql`SELECT length(CAST(${JSON.stringify(invoice)} AS BLOB))`,
  );
  return row?.[0] ?? 0;
}

export async function insertInvoiceRecord(session: Session, invoice: Invoice) {
  await session.insert(invoices).values(invoice);
}

/** What the write path sets on a modified record. Invoices are written outside it. */
function buildStamp(now: number) {
  return { updatedAt: sql`max(${now}, updated_at + 1)`, unsent: true };
}

export async function updateInvoiceStatus(
  session: Session,
  invoiceId: string,
  changes: Partial<Pick<Invoice, 'paidAt' | 'voidedAt'>>,
  now: number,
) {
  await session
    .update(invoices)
    .set({ ...changes, ...buildStamp(now) })
    .where(eq(invoices.id, invoiceId));
}

export function listClients(session: Session): Promise<Client[]> {
  return selectRecords(session, 'client', sql`WHERE deleted = 0 ORDER BY name COLLATE NOCASE, id`);
}

export async function updateClient(
  session: Session,
  clientId: string,
  changes: Partial<Pick<Client, 'name' | 'address' | 'deleted'>>,
  now: number,
) {
  await session
    .update(clients)
    .set({ ...changes, ...buildStamp(now) })
    .where(eq(clients.id, clientId));
}
