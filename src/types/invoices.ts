import type { BaseRecord } from './records';
import type { Interval } from './time';

export const ROUNDING_MINUTES = [0, 6, 15, 30] as const;
export const LINE_GROUPINGS = ['entry', 'activity'] as const;

export type InvoiceStatus = 'unpaid' | 'overdue' | 'paid' | 'void';

export interface Client extends BaseRecord {
  name: string;
  address: string;
}

export interface InvoiceLine {
  /** The entry's start date as `YYYY-MM-DD`. Null for a line per activity and rate. */
  date: string | null;
  activityName: string;
  note: string;
  /** The charged time, after rounding. */
  durationMs: number;
  /** Hundredths of the major currency unit per hour. */
  rateCents: number;
  amountCents: number;
}

/** The tracked time of one activity that an invoice charges for. */
export interface BilledTime {
  activityId: string;
  intervals: Interval[];
}

/** How entries become lines. */
export interface BillingOptions {
  currency: string;
  /** Each entry is rounded up to a multiple of this. 0 disables rounding. */
  roundingMinutes: (typeof ROUNDING_MINUTES)[number];
  lineGrouping: (typeof LINE_GROUPINGS)[number];
}

/** Amounts are in the smallest unit of the invoice's currency. */
export interface InvoiceTotals {
  subtotalCents: number;
  taxCents: number;
  totalCents: number;
}

export interface InvoiceTax {
  taxLabel: string;
  /** Thousandths of a percent: 9.975% is 9975. Null means no tax line. */
  taxRate: number | null;
}

/** Holds a copy of all that its document shows. Only `paidAt` and `voidedAt` ever change. */
export interface Invoice extends BaseRecord, BillingOptions, InvoiceTax, InvoiceTotals {
  number: string;
  clientName: string;
  clientAddress: string;
  senderName: string;
  senderDetails: string;
  paymentTerms: string;
  /** First day, as `YYYY-MM-DD`. */
  from: string;
  /** Last day, inclusive, as `YYYY-MM-DD`. */
  to: string;
  issueDate: string;
  dueDate: string;
  /** As selected. An empty list means all activities. */
  activityIds: string[];
  lines: InvoiceLine[];
  /** The source of truth for billing. Triggers derive `Entry.invoiceId` from it. */
  entryIds: string[];
  billedTime: BilledTime[];
  /** The bounds of `billedTime`. */
  billedStart: number;
  billedEnd: number;
  createdAt: number;
  paidAt: number | null;
  voidedAt: number | null;
}

/** The fields that the list of invoices needs. */
export type InvoiceSummary = Pick<
  Invoice,
  | 'id'
  | 'number'
  | 'clientName'
  | 'issueDate'
  | 'dueDate'
  | 'currency'
  | 'totalCents'
  | 'paidAt'
  | 'voidedAt'
  | 'deleted'
>;
