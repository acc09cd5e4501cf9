import fc from 'fast-check';
import { describeEntries } from '../../dev/importFile';
import { DELETED_ACTIVITY_ID } from '../../src/constants/database';
import { upsertRecords } from '../../src/db/repositories/records';
import { normalizeName } from '../../src/rules/text';
import { toggleTimer } from '../../src/services/timer';
import {
  CSV_HEADER,
  exportText,
  importIntoEmptyDatabase,
  importText,
  readCsvFixture,
} from '../harness/csv';
import {
  addActivity,
  addEntry,
  grantPro,
  listEntries,
  listLiveRecords,
  openTestServices,
} from '../harness/services';
import { parseInterval } from '../harness/time';

describe('export', () => {
  let services;

  beforeEach(async () => {
    services = await openTestServices();
  });

  async function exportRows(filter) {
    return (await exportText(services, filter)).split('\r\n').slice(1, -1);
  }

  test('writes RFC 4180 with a byte order mark and the recorded offsets', async () => {
    await importText(services, readCsvFixture('own.csv'));
    expect((await exportText(services)).split('\r\n')).toEqual([
      `\uFEFF${CSV_HEADER}`,
      'Reading,2022-10-28T09:00:00+03:00,2022-10-28T09:03:00+03:00,2.00,"a,""b"""',
      'Writing,2022-10-28T22:30:00+03:00,2022-10-29T06:30:20+03:00,480.33,"line one\nline two"',
      "Reading,2022-10-30T03:05:00+03:00,2022-10-30T06:00:00+02:00,235.00,'=1+1",
      '',
    ]);
  });

  test.each(['=A1', '+A1', '-A1', '@A1'])('escapes %s in a name and a note', async text => {
    await addEntry(services, await addActivity(services, text), '09:00', '10:00', text);
    const cells = (await exportRows())[0].split(',');
    expect([cells[0], cells[4]]).toEqual([`'${text}`, `'${text}`]);
  });

  test('leaves out the running entry', async () => {
    await toggleTimer(services, await addActivity(services, 'Reading'));
    expect(await exportRows()).toEqual([]);
  });

  test('a range takes whole entries by their start', async () => {
    const activityId = await addActivity(services, 'Sleep');
    await addEntry(services, activityId, '2027-01-04 23:00', '2027-01-05 07:00', 'before');
    await addEntry(services, activityId, '2027-01-05 23:00', '2027-01-06 07:00', 'inside');
    const range = parseInterval('2027-01-05 00:00', '2027-01-06 00:00');
    expect(await exportRows({ range })).toEqual([expect.stringMatching(/480.00,inside$/)]);
  });

  test('a chosen activity includes its subcategories and no others', async () => {
    await grantPro(services);
    const parentId = await addActivity(services, 'Work');
    await addEntry(services, await addActivity(services, 'Calls', { parentId }), '09:00', '10:00');
    await addEntry(services, await addActivity(services, 'Reading'), '10:00', '11:00');
    expect(await exportRows({ activityIds: [parentId] })).toEqual([
      expect.stringMatching(/^Work › Calls,/),
    ]);
  });
});

describe('round trip', () => {
  const specialText = fc.string({
    unit: fc.constantFrom(...`a ,;"'=-@›É読`, ' › ', '👩‍🔬'),
    maxLength: 8,
  });
  const namesArbitrary = fc.uniqueArray(
    specialText.filter(name => name.trim() !== ''),
    { minLength: 1, maxLength: 3, selector: normalizeName },
  );
  const utcOffsetArbitrary = fc.integer({ min: -48, max: 56 }).map(quarters => quarters * 15);
  const entryArbitrary = fc.record({
    activityIndex: fc.nat(),
    startSeconds: fc.integer({ min: 1e9, max: 1.7e9 }),
    trackedSeconds: fc.integer({ min: 1, max: 4e6 }),
    pausedSeconds: fc.oneof(fc.nat(1), fc.nat(5000)),
    startUtcOffset: utcOffsetArbitrary,
    endUtcOffset: utcOffsetArbitrary,
    note: fc
      .array(fc.oneof(specialText, fc.constantFrom('\n', '\t'), fc.string({ unit: 'grapheme' })))
      .map(parts => parts.join('')),
  });
  const historyArbitrary = fc.record({
    names: namesArbitrary,
    entries: fc.array(entryArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
  });
  const PROPERTY_OPTIONS = { seed: 5, numRuns: 12 };

  /** Each name becomes an activity with one subcategory. Entries can also be in "Deleted activity". */
  async function openServicesWithHistory({ names, entries }) {
    const services = await openTestServices();
    await grantPro(services);
    const activityIds = [DELETED_ACTIVITY_ID];
    for (const name of names) {
      const parentId = await addActivity(services, name);
      activityIds.push(parentId, await addActivity(services, name, { parentId }));
    }
    const records = entries.map(
      ({ activityIndex, startSeconds, trackedSeconds, pausedSeconds, ...fields }, index) => {
        const start = startSeconds * 1000;
        const pausedMs = pausedSeconds * 1000;
        return {
          ...fields,
          id: `entry-${index}`,
          activityId: activityIds[activityIndex % activityIds.length],
          start,
          end: start + pausedMs + trackedSeconds * 1000,
          pauses: pausedMs > 0 ? [{ start, end: start + pausedMs }] : [],
          pausedMs,
          source: 'timer',
          updatedAt: start,
        };
      },
    );
    await services.database.write(session => upsertRecords(session, 'entry', records));
    return services;
  }

  test('an empty database gets the same count, times, totals and text', () =>
    fc.assert(
      fc.asyncProperty(historyArbitrary, async history => {
        const services = await openServicesWithHistory(history);
        const { entries } = await importIntoEmptyDatabase(await exportText(services));
        expect(entries).toHaveLength(history.entries.length);
        expect(entries).toEqual(expect.arrayContaining(await describeEntries(services)));
      }),
      PROPERTY_OPTIONS,
    ));

  test('the source database is left unchanged', () =>
    fc.assert(
      fc.asyncProperty(historyArbitrary, async history => {
        const services = await openServicesWithHistory(history);
        const outcome = await importText(services, await exportText(services));
        expect(outcome).toMatchObject({ changeId: null, skipped: [] });
      }),
      PROPERTY_OPTIONS,
    ));

  async function copyEntry(name, fields) {
    const entry = {
      activityIndex: 1,
      startSeconds: 1e9,
      trackedSeconds: 120,
      pausedSeconds: 0,
      startUtcOffset: 0,
      ...fields,
    };
    const source = await openServicesWithHistory({ names: [name], entries: [entry] });
    const destination = await openTestServices();
    await importText(destination, await exportText(source));
    return destination;
  }

  test('a pause of seconds survives beside whole minutes', async () => {
    const services = await copyEntry('Reading', { trackedSeconds: 120, pausedSeconds: 1 });
    expect(await listEntries(services)).toMatchObject([{ pausedMs: 1000 }]);
  });

  test('a name that contains the separator stays one activity', async () => {
    const services = await copyEntry('Home › Office');
    expect(await listLiveRecords(services, 'activity')).toMatchObject([{ name: 'Home › Office' }]);
  });

  test('"Deleted activity" keeps its fixed id', async () => {
    const services = await copyEntry('Reading', { activityIndex: 0 });
    expect(await listEntries(services)).toMatchObject([{ activityId: DELETED_ACTIVITY_ID }]);
  });
});
