import { sql } from 'drizzle-orm';
import { addActivity, openTestServices } from '../harness/services';

function listActivityNames(session) {
  return session.values(sql`SELECT name FROM activities`);
}

test('a write commits while a concurrent read is in progress', async () => {
  const services = await openTestServices();

  const names = await services.database.readConcurrently(async session => {
    await addActivity(services, 'Reading');
    return listActivityNames(session);
  });

  expect(names).toEqual([['Reading']]);
});

test('a concurrent read sees a write that was requested before it', async () => {
  const services = await openTestServices();

  const [, names] = await Promise.all([
    addActivity(services, 'Reading'),
    services.database.readConcurrently(listActivityNames),
  ]);

  expect(names).toEqual([['Reading']]);
});

test('closing the database waits for a concurrent read', async () => {
  const { database } = await openTestServices();
  const events = [];

  await Promise.all([
    database.readConcurrently(listActivityNames).then(() => events.push('read')),
    database.close().then(() => events.push('closed')),
  ]);

  expect(events).toEqual(['read', 'closed']);
});
