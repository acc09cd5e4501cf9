import type { InvoiceStatus, InvoiceSummary } from '../../types/invoices';
import { groupBy, sumValues } from '../collections';
import { normalizeName } from '../text';

/** An invoice with its status, and the conflicts that two offline phones can cause. */
export interface InvoiceListItem extends InvoiceSummary {
  status: InvoiceStatus;
  hasDuplicateNumber: boolean;
  /** The numbers of the other invoices that bill one of its entries. */
  overlappingNumbers: string[];
}

/** `today` is `YYYY-MM-DD`. An invoice is overdue from the day after its due date. */
function getInvoiceStatus(invoice: InvoiceSummary, today: string): InvoiceStatus {
  if (invoice.voidedAt !== null) {
    return 'void';
  }
  if (invoice.paidAt !== null) {
    return 'paid';
  }
  return today > invoice.dueDate ? 'overdue' : 'unpaid';
}

export function buildInvoiceList(
  summaries: readonly InvoiceSummary[],
  overlaps: readonly { firstId: string; secondId: string }[],
  today: string,
): InvoiceListItem[] {
  const items = summaries
    .filter(summary => !summary.deleted)
    .map<InvoiceListItem>(summary => ({
      ...summary,
      status: getInvoiceStatus(summary, today),
      hasDuplicateNumber: false,
      overlappingNumbers: [],
    }));

  const itemsInForce = items.filter(item => item.status !== 'void');
  for (const group of groupBy(itemsInForce, item => normalizeName(item.number)).values()) {
    for (const item of group) {
      item.hasDuplicateNumber = group.length > 1;
    }
  }

  const itemsById = new Map(items.map(item => [item.id, item]));
  for (const { firstId, secondId } of overlaps) {
    const first = itemsById.get(firstId);
    const second = itemsById.get(secondId);
    if (first && second) {
      first.overlappingNumbers.push(second.number);
      second.overlappingNumbers.push(first.number);
    }
  }
  return items;
}

export function isOutstanding({ status }: InvoiceListItem): boolean {
  return status === 'unpaid' || status === 'overdue';
}

/** An overdue invoice is also an unpaid one. */
export function filterByStatus(items: readonly InvoiceListItem[], status: InvoiceStatus) {
  return items.filter(item => (status === 'unpaid' ? isOutstanding(item) : item.status === status));
}

/** Sums the unpaid invoices per currency, since amounts are never converted. */
export function sumOutstanding(items: readonly InvoiceListItem[]) {
  const byCurrency = groupBy(items.filter(isOutstanding), item => item.currency);
  return [...byCurrency].map(([currency, group]) => ({
    currency,
    amountCents: sumValues(group.map(item => item.totalCents)),
  }));
}
