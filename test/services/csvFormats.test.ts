import { MAX_CSV_BYTES } from '../../src/constants/files';
import { openCsvDocument } from '../../src/services/csv/readCsv';
import {
  buildCsv,
  buildLargeCsv,
  CSV_HEADER,
  importIntoEmptyDatabase,
  readCsvFixture,
} from '../harness/csv';
import { setTimeZone } from '../harness/time';

const FIXTURES = Object.entries(JSON.parse(readCsvFixture('expected.json')));
const ROW = 'Reading,2026-02-27 09:00,2026-02-27 10:00,45.5,"a, b"';
const ENTRY = {
  activity: 'Reading',
  start: '2026-02-27T09:00:00Z',
  end: '2026-02-27T10:00:00Z',
  seconds: 2730,
  note: 'a, b',
};

describe('fixtures', () => {
  test.each(FIXTURES.filter(([, expected]) => expected.entries))(
    '%s gives its expected entries',
    async (fileName, expected) => {
      setTimeZone(expected.tz);
      const { entries, skipped } = await importIntoEmptyDatabase(readCsvFixture(fileName));
      expect(entries).toEqual(expected.entries);
      expect(skipped.map(row => row.line)).toEqual(expected.skippedLines ?? []);
    },
  );

  test.each(FIXTURES.filter(([, expected]) => expected.refusal))(
    '%s stops with its cause',
    async (fileName, expected) => {
      await expect(importIntoEmptyDatabase(readCsvFixture(fileName))).rejects.toThrow(
        new RegExp(expected.refusal),
      );
    },
  );
});

// prettier-ignore
test.each([
  ['semicolons and a decimal comma', 'activity;start;end;duration_minutes;note\nReading;2026-02-27 09:00;2026-02-27 10:00;45,5;a, b'],
  ['tabs', 'activity\tstart\tend\tduration_minutes\tnote\nReading\t2026-02-27 09:00\t2026-02-27 10:00\t45.5\ta, b'],
  ['a sep= line', `sep=,\n${buildCsv(ROW)}`],
  ['mixed line ends', `Title\r${CSV_HEADER}\r\n${ROW}\n`],
  ['a title and empty rows', `My hours, 2026\n\n${buildCsv(',,,,', ROW, '  ')}`],
  ['a totals row', buildCsv(ROW, 'Total:,,,45.5,')],
  ['a totals block', buildCsv(ROW, '', 'Totals', 'Reading,45.5')],
  ['a summary table', buildCsv(ROW, '', 'Activity,Duration,%', 'Reading,00:45,100')],
  ['columns in another order and case', 'NOTE,Duration Minutes,END,START,Activity\n"a, b",45.5,2026-02-27 10:00,2026-02-27 09:00,Reading'],
  ['a title that has From and To', `From,2026-02-01,To,2026-02-28\n${buildCsv(ROW)}`],
  ['a space after each comma', 'activity, start, end, duration_minutes, note\nReading, 2026-02-27 09:00, 2026-02-27 10:00, 45.5, "a, b"'],
  ['one date column', 'Date,Activity,From,To,duration_minutes,Note\n2026-02-27,Reading,9:00,10:00,45.5,"a, b"'],
  ['midnight in the date column', 'Date,Activity,From,To,duration_minutes,Note\n2026-02-27 00:00:00,Reading,9:00,10:00,45.5,"a, b"'],
  ['times in the date columns', 'Activity,Start date,Stop date,duration_minutes,Note\n' + ROW],
])('a file with %s gives the same result', async (_name, text) => {
  expect(await importIntoEmptyDatabase(text)).toMatchObject({ entries: [ENTRY], skipped: [] });
});

test('a second header applies to the rows below it', async () => {
  const text = buildCsv(
    ROW,
    'note,start,end,duration_minutes,activity',
    '"a, b",2026-02-27 09:00,2026-02-27 10:00,45.5,Reading',
  );
  expect((await importIntoEmptyDatabase(text)).entries).toEqual([ENTRY, ENTRY]);
});

