import { sql } from 'drizzle-orm';
import { selectRecords } from '../../src/db/repositories/records';
import { saveActivity } from '../../src/services/activities/saveActivity';
import { saveEntitlement } from '../../src/services/entitlement';
import { logEntry } from '../../src/services/entries';
import { openServices } from '../../src/services/runtime';
import { createStandInDevices } from '../standIns/devices';
import { registerCleanup } from './cleanup';
import { parseInterval, parseTime } from './time';

export function createTestDevices(now = '14:00') {
  return createStandInDevices(globalThis.sqlite3, parseTime(now));
}

/** Opens the services, without workers or screens, on a new SQLite file. */
export async function openTestServices(now = '14:00') {
  const devices = createTestDevices(now);
  const services = await openServices(devices);
  registerCleanup(services.database.close);
  return Object.assign(services, { devices });
}

export async function addActivity(services, name, fields = {}) {
  return (await saveActivity(services, { name, ...fields })).result;
}

export async function addEntry(services, activityId, start, end, note = '') {
  return (await logEntry(services, { activityId, note, ...parseInterval(start, end) })).result;
}

export function grantPro(services) {
  return saveEntitlement(services, { status: 'lifetime', productId: 'lifetime', expiresAt: null });
}

export function listLiveRecords(services, kind) {
  return services.database.read(session => selectRecords(session, kind, sql`WHERE deleted = 0`));
}

export async function listEntries(services) {
  return (await listLiveRecords(services, 'entry')).sort((a, b) => a.start - b.start);
}

/** Sets the clock to `time`, then calls `operation(services, ...args)`. */
export function runAtTime(services, time, operation, ...args) {
  services.devices.clock.setTime(parseTime(time));
  return operation(services, ...args);
}
