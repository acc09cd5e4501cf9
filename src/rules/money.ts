import { THREE_DECIMAL_CURRENCIES, ZERO_DECIMAL_CURRENCIES } from '../constants/currencies';
import { MAX_RATE_CENTS } from '../constants/limits';
import { HOUR_MS } from '../constants/time';
import { createNumberFormat } from './locale';

const RATE_DIGITS = 2;

const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(currency: string, fractionDigits: number): Intl.NumberFormat {
  const key = currency + fractionDigits;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = createNumberFormat({
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    formatters.set(key, formatter);
  }
  return formatter;
}

function getFractionDigits(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

/** Returns the number of smallest units in one major unit: 100 for USD, 1 for JPY. */
export function getMinorUnits(currency: string): number {
  return 10 ** getFractionDigits(currency);
}

export function divideRoundingHalfUp(numerator: bigint, denominator: bigint): number {
  return Number((numerator + denominator / 2n) / denominator);
}

/** Returns the earnings in the smallest unit of `currency`, rounded half up. */
export function calculateEarnings(durationMs: number, rateCents: number, currency: string): number {
  return divideRoundingHalfUp(
    BigInt(durationMs) * BigInt(rateCents) * BigInt(getMinorUnits(currency)),
    BigInt(HOUR_MS * 100),
  );
}

/** Formats `amount`, which is in the smallest unit of `currency`. */
export function formatMoney(amount: number, currency: string): string {
  return getFormatter(currency, getFractionDigits(currency)).format(
    amount / getMinorUnits(currency),
  );
}

/** Formats an hourly rate. A fraction is shown even in a currency that has no minor unit. */
export function formatRate(rateCents: number, currency: string): string {
  const rateDigits = rateCents % 100 === 0 ? 0 : RATE_DIGITS;
  const fractionDigits = Math.max(rateDigits, getFractionDigits(currency));
  return getFormatter(currency, fractionDigits).format(rateCents / 100);
}

/**
 * Parses a decimal with a point or a comma to an integer scaled by 10 ** `fractionDigits`. Returns
 * null for other text, for more decimals and for a result above `maxValue`.
 */
export function parseDecimalInput(
  text: string,
  fractionDigits: number,
  maxValue: number,
): number | null {
  const [, whole, fraction = ''] = /^(\d+)(?:[.,](\d*))?$/.exec(text.replace(/\s/g, '')) ?? [];
  if (whole === undefined || fraction.length > fractionDigits) {
    return null;
  }
  const value = Number(whole + fraction.padEnd(fractionDigits, '0'));
  return value <= maxValue ? value : null;
}

/** Parses "42", "42.5" or "42,50" to hundredths. Returns null for other text. */
export function parseRateInput(text: string): number | null {
  return parseDecimalInput(text, RATE_DIGITS, MAX_RATE_CENTS);
}

/** The inverse of `parseRateInput`. */
export function formatRateInput(rateCents: number | null): string {
  return rateCents === null ? '' : (rateCents / 100).toFixed(rateCents % 100 === 0 ? 0 : 2);
}
