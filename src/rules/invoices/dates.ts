// An invoice stores calendar dates, so that it reads the same in every time zone.
import type { Invoice } from '../../types/invoices';
import { getPeriodBounds, parseDateKey } from '../calendar';
import { formatDate, formatDateRange } from '../format';

export function formatDateKey(dateKey: string): string {
  return formatDate(parseDateKey(dateKey));
}

export function formatBillingPeriod({ from, to }: Pick<Invoice, 'from' | 'to'>): string {
  return formatDateRange({
    start: parseDateKey(from),
    end: getPeriodBounds('day', parseDateKey(to)).end,
  });
}
