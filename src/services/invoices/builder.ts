import { MAX_INVOICE_ENTRIES } from '../../constants/invoices';
import { getCatalog } from '../../db/repositories/catalog';
import { listBilledTime, listClients, listInvoiceSummaries } from '../../db/repositories/invoices';
import { findLiveRecord } from '../../db/repositories/records';
import { getSetting } from '../../db/repositories/settings';
import {
  countUnratedEntries,
  findFirstUnbilledStart,
  listBillableEntries,
} from '../../db/repositories/unbilledEntries';
import type { Session } from '../../db/session';
import { resolveActivitySelection } from '../../rules/activitySelection';
import { getPeriodBounds, toDateKey } from '../../rules/calendar';
import type { Catalog } from '../../rules/catalog';
import { UserError } from '../../rules/errors';
import {
  getDueDate,
  getInheritedClientFields,
  getInheritedOptions,
  type InvoiceDraft,
  type InvoiceSelection,
  type SenderProfile,
} from '../../rules/invoices/draft';
import { buildInvoiceContent, type InvoiceContent } from '../../rules/invoices/lines';
import { suggestNextNumber } from '../../rules/invoices/numbers';
import { SENDER_PROFILE } from '../../rules/invoices/settings';
import { CURRENCY } from '../../rules/settings';
import { formatCount, normalizeName } from '../../rules/text';
import type { Client, InvoiceSummary } from '../../types/invoices';
import type { Services } from '../context';

export interface InvoiceBuilderState {
  catalog: Catalog;
  clients: Client[];
  invoices: InvoiceSummary[];
  sender: SenderProfile;
  /** The suggested draft. Its range covers all unbilled time. */
  draft: InvoiceDraft;
}

export interface InvoicePreview extends InvoiceContent {
  currency: string;
  /** The selected entries that are left out because they have no rate. */
  unratedCount: number;
}

function findLatestInvoice(session: Session, summaries: InvoiceSummary[]) {
  const latest = summaries.find(summary => !summary.deleted);
  return latest && findLiveRecord(session, 'invoice', latest.id);
}

export function loadInvoiceBuilder({ database }: Services): Promise<InvoiceBuilderState> {
  return database.read(async (session, now) => {
    const catalog = await getCatalog(session);
    const invoices = await listInvoiceSummaries(session);
    const latestInvoice = await findLatestInvoice(session, invoices);
    const sender = await getSetting(session, SENDER_PROFILE);
    const firstStart = Math.min(now, (await findFirstUnbilledStart(session)) ?? now);
    const issueDate = toDateKey(now);
    const draft: InvoiceDraft = {
      clientName: '',
      clientAddress: '',
      range: {
        start: getPeriodBounds('day', firstStart).start,
        end: getPeriodBounds('day', now).end,
      },
      activityIds: catalog.activities
        .filter(activity => activity.hourlyRateCents !== null)
        .map(activity => activity.id),
      currency: await getSetting(session, CURRENCY),
      number: suggestNextNumber(invoices, issueDate),
      issueDate,
      dueDate: getDueDate(issueDate, sender.dueDayCount),
      roundingMinutes: 0,
      lineGrouping: 'entry',
      taxLabel: '',
      taxPercentage: '',
      ...(latestInvoice && getInheritedOptions(latestInvoice)),
    };
    return { catalog, clients: await listClients(session), invoices, sender, draft };
  });
}

/** Returns the draft fields for a saved client: its address, and the options of its last invoice. */
export function loadClientFields(
  { database }: Services,
  client: Client,
): Promise<Partial<InvoiceDraft>> {
  return database.read(async session => {
    const nameKey = normalizeName(client.name);
    const summaries = await listInvoiceSummaries(session);
    const latestInvoice = await findLatestInvoice(
      session,
      summaries.filter(summary => normalizeName(summary.clientName) === nameKey),
    );
    return {
      clientName: client.name,
      clientAddress: client.address,
      ...(latestInvoice && getInheritedClientFields(latestInvoice, await getCatalog(session))),
    };
  });
}

export async function getInvoicePreview(
  session: Session,
  selection: InvoiceSelection,
): Promise<InvoicePreview> {
  const { range, currency } = selection;
  const catalog = await getCatalog(session);
  const filter = { range, activityIds: resolveActivitySelection(catalog, selection.activityIds) };
  const entries = await listBillableEntries(session, filter, MAX_INVOICE_ENTRIES + 1);
  if (entries.length > MAX_INVOICE_ENTRIES) {
    throw new UserError(
      `An invoice holds at most ${formatCount(MAX_INVOICE_ENTRIES, 'entry', 'entries')}. Choose a shorter period or fewer activities.`,
    );
  }
  const end = entries.reduce((latestEnd, entry) => Math.max(latestEnd, entry.end), range.end);
  const previouslyBilled = await listBilledTime(session, { start: range.start, end });
  return {
    ...buildInvoiceContent(entries, previouslyBilled, catalog, selection),
    currency,
    unratedCount: await countUnratedEntries(session, filter),
  };
}

export function previewInvoice({ database }: Services, selection: InvoiceSelection) {
  return database.read(session => getInvoicePreview(session, selection));
}
