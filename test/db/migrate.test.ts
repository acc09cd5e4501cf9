import migrations from '../../drizzle/migrations.json';
import { DATABASE_FILE_NAME } from '../../src/constants/database';
import { runStatements } from '../../src/db/transaction';
import { loadSnapshots } from '../../src/services/backups/snapshots';
import { openServices } from '../../src/services/runtime';
import { createTestDevices, listLiveRecords } from '../harness/services';

// Simulates the next release, which has one more migration.
jest.mock('../../drizzle/migrations.json', () => [
  ...jest.requireActual('../../drizzle/migrations.json'),
  ["UPDATE activity_groups SET name = 'Migrated'", 'CREATE TABLE future_table (id TEXT)'],
]);

async function createPreviousVersion() {
  const devices = createTestDevices();
  const connection = await devices.databaseFiles.open(DATABASE_FILE_NAME);
  await runStatements(connection, [
    ...migrations.slice(0, -1).flat(),
    `PRAGMA user_version = ${migrations.length - 1}`,
    "INSERT INTO activity_groups (id, name, sort_order, updated_at) VALUES ('group', 'Original', 0, 0)",
  ]);
  return { devices, connection };
}

test('only pending migrations are applied', async () => {
  const { devices } = await createPreviousVersion();

  expect(await listLiveRecords(await openServices(devices), 'group')).toMatchObject([
    { name: 'Migrated' },
  ]);
});

test('a snapshot of the previous version is taken first', async () => {
  const { devices } = await createPreviousVersion();

  const [{ fileName }] = await loadSnapshots(await openServices(devices));

  const snapshot = await devices.databaseFiles.open(fileName);
  expect(await snapshot.query('SELECT name FROM activity_groups')).toEqual([['Original']]);
});

test('a failed migration leaves the data unchanged', async () => {
  const { devices, connection } = await createPreviousVersion();
  await connection.query('CREATE TABLE future_table (id TEXT)');

  await expect(openServices(devices)).rejects.toMatchObject({
    message: expect.stringContaining('already exists'),
  });

  expect(await connection.query('SELECT name FROM activity_groups')).toEqual([['Original']]);
});
