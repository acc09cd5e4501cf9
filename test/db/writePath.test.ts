import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import migrations from '../../drizzle/migrations.json';
import { upsertRecords } from '../../src/db/repositories/records';
import { getRootMessage } from '../../src/rules/errors';
import { saveActivity } from '../../src/services/activities/saveActivity';
import { startTimer } from '../../src/services/timer';
import {
  addActivity,
  listEntries,
  listLiveRecords,
  openTestServices,
  runAtTime,
} from '../harness/services';
import { parseTime } from '../harness/time';

let services;
let readingId;

beforeEach(async () => {
  services = await openTestServices('14:00');
  readingId = await addActivity(services, 'Reading');
});

test('an update is stamped with the current time', async () => {
  await runAtTime(services, '15:00', saveActivity, { name: 'Books' }, readingId);

  expect(await listLiveRecords(services, 'activity')).toMatchObject([
    { updatedAt: parseTime('15:00') },
  ]);
});

test('an update on a slow clock is stamped after the version that it replaces', async () => {
  await runAtTime(services, '10:00', saveActivity, { name: 'Books' }, readingId);

  expect(await listLiveRecords(services, 'activity')).toMatchObject([
    { updatedAt: parseTime('14:00') + 1 },
  ]);
});

test('an update marks the record unsent', async () => {
  await services.database.writeUntracked(session =>
    session.run(sql`UPDATE activities SET unsent = 0`),
  );

  await saveActivity(services, { name: 'Books' }, readingId);

  expect(
    await services.database.read(session => session.values(sql`SELECT unsent FROM activities`)),
  ).toEqual([[1]]);
});

test('an update that changes no value is not a change', async () => {
  const { changeId } = await saveActivity(services, { name: 'Reading' }, readingId);

  expect(changeId).toBeNull();
});

test('a write requested during a failing write is committed', async () => {
  const failingWrite = services.database.write(async session => {
    await session.run(sql`UPDATE activities SET name = 'Lost'`);
    throw new Error('simulated failure');
  });

  await Promise.allSettled([failingWrite, addActivity(services, 'Writing')]);

  expect(await listLiveRecords(services, 'activity')).toMatchObject([
    { name: 'Reading' },
    { name: 'Writing' },
  ]);
});

test('the database refuses a second running entry', async () => {
  await startTimer(services, readingId);
  const [running] = await listEntries(services);

  const message = await services.database
    .write(session => upsertRecords(session, 'entry', [{ ...running, id: 'second' }]))
    .catch(getRootMessage);

  expect(message).toContain('UNIQUE constraint failed');
});

test('the bundled migrations match the SQL files', () => {
  const files = readMigrationFiles({ migrationsFolder: 'drizzle' });

  expect(migrations).toEqual(files.map(file => file.sql.map(statement => statement.trim())));
});
