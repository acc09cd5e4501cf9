import type { DateOrder, DateOrderQuestion } from '../../types/csv';
import { parseDateKey } from '../calendar';
import type { DateCandidates } from './dates';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];

/** A distinct date of a file, with the line on which it first occurs. */
export interface FileDate {
  dateText: string;
  line: number;
  candidates: DateCandidates;
}

function differsBetween({ candidates }: FileDate, orders: DateOrder[]): boolean {
  return new Set(orders.map(order => candidates[order])).size > 1;
}

function buildQuestion(
  { dateText, line, candidates }: FileDate,
  orders: DateOrder[],
): DateOrderQuestion {
  const options = orders.map(order => {
    const date = candidates[order];
    return {
      order,
      date: date === null ? null : parseDateKey(new Date(date).toISOString().slice(0, 10)),
    };
  });
  return { line, dateText, options };
}

/** Returns the one order that fits all of a file's dates, or a question if several or none do. */
export function inferDateOrder(fileDates: Iterable<FileDate>): DateOrder | DateOrderQuestion {
  const dates = [...fileDates].filter(date => differsBetween(date, DATE_ORDERS));
  const fittingOrders = DATE_ORDERS.filter(order =>
    dates.every(({ candidates }) => candidates[order] !== null),
  );
  const possibleOrders =
    fittingOrders.length > 0
      ? fittingOrders
      : DATE_ORDERS.filter(order => dates.some(({ candidates }) => candidates[order] !== null));
  const ambiguousDates = dates.filter(date => differsBetween(date, possibleOrders));
  const example =
    ambiguousDates.find(date => possibleOrders.every(order => date.candidates[order] !== null)) ??
    ambiguousDates[0];
  return example ? buildQuestion(example, possibleOrders) : (possibleOrders[0] ?? 'dayFirst');
}
