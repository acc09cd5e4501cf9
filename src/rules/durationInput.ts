import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/time';
import { formatHoursAndMinutes, formatStopwatch } from './format';

const CLOCK_PATTERN = /^(\d{1,5}):([0-5]\d)(?::([0-5]\d))?$/;
const UNIT_PATTERN = /^(?:(\d{1,5}(?:\.\d+)?)h)?(?:(\d{1,6})(?:m|min)?)?$/;

/** Parses "1:30", "1:30:15", "1h 30m", "1,5h" or "90" (minutes). Returns null for other text. */
export function parseDurationInput(text: string): number | null {
  const compactText = text.toLowerCase().replace(/\s/g, '').replace(',', '.');
  const match = CLOCK_PATTERN.exec(compactText) ?? UNIT_PATTERN.exec(compactText);
  if (!match || compactText === '') {
    return null;
  }
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  const durationMs =
    Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS;
  return Math.round(durationMs / SECOND_MS) * SECOND_MS;
}

/** The inverse of `parseDurationInput`. Seconds appear only when they are not zero. */
export function formatDurationInput(durationMs: number): string {
  return durationMs % MINUTE_MS === 0
    ? formatHoursAndMinutes(durationMs)
    : formatStopwatch(durationMs);
}
