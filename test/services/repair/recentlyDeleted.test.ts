import { DELETED_ACTIVITY_ID } from '../../../src/constants/database';
import { upsertRecords } from '../../../src/db/repositories/records';
import { loadCatalog } from '../../../src/services/activities/catalog';
import { countActivityEntries, deleteActivity } from '../../../src/services/activities/lifecycle';
import { deleteEntries, editEntry } from '../../../src/services/entries';
import {
  loadRecentlyDeleted,
  restoreActivity,
  restoreEntries,
} from '../../../src/services/repair/recentlyDeleted';
import { undoChange } from '../../../src/services/undo';
import { addRunningEntry, setEntryFields } from '../../harness/repair';
import {
  addActivity,
  addEntry,
  grantPro,
  listEntries,
  openTestServices,
  runAtTime,
} from '../../harness/services';
import { parseInterval, parseTime } from '../../harness/time';

const deletedAt = parseTime('14:00');

let services;
let workId;
let entryId;

beforeEach(async () => {
  services = await openTestServices('14:00');
  workId = await addActivity(services, 'Work');
  entryId = await addEntry(services, workId, '09:00', '10:00');
});

test.each([
  ['2027-02-06 13:59', ['heading', 'entry']],
  ['2027-02-06 14:00', []],
])('an entry deleted on 7 January gives, at %s, the rows %j', async (time, expectedTypes) => {
  await deleteEntries(services, [entryId]);

  const { rows } = await runAtTime(services, time, loadRecentlyDeleted, 10);

  expect(rows.map(row => row.type)).toEqual(expectedTypes);
});

describe('entries deleted together', () => {
  beforeEach(async () => {
    await deleteEntries(services, [entryId, await addEntry(services, workId, '11:00', '12:00')]);
  });

  test('are counted beyond the first page', async () => {
    expect(await loadRecentlyDeleted(services, 1)).toMatchObject({
      rows: [{ type: 'heading', entryCount: 2 }, { type: 'entry' }],
      hasMore: true,
    });
  });

  test('can be restored together', async () => {
    await restoreEntries(services, { deletedAt });

    expect(await listEntries(services)).toHaveLength(2);
  });

  test('can be restored singly', async () => {
    await restoreEntries(services, { deletedAt, entryId });

    expect(await listEntries(services)).toMatchObject([{ id: entryId }]);
  });
});

test('a timer deleted while it ran is restored with the time that it had then', async () => {
  const running = await addRunningEntry(services, workId, '13:00');
  await deleteEntries(services, [running.id]);

  await runAtTime(services, '18:00', restoreEntries, { deletedAt });

  expect((await listEntries(services))[1]).toMatchObject(parseInterval('13:00', '14:00'));
});

describe.each(['keepEntries', 'deleteEntries'])('an activity deleted with %s', entryPolicy => {
  beforeEach(() => deleteActivity(services, workId, entryPolicy));

  test('is listed as one row', async () => {
    expect((await loadRecentlyDeleted(services, 10)).rows).toMatchObject([
      { type: 'heading' },
      { activity: { name: 'Work' }, entryCount: 1 },
    ]);
  });

  test('is restored with its entries', async () => {
    await restoreActivity(services, workId);

    expect(await listEntries(services)).toMatchObject([{ id: entryId, activityId: workId }]);
  });

  test('can be restored again after an undo', async () => {
    await undoChange(services, (await restoreActivity(services, workId)).changeId);

    await restoreActivity(services, workId);

    expect(await countActivityEntries(services, workId)).toBe(1);
  });
});

test('an activity takes back more kept entries than one setting holds', async () => {
  const [entry] = await listEntries(services);
  const copies = Array.from({ length: 1500 }, (_, index) => ({ ...entry, id: `copy-${index}` }));
  await services.database.write(session => upsertRecords(session, 'entry', copies));
  await deleteActivity(services, workId, 'keepEntries');

  await restoreActivity(services, workId);

  expect(await countActivityEntries(services, workId)).toBe(1501);
});

test('an activity does not take back a kept entry that the user has moved', async () => {
  const readingId = await addActivity(services, 'Reading');
  await deleteActivity(services, workId, 'keepEntries');
  await editEntry(services, entryId, { activityId: readingId });

  await restoreActivity(services, workId);

  expect(await listEntries(services)).toMatchObject([{ activityId: readingId }]);
});

test('deleting an activity with its entries keeps the invoiced ones', async () => {
  await setEntryFields(services, entryId, { invoiceId: 'invoice' });

  await deleteActivity(services, workId, 'deleteEntries');

  expect(await listEntries(services)).toMatchObject([{ activityId: DELETED_ACTIVITY_ID }]);
});

describe('an entry deleted before its activity', () => {
  beforeEach(async () => {
    await deleteEntries(services, [entryId]);
    await runAtTime(services, '15:00', deleteActivity, workId, 'deleteEntries');
  });

  test('is not restored with the activity', async () => {
    await restoreActivity(services, workId);

    expect(await listEntries(services)).toEqual([]);
  });

  test('is restored under "Deleted activity"', async () => {
    await restoreEntries(services, { deletedAt });

    expect(await listEntries(services)).toMatchObject([{ activityId: DELETED_ACTIVITY_ID }]);
  });

  test('rejoins the activity if that is restored after it', async () => {
    await restoreEntries(services, { deletedAt });

    await restoreActivity(services, workId);

    expect(await listEntries(services)).toMatchObject([{ activityId: workId }]);
  });
});

test('an activity whose name has been taken is not restored', async () => {
  await deleteActivity(services, workId, 'keepEntries');
  await addActivity(services, 'work');

  await expect(restoreActivity(services, workId)).rejects.toThrow('Rename it');
});

test('a subcategory is restored under its parent', async () => {
  await grantPro(services);
  const callsId = await addActivity(services, 'Calls', { parentId: workId });
  await deleteActivity(services, callsId, 'keepEntries');

  await restoreActivity(services, callsId);

  expect((await loadCatalog(services)).activitiesById.get(callsId).path).toBe('Work › Calls');
});
