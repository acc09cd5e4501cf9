import { loadSampleData } from '../../dev/sampleData/loadSampleData';
import { MINUTE_MS } from '../../src/constants/time';
import { upsertRecords } from '../../src/db/repositories/records';
import { quarantineRecord } from '../../src/db/repositories/syncState';
import { getActivity } from '../../src/rules/catalog';
import { RECORD_KINDS } from '../../src/rules/records/serialization';
import { CURRENCY, WEEK_STARTS_ON } from '../../src/rules/settings';
import { CloudError } from '../../src/rules/sync/failures';
import { editEntry, insertLoggedEntry } from '../../src/services/entries';
import { loadSetting, saveSetting } from '../../src/services/settings';
import { listEntryConflicts } from '../../src/services/sync/conflicts';
import { confirmUpload, loadSyncSummary } from '../../src/services/sync/controls';
import { loadTimelineDay } from '../../src/services/timeline';
import {
  addActivity,
  addEntry,
  grantPro,
  listEntries,
  listLiveRecords,
  runAtTime,
} from '../harness/services';
import {
  getCloudEnvelope,
  interceptOnce,
  openPhone,
  openSyncedPhones,
  patchCloudRecord,
  syncPhones,
} from '../harness/sync';
import { parseInterval } from '../harness/time';
import { createCloudServer } from '../standIns/cloudServer';

const LATER_STAMP = '2027-01-07T12:00:00.000Z';

let server, first, second, activityId, entryId, entryKey;

beforeEach(async () => {
  ({ server, first, second, activityId, entryId } = await openSyncedPhones());
  entryKey = `entry:${entryId}`;
});

async function addEntries(phone, entryCount) {
  const [template] = await listEntries(phone);
  const entries = Array.from({ length: entryCount }, (_, index) => ({
    ...template,
    id: `copy-${index}`,
    start: template.start - (index + 1) * MINUTE_MS,
  }));
  await phone.database.write(session => upsertRecords(session, 'entry', entries));
}

function sortById(records) {
  return records.sort((a, b) => a.id.localeCompare(b.id));
}

function recordProgress(phone) {
  const reports = [];
  phone.sync.subscribe(({ progress }) => progress && reports.push(progress));
  return reports;
}

describe('a first sync', () => {
  test('an empty phone meets 100 remote entries, and both have 100', async () => {
    await addEntries(first, 99);
    const newPhone = await openPhone(server);
    await syncPhones(first, newPhone, first);

    expect(await listEntries(first)).toHaveLength(100);
    expect(await listEntries(newPhone)).toEqual(await listEntries(first));
  });

  test.each([
    [WEEK_STARTS_ON, 0],
    [CURRENCY, 'EUR'],
  ])('a new phone’s defaults overwrite no setting (%#)', async (definition, value) => {
    await saveSetting(first, definition, value);
    const newPhone = await openPhone(server);
    await syncPhones(first, newPhone, first);

    expect(await loadSetting(first, definition)).toBe(value);
    expect(await loadSetting(newPhone, definition)).toBe(value);
  });

  test('every kind of record in the sample data arrives unchanged', async () => {
    await loadSampleData(first, 70);
    await syncPhones(first, second);

    for (const kind of RECORD_KINDS) {
      const records = await listLiveRecords(first, kind);
      const expectedRecords = records.filter(record => record.source !== 'health');
      expect(sortById(await listLiveRecords(second, kind))).toEqual(sortById(expectedRecords));
    }
  });

  test('an upload reports its progress per batch', async () => {
    await addEntries(first, 450);
    const reports = recordProgress(first);
    await syncPhones(first);

    expect(reports.filter(({ direction }) => direction === 'upload')).toMatchObject(
      [200, 400, 450].map(recordCount => ({ recordCount, totalCount: 450 })),
    );
  });

  test('an interrupted download resumes after its last page', async () => {
    await addEntries(first, 450);
    await syncPhones(first);
    let fetchCount = 0;
    second.devices.cloud.beforeRequest = method => {
      if (method === 'fetchChanges' && ++fetchCount === 3) {
        throw new CloudError('offline');
      }
    };
    await syncPhones(second, second);

    expect(await listEntries(second)).toHaveLength(451);
    expect(fetchCount).toBe(4);
  });
});

