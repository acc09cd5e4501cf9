import { createCloudServer } from '../standIns/cloudServer';
import { addActivity, addEntry, openTestServices } from './services';

export async function openPhone(server, now = '14:00') {
  const phone = await openTestServices(now);
  phone.devices.cloud.server = server;
  return phone;
}

export async function syncPhones(...phones) {
  for (const phone of phones) {
    await phone.sync.requestSync();
  }
}

/** Opens two synced phones that hold the activity "Reading" and its entry from 01:00 to 02:00. */
export async function openSyncedPhones() {
  const server = createCloudServer();
  const first = await openPhone(server, '03:00');
  const second = await openPhone(server, '03:00');
  const activityId = await addActivity(first, 'Reading');
  const entryId = await addEntry(first, activityId, '01:00', '02:00');
  await syncPhones(first, second);
  return { server, first, second, activityId, entryId };
}

export function getCloudEnvelope(server, key) {
  return JSON.parse(server.listRecords().find(record => record.key === key).payload);
}

/** Overwrites fields of a serialized record on the server, as another app version would. */
export function patchCloudRecord(server, key, fields) {
  const { record } = getCloudEnvelope(server, key);
  server.putRecord(key, JSON.stringify({ pushId: 'other', record: { ...record, ...fields } }));
}

/** Runs `action` once, in the hook `hookName` of the phone's next request to `method`. */
export function interceptOnce({ devices: { cloud } }, hookName, method, action) {
  cloud[hookName] = async requestMethod => {
    if (requestMethod === method) {
      cloud[hookName] = undefined;
      await action();
    }
  };
}
