import { PAPER_FORMAT } from '../../src/rules/invoices/settings';
import { createDateTimeFormat, formatNumber, setLocalePreferences } from '../../src/rules/locale';

function setPreferences(overrides) {
  setLocalePreferences({ locale: 'en-US', languages: [], uses24HourClock: false, ...overrides });
}

afterEach(() => setLocalePreferences(undefined));

test.each([
  ['en-US', true, '00:05', /^00:05$/],
  ['en-US', true, '21:05', /^21:05$/],
  ['en-GB', false, '00:05', /^12:05\sam$/],
  ['en-GB', false, '21:05', /^9:05\spm$/],
])('%s with uses24HourClock %s formats %s', (locale, uses24HourClock, time, expected) => {
  setPreferences({ locale, uses24HourClock });
  const formatter = createDateTimeFormat({ timeStyle: 'short', timeZone: 'UTC' });
  expect(formatter.format(Date.parse(`2027-01-07T${time}Z`))).toMatch(expected);
});

test('the date order follows the region', () => {
  setPreferences({ locale: 'en-GB' });
  const formatter = createDateTimeFormat({ day: 'numeric', month: 'long', timeZone: 'UTC' });
  expect(formatter.format(Date.parse('2027-01-07'))).toBe('7 January');
});

test('numbers follow the region', () => {
  setPreferences({ locale: 'en-DE' });
  expect(formatNumber(1234.5)).toBe('1.234,5');
});

test.each([
  ['en-US', 'Letter'],
  ['en-DE', 'A4'],
])('the default paper format in %s is %s', (locale, expected) => {
  setPreferences({ locale });
  expect(PAPER_FORMAT.defaultValue).toBe(expected);
});
