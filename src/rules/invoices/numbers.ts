import type { Invoice } from '../../types/invoices';
import { normalizeName } from '../text';

const FIRST_NUMBER = 'INV-001';

type NumberedInvoice = Pick<Invoice, 'number' | 'issueDate'>;

/** Returns the message for a `number` that one of `invoices` has, in any letter case. */
export function findNumberConflict(
  invoices: readonly NumberedInvoice[],
  number: string,
): string | null {
  const numberKey = normalizeName(number);
  return invoices.some(invoice => normalizeName(invoice.number) === numberKey)
    ? `${number} has been used before. Choose another number.`
    : null;
}

/** Increments the last run of digits that is not the year. A new year restarts the count. */
function incrementNumber({ number, issueDate }: NumberedInvoice, year: string): string {
  const previousYear = issueDate.slice(0, 4);
  // The runs of digits are at the odd indexes.
  const parts = number.split(/(\d+)/);
  if (parts.length === 1) {
    return `${number}-2`;
  }
  const lastDigitsIndex = parts.length - 2;
  const yearIndex = lastDigitsIndex > 1 ? parts.indexOf(previousYear) : -1;
  const counterIndex = yearIndex === lastDigitsIndex ? lastDigitsIndex - 2 : lastDigitsIndex;
  const counter = parts[counterIndex] as string;
  const isNewYear = yearIndex !== -1 && year > previousYear;
  if (isNewYear) {
    parts[yearIndex] = year;
  }
  parts[counterIndex] = String(isNewYear ? 1n : BigInt(counter) + 1n).padStart(counter.length, '0');
  return parts.join('');
}

/** Continues the numbering of the latest invoice. `invoices` is ordered newest first. */
export function suggestNextNumber(invoices: readonly NumberedInvoice[], issueDate: string): string {
  const [latest] = invoices;
  if (!latest) {
    return FIRST_NUMBER;
  }
  const year = issueDate.slice(0, 4);
  const usedKeys = new Set(invoices.map(invoice => normalizeName(invoice.number)));
  let number = incrementNumber(latest, year);
  while (usedKeys.has(normalizeName(number))) {
    number = incrementNumber({ number, issueDate }, year);
  }
  return number;
}
