import { updateActivities } from '../../src/db/repositories/catalog';
import { upsertRecords } from '../../src/db/repositories/records';
import { ProRequiredError } from '../../src/rules/errors';
import { PINNED_ACTIVITY_IDS } from '../../src/rules/settings';
import { loadCatalog } from '../../src/services/activities/catalog';
import { createGroup, deleteGroup } from '../../src/services/activities/groups';
import { deleteActivity } from '../../src/services/activities/lifecycle';
import { saveActivity } from '../../src/services/activities/saveActivity';
import { loadSetting, saveSetting } from '../../src/services/settings';
import { startTimer } from '../../src/services/timer';
import {
  addActivity,
  grantPro,
  listEntries,
  listLiveRecords,
  openTestServices,
  runAtTime,
} from '../harness/services';
import { parseTime } from '../harness/time';

let services;
let workId;

beforeEach(async () => {
  services = await openTestServices('14:00');
  workId = await addActivity(services, 'Work');
});

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(41), 'at most 40'],
  [' WORK ', 'already have an activity'],
])('the name "%s" is rejected', async (name, expectedMessage) => {
  await expect(addActivity(services, name)).rejects.toThrow(expectedMessage);
});

test('a subcategory requires Pro', async () => {
  await expect(addActivity(services, 'Calls', { parentId: workId })).rejects.toThrow(
    ProRequiredError,
  );
});

test('a fourth group requires Pro', async () => {
  for (const name of ['One', 'Two', 'Three']) {
    await createGroup(services, name);
  }

  await expect(createGroup(services, 'Four')).rejects.toThrow(ProRequiredError);
});

test('subcategories are one level deep', async () => {
  await grantPro(services);
  const callsId = await addActivity(services, 'Calls', { parentId: workId });

  await expect(addActivity(services, 'Video', { parentId: callsId })).rejects.toThrow('one level');
});

test('archiving a parent stops the timer of its subcategory', async () => {
  await grantPro(services);
  await startTimer(services, await addActivity(services, 'Calls', { parentId: workId }));

  await runAtTime(services, '14:30', saveActivity, { archived: true }, workId);

  expect(await listEntries(services)).toMatchObject([{ end: parseTime('14:30') }]);
});

test('deleting a parent leaves its subcategory with the inherited rate', async () => {
  await grantPro(services);
  await saveActivity(services, { hourlyRate: '50' }, workId);
  await addActivity(services, 'Calls', { parentId: workId });

  await deleteActivity(services, workId, 'deleteEntries');

  expect((await loadCatalog(services)).activities).toMatchObject([
    { path: 'Calls', hourlyRateCents: 5000 },
  ]);
});

test('deleting a group keeps its activities', async () => {
  const { result: groupId } = await createGroup(services, 'Job');
  await saveActivity(services, { groupId }, workId);

  await deleteGroup(services, groupId);

  expect(await listLiveRecords(services, 'activity')).toMatchObject([
    { name: 'Work', groupId: null },
  ]);
});

test('deleting an activity leaves no reference to it', async () => {
  await saveSetting(services, PINNED_ACTIVITY_IDS, [workId]);
  await services.database.write(async (session, now) => {
    const base = { id: 'reference', activityId: workId, createdAt: now, updatedAt: now };
    await upsertRecords(session, 'goal', [
      {
        ...base,
        targetType: 'activity',
        targetId: workId,
        period: 'day',
        direction: 'atLeast',
        targetMinutes: 30,
        active: true,
      },
    ]);
    await upsertRecords(session, 'place', [
      { ...base, name: 'Office', lat: 0, lng: 0, radiusM: 100, stopOnLeave: true },
    ]);
    await upsertRecords(session, 'reminder', [
      { ...base, title: 'Start', time: '09:00', weekdays: [1], enabled: true },
    ]);
  });

  await deleteActivity(services, workId, 'keepEntries');

  expect(await listLiveRecords(services, 'goal')).toEqual([]);
  expect(await listLiveRecords(services, 'place')).toEqual([]);
  expect(await listLiveRecords(services, 'reminder')).toMatchObject([{ activityId: null }]);
  expect(await loadSetting(services, PINNED_ACTIVITY_IDS)).toEqual([]);
});

test('an activity with an imported overlong name can still be edited', async () => {
  const name = 'x'.repeat(60);
  await services.database.write(session => updateActivities(session, [workId], { name }));

  await saveActivity(services, { icon: 'star' }, workId);

  expect(await listLiveRecords(services, 'activity')).toMatchObject([{ name, icon: 'star' }]);
});