describe('uploading', () => {
  test('an edit made during a push is still sent', async () => {
    await editEntry(first, entryId, { note: 'Before' });
    interceptOnce(first, 'beforeResponse', 'saveRecords', () =>
      editEntry(first, entryId, { note: 'During' }),
    );
    await syncPhones(first, first, second);

    expect(await listEntries(second)).toMatchObject([{ note: 'During' }]);
  });

  test('a later version saved between the pull and the push is not overwritten', async () => {
    await runAtTime(first, '09:00', editEntry, entryId, { note: 'Earlier' });
    await runAtTime(second, '10:00', editEntry, entryId, { note: 'Later' });
    interceptOnce(first, 'beforeRequest', 'saveRecords', () => syncPhones(second));
    await syncPhones(first);

    expect(getCloudEnvelope(server, entryKey).record.note).toBe('Later');
  });

  test('a request that is too large is split', async () => {
    await addEntries(first, 20);
    server.maxRequestSize = 3;
    await syncPhones(first, second);

    expect(await listEntries(second)).toHaveLength(21);
  });

  test('a rejected record stays pending and blocks no other', async () => {
    await addEntries(first, 250);
    server.shouldReject = key => key === 'entry:copy-0';
    await syncPhones(first);

    expect(await loadSyncSummary(first)).toMatchObject({ pendingCount: 1 });
    expect(first.sync.getStatus().pauseReason).toBe('rejected');
  });

  test('an entry that arrives before its activity is attributed once the activity arrives', async () => {
    await addEntry(first, await addActivity(first, 'Writing'), '02:00', '02:30');
    server.shouldReject = key => key.startsWith('activity:');
    await syncPhones(first, second);
    expect(await listEntries(second)).toHaveLength(2);

    server.shouldReject = () => false;
    await syncPhones(first, second);
    const { catalog, entries } = await loadTimelineDay(second, null);
    expect(getActivity(catalog, entries[1].activityId).name).toBe('Writing');
  });

  test('Health entries and the entitlement are neither uploaded nor pending', async () => {
    await grantPro(first);
    const fields = { activityId, note: '', source: 'health', externalId: 'sleep-1' };
    await first.database.write((session, now) =>
      insertLoggedEntry(session, now, { ...fields, ...parseInterval('00:00', '01:00') }),
    );
    await syncPhones(first);

    expect(server.listRecords().map(({ key }) => key)).toEqual([
      `activity:${activityId}`,
      entryKey,
    ]);
    expect(await loadSyncSummary(first)).toMatchObject({ pendingCount: 0 });
  });
});

describe('records from another app version', () => {
  test('unknown fields survive an edit', async () => {
    patchCloudRecord(server, entryKey, { updatedAt: LATER_STAMP, tags: ['focus'] });
    await syncPhones(first);
    await editEntry(first, entryId, { note: 'Edited' });
    await syncPhones(first);

    expect(getCloudEnvelope(server, entryKey).record).toMatchObject({
      note: 'Edited',
      tags: ['focus'],
    });
  });

  test.each([
    ['invalid JSON', 'entry:invalid', '{'],
    ['missing fields', 'entry:invalid', '{"pushId":"other","record":{"id":"invalid"}}'],
    ['an unknown kind', 'tag:focus', '{"pushId":"other","record":{"id":"focus"}}'],
  ])('a record with %s is quarantined and blocks nothing', async (_name, key, payload) => {
    server.putRecord(key, payload);
    await editEntry(first, entryId, { note: 'Edited' });
    await syncPhones(first, second);

    expect(await listEntries(second)).toMatchObject([{ note: 'Edited' }]);
    expect(await loadSyncSummary(second)).toMatchObject({ quarantinedCount: 1 });
  });

  test('a corrupt version is replaced by the phone’s own', async () => {
    server.putRecord(entryKey, 'corrupt');
    await syncPhones(first);

    expect(getCloudEnvelope(server, entryKey).record.id).toBe(entryId);
  });

  test('a later version that cannot be parsed is not overwritten', async () => {
    await runAtTime(first, '09:00', editEntry, entryId, { note: 'Earlier' });
    patchCloudRecord(server, entryKey, { updatedAt: LATER_STAMP, source: 'watch' });
    await syncPhones(first);

    expect(getCloudEnvelope(server, entryKey).record.source).toBe('watch');
    expect(first.sync.getStatus().pauseReason).toBeNull();
  });

  test('a quarantined record that has become readable is merged after a launch', async () => {
    const updatedPhone = await openPhone(createCloudServer());
    const record = server.listRecords().find(({ key }) => key === entryKey);
    await updatedPhone.database.writeUntracked(session => quarantineRecord(session, record));
    await syncPhones(updatedPhone);

    expect(await listEntries(updatedPhone)).toMatchObject([{ id: entryId }]);
  });
});

describe('changes on the iCloud side', () => {
  test('an expired token causes a full fetch, with no conflict for a pending edit', async () => {
    await editEntry(first, entryId, { note: 'Edited' });
    server.expireTokens();
    await syncPhones(first);

    expect(getCloudEnvelope(server, entryKey).record.note).toBe('Edited');
    expect(await listEntryConflicts(first)).toEqual([]);
  });

  test('a keychain reset causes a new upload', async () => {
    server.deleteZone('encryptionReset');
    await syncPhones(first);

    expect(server.listRecords()).toHaveLength(2);
  });

  test('a phone uploads the records that a recreated zone lacks', async () => {
    await addEntry(second, activityId, '02:00', '02:30');
    await syncPhones(second);
    server.deleteZone();
    await confirmUpload(first);
    await syncPhones(second, first);

    expect(await listEntries(first)).toHaveLength(2);
  });

  test('an edit that was purged before anyone pulled it is kept as a conflict', async () => {
    await runAtTime(second, '09:00', editEntry, entryId, { note: 'Purged' });
    await syncPhones(second);
    server.deleteZone();
    await runAtTime(first, '10:00', editEntry, entryId, { note: 'Later' });
    await confirmUpload(first);
    await syncPhones(second);

    expect(await listEntryConflicts(second)).toMatchObject([
      { other: { entry: { note: 'Purged' } } },
    ]);
  });

  test('an account change during an upload sends nothing to the new account', async () => {
    const otherServer = createCloudServer('account-2');
    otherServer.createZone();
    await addEntries(first, 250);
    interceptOnce(first, 'beforeResponse', 'saveRecords', () => {
      first.devices.cloud.server = otherServer;
    });
    await syncPhones(first);

    expect(otherServer.listRecords()).toEqual([]);
    expect(first.sync.getStatus().pauseReason).toBe('accountChanged');
  });
});
