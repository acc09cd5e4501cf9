import { MINUTE_MS } from '../../constants/time';
import type { BilledTime, BillingOptions, Invoice, InvoiceLine } from '../../types/invoices';
import type { Entry } from '../../types/records';
import type { Interval } from '../../types/time';
import { toDateKey } from '../calendar';
import { getActivity, type Catalog } from '../catalog';
import { groupBy, sumValues } from '../collections';
import { getLength, sumLengths } from '../intervals';
import { calculateEarnings } from '../money';
import { findOverlappingItems, getUnbilledIntervals, mergeBilledTime } from './billedTime';

/** A finished, unbilled entry that has a rate. */
export interface BillableEntry
  extends Interval, Pick<Entry, 'id' | 'activityId' | 'pauses' | 'note'> {
  rateCents: number;
}

/** The part of `entry` that an invoice charges for. */
interface Charge extends BilledTime {
  entry: BillableEntry;
}

export interface InvoiceContent extends Pick<Invoice, 'lines' | 'entryIds' | 'billedTime'> {
  /** Charged entries that share time with each other, or with another invoice. */
  overlappingEntries: BillableEntry[];
  /** The entries' time that is not charged, because another invoice has charged for it. */
  alreadyBilledMs: number;
}

export function roundUpDuration(durationMs: number, roundingMinutes: number): number {
  const stepMs = roundingMinutes * MINUTE_MS;
  return stepMs === 0 ? durationMs : Math.ceil(durationMs / stepMs) * stepMs;
}

function buildLines(
  charges: readonly Charge[],
  catalog: Catalog,
  { currency, roundingMinutes, lineGrouping }: BillingOptions,
): InvoiceLine[] {
  const isPerEntry = lineGrouping === 'entry';
  const groups = groupBy(charges, ({ entry }) =>
    isPerEntry ? entry.id : `${entry.rateCents} ${entry.activityId}`,
  );
  return [...groups.values()].map(group => {
    const { activityId, start, note, rateCents } = (group[0] as Charge).entry;
    const durations = group.map(({ intervals }) =>
      roundUpDuration(sumLengths(intervals), roundingMinutes),
    );
    return {
      date: isPerEntry ? toDateKey(start) : null,
      activityName: getActivity(catalog, activityId).path,
      note: isPerEntry ? note : '',
      durationMs: sumValues(durations),
      rateCents,
      amountCents: sumValues(
        durations.map(durationMs => calculateEarnings(durationMs, rateCents, currency)),
      ),
    };
  });
}

/**
 * Prices `entries`. Time that `previouslyBilled` covers for the same activity is not charged: a
 * re-import, or a split or merge on an offline phone, can put billed time into an unbilled entry.
 */
export function buildInvoiceContent(
  entries: readonly BillableEntry[],
  previouslyBilled: readonly BilledTime[],
  catalog: Catalog,
  options: BillingOptions,
): InvoiceContent {
  const billedByActivityId = new Map(
    mergeBilledTime(previouslyBilled).map(item => [item.activityId, item.intervals]),
  );
  const charges: Charge[] = [...entries]
    .sort((a, b) => a.start - b.start)
    .map(entry => ({
      entry,
      activityId: entry.activityId,
      intervals: getUnbilledIntervals(entry, billedByActivityId.get(entry.activityId) ?? []),
    }))
    .filter(charge => charge.intervals.length > 0);
  const overlappingItems = findOverlappingItems([...charges, ...previouslyBilled]);
  const trackedMs = sumValues(entries.map(entry => getLength(entry) - sumLengths(entry.pauses)));
  return {
    lines: buildLines(charges, catalog, options),
    entryIds: charges.map(charge => charge.entry.id),
    billedTime: mergeBilledTime(charges),
    overlappingEntries: charges
      .filter(charge => overlappingItems.has(charge))
      .map(charge => charge.entry),
    alreadyBilledMs: trackedMs - sumLengths(charges.flatMap(charge => charge.intervals)),
  };
}
