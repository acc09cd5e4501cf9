import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import { floorToSecond } from '../calendar';
import { SERIAL_EPOCH } from './dates';

/** A start or end cell, split into its parts. */
export interface TimestampParts {
  /** Undefined if the cell holds only a time of day. */
  dateText: string | undefined;
  /** Whole seconds since midnight on the wall clock, in milliseconds. */
  timeMs: number;
  /** Minutes east of UTC. Null means the phone's local time. */
  utcOffset: number | null;
}

const MAX_TIMESTAMP_LENGTH = 100;
const MAX_OFFSET_HOURS = 14;

const DATE = String.raw`(?:(.*?\d)T|(.*?[^\s,]),?\s+)?`;
const TIME = String.raw`(\d\d?)(?:[:.h](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?)?\s*(?:([ap])\.?\s?m\.?)?`;
const ZONE = String.raw`\s*(Z|UTC|GMT)?(?:([+-])(\d\d?):?([0-5]\d)?)?(?:\s?[([][^\d]*[)\]])?`;
const TIMESTAMP = new RegExp(`^${DATE}${TIME}${ZONE}$`, 'i');
const COMPACT_TIME = /T(\d\d)(\d\d)(\d\d)/;
const SERIAL_TIMESTAMP = /^[3-7]\d{4}(?:[.,]\d+)?$/;
const UNIX_TIMESTAMP = /^1\d{9}(?:\d{3})?$/;

function toTimeMs(match: RegExpExecArray): number | null {
  const meridiem = match[6]?.toLowerCase();
  const clockHours = Number(match[3]);
  const minutes = Number(match[4] ?? 0);
  const seconds = Number(match[5] ?? 0);
  const hours = meridiem ? (clockHours % 12) + (meridiem === 'p' ? 12 : 0) : clockHours;
  const timeMs = hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
  const hasValidHours = meridiem ? clockHours <= 12 : match[4] !== undefined;
  return hasValidHours && minutes < 60 && seconds < 60 && timeMs <= DAY_MS ? timeMs : null;
}

function toUtcOffset(match: RegExpExecArray): number | null {
  const sign = match[8];
  if (sign === undefined) {
    return match[7] === undefined ? null : 0;
  }
  const minutes = Number(match[9]) * 60 + Number(match[10] ?? 0);
  return sign === '-' ? 0 - minutes : minutes;
}

function splitWallClock(wallClock: number, utcOffset: number | null): TimestampParts {
  const dateText = new Date(wallClock).toISOString().slice(0, 10);
  return { dateText, timeMs: floorToSecond(wallClock % DAY_MS), utcOffset };
}

function parseNumericTimestamp(text: string): TimestampParts | null {
  if (SERIAL_TIMESTAMP.test(text)) {
    const seconds = Math.round((Number(text.replace(',', '.')) * DAY_MS) / SECOND_MS);
    return splitWallClock(SERIAL_EPOCH + seconds * SECOND_MS, null);
  }
  return UNIX_TIMESTAMP.test(text) ? splitWallClock(Number(text.padEnd(13, '0')), 0) : null;
}

function parseClockTimestamp(text: string): TimestampParts | null {
  const match = TIMESTAMP.exec(text);
  const timeMs = match && toTimeMs(match);
  if (!match || timeMs === null || Number(match[9]) > MAX_OFFSET_HOURS) {
    return null;
  }
  return { dateText: match[1] ?? match[2], timeMs, utcOffset: toUtcOffset(match) };
}

/** Returns null if `cell` has no valid time of day. The date is not validated. */
export function splitTimestamp(cell: string): TimestampParts | null {
  const text = cell.trim();
  if (text.length > MAX_TIMESTAMP_LENGTH) {
    return null;
  }
  return (
    parseClockTimestamp(text) ??
    parseNumericTimestamp(text) ??
    parseClockTimestamp(text.normalize('NFKC').replace(COMPACT_TIME, 'T$1:$2:$3'))
  );
}

export function isTimeText(cell: string): boolean {
  return splitTimestamp(cell) !== null;
}
