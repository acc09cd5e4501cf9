const TEST_DATE = '2027-01-07';

/** Sets the phone's time zone until the end of the test. The default is UTC. */
export function setTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
}

/** Parses "14:30" on TEST_DATE, or "2025-10-26 23:10", as local time unless it has an offset. */
export function parseTime(text) {
  const dateTime = /^\d\d:/.test(text) ? `${TEST_DATE}T${text}` : text.replace(' ', 'T');
  return new Date(dateTime).getTime();
}

export function parseInterval(start, end) {
  return { start: parseTime(start), end: parseTime(end) };
}
