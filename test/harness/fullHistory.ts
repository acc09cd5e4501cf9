// A small history with every kind of record, written through the app's own services.
import { sql } from 'drizzle-orm';
import { DATABASE_FILE_NAME } from '../../src/constants/database';
import { CURRENCY } from '../../src/rules/settings';
import { createGroup } from '../../src/services/activities/groups';
import { deleteActivity } from '../../src/services/activities/lifecycle';
import { deleteEntries, editEntry } from '../../src/services/entries';
import { pinActivity } from '../../src/services/extensions/pins';
import { openServices } from '../../src/services/runtime';
import { saveSetting } from '../../src/services/settings';
import { pauseTimer, resumeTimer, startTimer } from '../../src/services/timer';
import { registerCleanup } from './cleanup';
import { addGoal, addReminder } from './goals';
import { addInvoice } from './invoices';
import { addPlace } from './places';
import {
  addActivity,
  addEntry,
  createTestDevices,
  grantPro,
  listEntries,
  listLiveRecords,
  runAtTime,
} from './services';
import { openPhone, syncPhones } from './sync';
import { parseTime } from './time';

async function addConflict(services, entryId) {
  const otherPhone = await openPhone(services.devices.cloud.server, '13:01');
  await syncPhones(services, otherPhone);
  await editEntry(services, entryId, { note: 'Chapter 1' });
  await editEntry(otherPhone, entryId, { note: 'Война и мир, "Part 2"' });
  await syncPhones(otherPhone, services);
}

/** The clock ends at 14:00, with a timer running since 13:00. The caller closes the database. */
export async function createFullHistory() {
  const services = await openServices(createTestDevices('13:00'));
  await grantPro(services);
  await saveSetting(services, CURRENCY, 'EUR');
  const { result: groupId } = await createGroup(services, 'Work');
  await createGroup(services, 'Life');
  const designId = await addActivity(services, 'Design', { groupId, hourlyRate: '60' });
  const meetingsId = await addActivity(services, 'Meetings', { parentId: designId });
  const readingId = await addActivity(services, 'Reading');
  const sleepId = await addActivity(services, 'Sleep');
  const archivedId = await addActivity(services, 'Cello', { archived: true });
  const deletedId = await addActivity(services, 'Chess');
  await pinActivity(services, designId);
  await pinActivity(services, readingId);

  await addEntry(services, deletedId, '2027-01-06 18:00', '2027-01-06 18:45');
  await deleteActivity(services, deletedId, 'keepEntries');
  await addEntry(services, designId, '2027-01-06 09:00', '2027-01-06 10:30', 'Logo');
  const { id: invoiceId } = await addInvoice(services, { taxLabel: 'VAT', taxPercentage: '20' });
  const entryId = await addEntry(services, readingId, '08:00', '09:00');
  const nextEntryId = await addEntry(services, readingId, '09:30', '10:30');
  const overlappingId = await addEntry(services, meetingsId, '10:00', '11:00');
  await deleteEntries(services, [await addEntry(services, readingId, '12:00', '12:10')]);
  const goalId = await addGoal(services, readingId, 'atMost', '30m');
  const reminderId = await addReminder(services, { activityId: readingId });
  const placeId = await addPlace(services, 'Library', readingId);
  await addConflict(services, entryId);

  await startTimer(services, designId);
  await runAtTime(services, '13:10', pauseTimer);
  await runAtTime(services, '13:30', resumeTimer);
  services.devices.clock.setTime(parseTime('14:00'));

  // prettier-ignore
  const ids = {
    groupId, designId, readingId, sleepId, archivedId, deletedId, entryId, nextEntryId,
    overlappingId, invoiceId, goalId, reminderId, placeId,
    runningId: (await listEntries(services)).at(-1).id,
    clientId: (await listLiveRecords(services, 'client'))[0].id,
    conflictId: (await listLiveRecords(services, 'conflict'))[0].id,
  };
  return { services, ids };
}

/** Opens a phone with a copy of the database of `source`, on the same iCloud account. */
export async function openCopy(source) {
  const devices = createTestDevices();
  devices.cloud.server = source.devices.cloud.server;
  const path = devices.databaseFiles.getPath(DATABASE_FILE_NAME);
  await source.database.read(session => session.run(sql`VACUUM INTO ${path}`));
  const services = await openServices(devices);
  registerCleanup(services.database.close);
  return services;
}

/** Returns the rows of every table as text, derived and local tables included. */
export function dumpDatabase({ database }) {
  return database.read(async session => {
    const names = await session.values(sql`SELECT name FROM sqlite_master WHERE type = 'table'`);
    const rowsByTable = {};
    for (const name of names.flat()) {
      const rows = await session.values(sql`SELECT * FROM ${sql.identifier(name)}`);
      rowsByTable[name] = JSON.stringify(rows);
    }
    return rowsByTable;
  });
}
