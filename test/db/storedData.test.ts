// The fixtures were written by version 1.0. Users keep such files, so never regenerate them: add a
// directory beside them for a later format.
import { sql } from 'drizzle-orm';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describeEntries } from '../../dev/importFile';
import { DATABASE_FILE_NAME } from '../../src/constants/database';
import { MINUTE_MS } from '../../src/constants/time';
import { selectRecords } from '../../src/db/repositories/records';
import { sumEarnings, sumTrackedTime } from '../../src/db/repositories/totals';
import { sumValues } from '../../src/rules/collections';
import { SENDER_PROFILE } from '../../src/rules/invoices/settings';
import { CURRENCY, ENTITLEMENT, LONG_TIMER_HOURS, WEEK_STARTS_ON } from '../../src/rules/settings';
import { recoverFromBackup } from '../../src/services/backups/snapshots';
import { loadPinState } from '../../src/services/extensions/pins';
import { loadInvoices } from '../../src/services/invoices/queries';
import { loadRecentlyDeleted } from '../../src/services/repair/recentlyDeleted';
import { loadReview } from '../../src/services/repair/review';
import { searchEntries } from '../../src/services/repair/search';
import { openServices } from '../../src/services/runtime';
import { loadSetting } from '../../src/services/settings';
import { loadSyncSummary } from '../../src/services/sync/controls';
import expectedRecords from '../fixtures/stored/v1/expected.json';
import { openBackupText } from '../harness/backups';
import { registerCleanup } from '../harness/cleanup';
import { createTestDevices } from '../harness/services';
import { parseInterval } from '../harness/time';

const HISTORY_RANGE = parseInterval('2025-01-01 00:00', '2028-01-01 00:00');

function readFixture(fileName) {
  return readFileSync(join(__dirname, '../fixtures/stored/v1', fileName));
}

function openStoredDatabase() {
  const devices = createTestDevices();
  devices.databaseFiles.writeFile(DATABASE_FILE_NAME, readFixture('daystripe.sqlite'));
  return openServices(devices);
}

async function openStoredBackup() {
  const devices = createTestDevices();
  await recoverFromBackup(devices, await openBackupText(readFixture('backup.jsonl').toString()));
  return openServices(devices);
}

describe.each([
  ['database', openStoredDatabase],
  ['backup', openStoredBackup],
])('the version 1 %s', (_name, openFixture) => {
  let services;

  beforeAll(async () => {
    services = await openFixture();
  });

  afterAll(() => services.database.close());

  test.each(Object.entries(expectedRecords))(
    'has every field of each %s',
    async (kind, expected) => {
      const records = await services.database.read(session =>
        selectRecords(session, kind, sql`ORDER BY id`),
      );

      expect(records).toMatchObject(expected);
    },
  );

  test('has its entries under their activities', async () => {
    const entries = await describeEntries(services);

    expect(entries.map(({ activity, start, seconds }) => [activity, start, seconds / 60])).toEqual([
      ['Reading', '2025-06-01T09:00:00Z', 480],
      ['Design', '2027-01-06T08:00:00Z', 90],
      ['Deleted activity', '2027-01-06T17:00:00Z', 45],
      ['Sleep', '2027-01-06T22:00:00Z', 480],
      ['Reading', '2027-01-07T07:00:00Z', 60],
      ['Reading', '2027-01-07T08:30:00Z', 60],
      ['Design › Meetings', '2027-01-07T09:00:00Z', 60],
      ['Design', '2027-01-07T10:00:00Z', 30],
      ['Design', '2027-01-07T12:00:00Z', 40],
      ['Reading', '2027-01-07T13:00:00Z', 20],
    ]);
  });

  test('has its total time', async () => {
    const [totals] = await services.database.read((session, now) =>
      sumTrackedTime(session, [HISTORY_RANGE], now),
    );

    expect(sumValues(Object.values(totals))).toBe(1365 * MINUTE_MS);
  });

  test('has its earnings', async () => {
    const earnings = await services.database.read((session, now) =>
      sumEarnings(session, HISTORY_RANGE, 'EUR', now),
    );

    expect(sumValues(Object.values(earnings))).toBe(220_00);
  });

  test('has its invoices', async () => {
    expect(await loadInvoices(services)).toMatchObject([
      { number: 'INV-002', status: 'void', totalCents: 72_00 },
      { number: 'INV-001', status: 'paid', totalCents: 108_00 },
    ]);
  });

  test('has its settings', async () => {
    const definitions = [CURRENCY, WEEK_STARTS_ON, LONG_TIMER_HOURS, SENDER_PROFILE];

    const values = await Promise.all(definitions.map(setting => loadSetting(services, setting)));

    expect(values).toMatchObject(['EUR', 0, 12, { senderName: 'Sample Studio' }]);
  });

  test('has its pins', async () => {
    expect((await loadPinState(services)).pinned).toMatchObject([
      { name: 'Design' },
      { name: 'Reading' },
    ]);
  });

  test('has its recently deleted records', async () => {
    expect((await loadRecentlyDeleted(services, 50)).rows).toMatchObject([
      { type: 'heading' },
      { activity: { name: 'Chess' }, entryCount: 1 },
      { type: 'entry' },
    ]);
  });

  test('has only its conflict left to review', async () => {
    expect((await loadReview(services)).items).toMatchObject([
      { conflict: { other: { entry: { note: 'Chapter 1' } } } },
    ]);
  });

  test('has searchable notes', async () => {
    expect((await searchEntries(services, 'ВОЙНА', 50)).matchCount).toBe(1);
  });
});

test('the version 1 database keeps the state that belongs to the phone', async () => {
  const services = await openStoredDatabase();
  registerCleanup(services.database.close);

  expect(await loadSetting(services, ENTITLEMENT)).toMatchObject({ status: 'lifetime' });
  expect(await loadSyncSummary(services)).toEqual({
    isEnabled: true,
    lastSyncedAt: Date.parse('2027-01-07T13:00Z'),
    pendingCount: 1,
    quarantinedCount: 1,
  });
});
