import { MINUTE_MS } from '../../src/constants/time';
import { roundUpDuration } from '../../src/rules/invoices/lines';
import { suggestNextNumber } from '../../src/rules/invoices/numbers';
import { calculateEarnings, formatMoney, formatRate, parseRateInput } from '../../src/rules/money';

test.each([
  [5, '60', 'USD', '$5.00'],
  [50, '100', 'USD', '$83.33'],
  [30, '32.25', 'USD', '$16.13'],
  [20, '5000', 'JPY', '¥1,667'],
  [20, '10', 'KWD', 'KWD\u00a03.333'],
])('%i minutes at %s %s an hour earn %s', (minutes, rate, currency, expected) => {
  const amount = calculateEarnings(minutes * MINUTE_MS, parseRateInput(rate), currency);
  expect(formatMoney(amount, currency)).toBe(expected);
});

test.each([
  ['42,50', 4250],
  ['42.5', 4250],
  ['1,000', null],
  ['-5', null],
  ['', null],
])('the rate "%s" parses to %s', (text, expected) => {
  expect(parseRateInput(text)).toBe(expected);
});

test('a fractional rate is shown in full in a currency with no minor unit', () => {
  expect(formatRate(4250, 'JPY')).toBe('¥42.50');
});

test.each([
  [90, 15, 90],
  [91, 15, 105],
  [1, 6, 6],
  [31, 30, 60],
  [7, 0, 7],
])('%i minutes rounded up to %i are %i', (minutes, roundingMinutes, expected) => {
  expect(roundUpDuration(minutes * MINUTE_MS, roundingMinutes)).toBe(expected * MINUTE_MS);
});

test.each([
  ['INV-009', '2027-01-02', 'INV-010'],
  ['999', '2027-01-02', '1000'],
  ['2026', '2026-12-30', '2027'],
  ['2027/001', '2027-01-02', '2027/002'],
  ['7/2027', '2027-01-02', '8/2027'],
  ['2026/045', '2026-12-30', '2027/001'],
  ['Deposit', '2027-01-02', 'Deposit-2'],
])('in 2027, the number after %s of %s is %s', (number, issueDate, expected) => {
  expect(suggestNextNumber([{ number, issueDate }], '2027-01-07')).toBe(expected);
});

test('the next number skips numbers that are used', () => {
  const invoices = ['5', '7', '6'].map(number => ({ number, issueDate: '2027-01-02' }));
  expect(suggestNextNumber(invoices, '2027-01-07')).toBe('8');
});
