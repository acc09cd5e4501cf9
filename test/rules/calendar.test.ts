import { HOUR_MS } from '../../src/constants/time';
import { getPeriodBounds, splitIntoHours, splitIntoPeriods } from '../../src/rules/calendar';
import { getLength } from '../../src/rules/intervals';
import { parseInterval, parseTime, setTimeZone } from '../harness/time';

test.each([
  ['Europe/Berlin', '2025-03-30', 23],
  ['Europe/Berlin', '2025-10-26', 25],
  ['America/Santiago', '2025-04-05', 25],
  ['America/Santiago', '2025-09-07', 23],
  ['America/Santiago', '2025-09-08', 24],
  ['Australia/Lord_Howe', '2025-04-06', 24.5],
])('in %s, %s has %d hours', (timeZone, dateKey, expectedHours) => {
  setTimeZone(timeZone);

  expect(getLength(getPeriodBounds('day', parseTime(`${dateKey} 12:00`))) / HOUR_MS).toBe(
    expectedHours,
  );
});

test.each([
  [1, '2022-06-06 00:00', '2022-06-13 00:00'],
  [0, '2022-06-05 00:00', '2022-06-12 00:00'],
  [6, '2022-06-04 00:00', '2022-06-11 00:00'],
])('the previous week starts on weekday %d', (weekStartsOn, start, end) => {
  expect(
    getPeriodBounds('week', parseTime('2022-06-13 09:00'), { weekStartsOn, offset: -1 }),
  ).toEqual(parseInterval(start, end));
});

test('the month after 31 January is February', () => {
  expect(getPeriodBounds('month', parseTime('2024-01-31 09:00'), { offset: 1 })).toEqual(
    parseInterval('2024-02-01 00:00', '2024-03-01 00:00'),
  );
});

test('splitIntoPeriods clips the first and last period', () => {
  expect(splitIntoPeriods(parseInterval('2026-01-20 00:00', '2026-02-10 00:00'), 'month')).toEqual([
    parseInterval('2026-01-20 00:00', '2026-02-01 00:00'),
    parseInterval('2026-02-01 00:00', '2026-02-10 00:00'),
  ]);
});

test('splitIntoHours lists a repeated hour twice', () => {
  setTimeZone('Europe/Berlin');

  expect(splitIntoHours(getPeriodBounds('day', parseTime('2025-10-26 12:00')))).toHaveLength(25);
});
