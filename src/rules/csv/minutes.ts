import { MINUTE_MS, SECOND_MS } from '../../constants/time';

const DECIMAL_NUMBER = /^(?:\d+[.,]?\d*|[.,]\d+)(?:e[+-]?\d+)?$/i;
const GROUPED_NUMBER = /^[1-9]\d{0,2}([,. '’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const MAX_NUMBER_LENGTH = 30;

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

/**
 * Parses a `duration_minutes` cell, or returns null if it is unreadable. "1,440" is 1440 if the
 * entry's span is long enough for that, and 1.44 otherwise.
 */
export function parseMinutes(cell: string, spanMs: number): number | null {
  if (cell === '' || cell.length > MAX_NUMBER_LENGTH) {
    return null;
  }
  const text = DECIMAL_NUMBER.test(cell) ? cell : cell.normalize('NFKC').trim();
  const groupSeparator = GROUPED_NUMBER.exec(text)?.[1];
  if (groupSeparator) {
    const minutes = parseDecimal(text.replaceAll(groupSeparator, ''));
    if (minutes * MINUTE_MS < 2 * spanMs) {
      return minutes;
    }
  }
  return DECIMAL_NUMBER.test(text) ? parseDecimal(text) : null;
}

/** Returns the unit of a `duration_minutes` cell's last digit. Entries are exact to the second. */
export function getRoundingUnitMs(cell: string): number {
  const decimalCount = /[.,](\d+)[^.,]*$/.exec(cell)?.[1]?.length ?? 0;
  return Math.max(MINUTE_MS / 10 ** decimalCount, SECOND_MS);
}

/** Returns the time by which `minutes` falls short of the span, unless rounding explains it. */
export function getPausedMs(spanMs: number, minutes: number, roundingUnitMs: number): number {
  const shortfallMs = spanMs - Math.round(minutes * 60) * SECOND_MS;
  return shortfallMs >= roundingUnitMs ? shortfallMs : 0;
}
