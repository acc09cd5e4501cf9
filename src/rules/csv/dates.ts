// Dates are parsed field by field, because Hermes's `Date` parser rolls 30 February over.
import { MIN_YEAR } from '../../constants/limits';
import { DAY_MS } from '../../constants/time';
import type { DateOrder } from '../../types/csv';
import { getPreferredLanguages } from '../locale';
import { normalizeSearchText } from '../text';

/** The wall-clock midnight that a date means in each field order, or null where it is invalid. */
export type DateCandidates = Record<DateOrder, number | null>;

/** Day 0 of a spreadsheet's serial dates. */
export const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

const NUMERIC_DATE = /^(\d{1,4}) ?([-/.]) ?(\d{1,2}) ?\2 ?(\d{1,4})\.?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const SERIAL_DATE = /^[3-7]\d{4}$/;
const WORD = /[^\s\d,./()-]+/g;
// prettier-ignore
const FILLER_WORDS = ['at', 'of', 'st', 'nd', 'rd', 'th', 'um', 'om', 'a', 'de', 'kl', '年', '月', '日'];

let dateWords: Map<string, number | null> | undefined;

/** Maps each month name, in English and the phone's language, to its number, and other words to null. */
function buildDateWords(): Map<string, number | null> {
  const words = new Map<string, number | null>([['sept', 9]]);
  function addNames(field: 'weekday' | 'month', dates: number[]) {
    for (const locale of [getPreferredLanguages(), 'en']) {
      for (const width of ['short', 'long']) {
        const formatter = new Intl.DateTimeFormat(locale, { [field]: width, timeZone: 'UTC' });
        dates.forEach((date, index) => {
          const name = normalizeSearchText(formatter.format(date)).replace('.', '');
          words.set(name, field === 'month' ? index + 1 : null);
        });
      }
    }
  }

  FILLER_WORDS.forEach(word => words.set(word, null));
  addNames(
    'weekday',
    Array.from({ length: 7 }, (_, index) => index * DAY_MS),
  );
  addNames(
    'month',
    Array.from({ length: 12 }, (_, index) => Date.UTC(MIN_YEAR, index)),
  );
  return words;
}

function buildDate(yearText: string, monthText: string, dayText: string): number | null {
  const shortYearBase = Number(yearText) < MIN_YEAR % 100 ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? shortYearBase : 0);
  const month = Number(monthText);
  const day = Number(dayText);
  const date = Date.UTC(year, month - 1, day);
  const isValid =
    year >= MIN_YEAR && month >= 1 && month <= 12 && day >= 1 && date < Date.UTC(year, month);
  return isValid ? date : null;
}

function toUnambiguousDate(date: number | null): DateCandidates {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

function parseNumericDate(text: string): DateCandidates {
  const [, first = '', separator, second = '', third = ''] = NUMERIC_DATE.exec(text) ?? [];
  if (first.length === 4) {
    return toUnambiguousDate(buildDate(first, second, third));
  }
  if (separator === '.') {
    return toUnambiguousDate(buildDate(third, second, first));
  }
  return {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst: separator === '-' ? buildDate(first, second, third) : null,
  };
}

function parseDateWithWords(text: string, words: string[]): DateCandidates {
  const knownWords = (dateWords ??= buildDateWords());
  // An unknown word, such as another language's "PM", could change the meaning.
  if (!words.every(word => knownWords.has(word))) {
    return toUnambiguousDate(null);
  }
  // A weekday precedes the month and can be spelled like one: "mar" is Tuesday in Spanish.
  const month = words.flatMap(word => knownWords.get(word) ?? []).at(-1);
  if (month === undefined) {
    const numericText = /\d.*\d/.exec(text.replace(/[年月]/g, '-'))?.[0];
    return parseNumericDate(numericText ?? '');
  }
  const [first = '', second = '', extra] = text.match(/\d+/g) ?? [];
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return toUnambiguousDate(extra === undefined ? buildDate(year, String(month), day) : null);
}

export function parseDate(dateText: string): DateCandidates {
  const text = normalizeSearchText(dateText).replace(COMPACT_DATE, '$1-$2-$3');
  if (SERIAL_DATE.test(text)) {
    return toUnambiguousDate(SERIAL_EPOCH + Number(text) * DAY_MS);
  }
  const words = text.match(WORD);
  return words ? parseDateWithWords(text, words) : parseNumericDate(text);
}
