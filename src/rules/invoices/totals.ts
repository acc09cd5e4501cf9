import type { InvoiceLine, InvoiceTax, InvoiceTotals } from '../../types/invoices';
import { sumValues } from '../collections';
import { formatNumber } from '../locale';
import { divideRoundingHalfUp, parseDecimalInput } from '../money';

const TAX_RATE_DIGITS = 3;
const TAX_RATE_PER_PERCENT = 10 ** TAX_RATE_DIGITS;
export const MAX_TAX_RATE = 100 * TAX_RATE_PER_PERCENT;

export function sumChargedTime(lines: readonly InvoiceLine[]): number {
  return sumValues(lines.map(line => line.durationMs));
}

/** Tax is rounded half up once, on the subtotal. */
export function calculateInvoiceTotals(
  lines: readonly InvoiceLine[],
  taxRate: number | null,
): InvoiceTotals {
  const subtotalCents = sumValues(lines.map(line => line.amountCents));
  const taxCents = divideRoundingHalfUp(
    BigInt(subtotalCents) * BigInt(taxRate ?? 0),
    BigInt(MAX_TAX_RATE),
  );
  return { subtotalCents, taxCents, totalCents: subtotalCents + taxCents };
}

/** Parses a percentage such as "20" or "9,975". Returns null for other text, or above 100. */
export function parseTaxRateInput(text: string): number | null {
  return parseDecimalInput(text, TAX_RATE_DIGITS, MAX_TAX_RATE);
}

export function formatTaxRateInput(taxRate: number | null): string {
  return taxRate === null ? '' : String(taxRate / TAX_RATE_PER_PERCENT);
}

/** Lists the rows between the lines and the total: none without tax. */
export function listTaxRows(invoice: InvoiceTax & InvoiceTotals) {
  if (invoice.taxRate === null) {
    return [];
  }
  const percentage = formatNumber(invoice.taxRate / TAX_RATE_PER_PERCENT);
  return [
    { label: 'Subtotal', amountCents: invoice.subtotalCents },
    { label: `${invoice.taxLabel || 'Tax'} ${percentage}%`, amountCents: invoice.taxCents },
  ];
}
