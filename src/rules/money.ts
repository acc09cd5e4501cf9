import { MAX_RATE_CENTS } from '../constants/limits';
import { HOUR_MS } from '../constants/time';

const currencyFormats = new Map<string, { formatter: Intl.NumberFormat; minorUnits: number }>();

function getCurrencyFormat(currency: string) {
  let format = currencyFormats.get(currency);
  if (!format) {
    const formatter = new Intl.NumberFormat(undefined, { style: 'currency', currency });
    format = {
      formatter,
      minorUnits: 10 ** (formatter.resolvedOptions().maximumFractionDigits ?? 2),
    };
    currencyFormats.set(currency, format);
  }
  return format;
}

/** Returns the earnings in the smallest unit of `currency`, rounded half up. */
export function calculateEarnings(durationMs: number, rateCents: number, currency: string): number {
  const { minorUnits } = getCurrencyFormat(currency);
  const numerator = BigInt(durationMs) * BigInt(rateCents) * BigInt(minorUnits);
  const denominator = BigInt(HOUR_MS * 100);
  return Number((numerator + denominator / 2n) / denominator);
}

/** Formats `amount`, which is in the smallest unit of `currency`. */
export function formatMoney(amount: number, currency: string): string {
  const { formatter, minorUnits } = getCurrencyFormat(currency);
  return formatter.format(amount / minorUnits);
}

/** Parses "42", "42.5" or "42,50" to hundredths. Returns null for other text. */
export function parseRateInput(text: string): number | null {
  const match = /^(\d+)(?:[.,](\d{0,2}))?$/.exec(text.replace(/\s/g, ''));
  if (!match) {
    return null;
  }
  const [, whole, fraction = ''] = match;
  const rateCents = Number(whole) * 100 + Number(fraction.padEnd(2, '0'));
  return rateCents <= MAX_RATE_CENTS ? rateCents : null;
}

/** The inverse of `parseRateInput`. */
export function formatRateInput(rateCents: number | null): string {
  return rateCents === null ? '' : (rateCents / 100).toFixed(rateCents % 100 === 0 ? 0 : 2);
}