describe('dates and times', () => {
  function importStart(start) {
    return importIntoEmptyDatabase(buildCsv(`Reading,"${start}",2026-12-31 00:00`));
  }

  test.each([
    '2026-02-27T21:05:00.750Z',
    '2026-02-28T02:35:00+05:30',
    '2026-02-27 16:05 -0500',
    '20260227T210500Z',
    '27.2.26 21.05',
    '2/27/26 9:05 p.m.',
    '27-Feb-2026 21:05',
    'Friday, February 27th, 2026 at 9:05\u202fPM',
    'Fri Feb 27 2026 22:05:00 GMT+0100 (Central European Time)',
    '2026年2月27日 21:05',
    '46080.87847',
    '1772226300',
  ])('reads %s', async start => {
    expect((await importStart(start)).entries).toMatchObject([{ start: '2026-02-27T21:05:00Z' }]);
  });

  test.each([
    '2026-02-29 09:00',
    '2026-02-27 25:00',
    '2026-02-27 09:60',
    '2026-02-27 13:00 AM',
    '2026-02-27',
    '09:00',
    '27 Feb 09:00',
    '1026-02-27 09:00',
    '2026-02-27 09:00 EST',
    '2026-02-27 09:00+25:00',
    '2026/2/27 下午 9:05',
  ])('skips %s rather than guess', async start => {
    expect((await importStart(start)).skipped).toEqual([
      { line: 2, reason: expect.stringMatching(/^The start/) },
    ]);
  });

  test('a file with dates in both orders needs an answer', async () => {
    const text = buildCsv(
      'A,14/04/2023 09:00,14/04/2023 10:00',
      'A,04/15/2023 09:00,04/15/2023 10:00',
    );
    await expect(importIntoEmptyDatabase(text)).rejects.toThrow('day first or month first');
  });

  test('a date that could begin with a two-digit year needs an answer', async () => {
    await expect(importStart('25-02-26 09:00')).rejects.toThrow('25-02-26');
  });

  test.each([
    ['a repeated hour', '2025-10-26 02:50', '2025-10-26 02:10', 1200],
    ['a skipped hour', '2026-03-29 01:30', '2026-03-29 03:30', 3600],
    ['24:00', '2026-03-01 23:00', '2026-03-01 24:00', 3600],
  ])('local times across %s give the elapsed time', async (_name, start, end, seconds) => {
    setTimeZone('Europe/Berlin');
    const { entries } = await importIntoEmptyDatabase(buildCsv(`Reading,${start},${end}`));
    expect(entries).toMatchObject([{ seconds }]);
  });
});

test.each([
  ['1500', 90_020],
  ['1499', 89_940],
  ['1500.17', 90_010],
  ['1,440', 86_400],
  ['1.440,50', 86_430],
  ['480.333', 28_820],
  ['2000', 90_020],
  ['-5', 90_020],
  ['n/a', 90_020],
])('duration_minutes %s in a span of 25:00:20 gives %d seconds', async (minutes, seconds) => {
  const text = buildCsv(`Reading,2026-02-27 09:00:00,2026-02-28 10:00:20,"${minutes}"`);
  expect((await importIntoEmptyDatabase(text)).entries).toMatchObject([{ seconds }]);
});

describe('skipped rows', () => {
  test.each([
    [
      'an unclosed quote',
      'Reading,2026-02-26 09:00,2026-02-26 10:00,60,"oops',
      /quotation mark is missing/,
    ],
    ['an unquoted comma', 'Reading,2026-02-26 09:00,2026-02-26 10:00,60,a, b', /more cells/],
    ['no end', 'Reading,2026-02-26 09:00,,,', /no end time/],
    ['no readable time', 'Reading,soon,later,,', /“soon”/],
  ])('a row with %s is reported and the next row is imported', async (_name, row, reason) => {
    expect(await importIntoEmptyDatabase(buildCsv(row, ROW))).toMatchObject({
      entries: [ENTRY],
      skipped: [{ line: 2, reason: expect.stringMatching(reason) }],
    });
  });

  test('line numbers count the line breaks in notes, across batches', async () => {
    const text = `${buildLargeCsv(2000, '"a\r\nb\nc"')}\nReading,soon,later`;
    expect((await importIntoEmptyDatabase(text)).skipped).toMatchObject([{ line: 6002 }]);
  });
});

describe('refused files', () => {
  test.each([
    ['an empty file', ' \n', 'is empty'],
    ['a header with no rows', CSV_HEADER, 'no rows'],
    ['JSON', '[{"start": "2026-02-27 09:00", "end": "2026-02-27 10:00"}]', 'isn’t a CSV file'],
    ['prose', 'Dear diary', 'isn’t a CSV file'],
    ['Latin-1', Buffer.from(buildCsv(`Ü${ROW}`), 'latin1'), 'UTF-8'],
    ['UTF-16', Buffer.from(buildCsv(ROW), 'utf16le'), 'UTF-8'],
    ['a NUL', buildCsv(ROW, '\0'), 'Line 3 has a null character'],
    ['an overlong line', buildCsv('x'.repeat(200_000)), 'Line 2 is longer than'],
  ])('%s gets a message that names the cause', async (_name, content, message) => {
    await expect(importIntoEmptyDatabase(content)).rejects.toThrow(message);
  });

  test('a file over 100 MB is refused without being read', async () => {
    const file = { name: 'large.csv', size: MAX_CSV_BYTES + 1, readText: jest.fn() };
    await expect(openCsvDocument(file)).rejects.toThrow('larger than 100 MB');
    expect(file.readText).not.toHaveBeenCalled();
  });
});
