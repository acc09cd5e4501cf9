import { deleteActivity } from '../../../src/services/activities/lifecycle';
import { editEntry } from '../../../src/services/entries';
import { restoreActivity } from '../../../src/services/repair/recentlyDeleted';
import { acceptOverlap, loadReview } from '../../../src/services/repair/review';
import { findMatchIds } from '../../../src/services/repair/search';
import { mergeEntries, splitEntry } from '../../../src/services/repair/splitMerge';
import { addRunningEntry } from '../../harness/repair';
import { addEntry, listEntries } from '../../harness/services';
import { openSyncedPhones, syncPhones } from '../../harness/sync';
import { parseTime } from '../../harness/time';

let first;
let second;
let activityId;
let entryId;

beforeEach(async () => {
  ({ first, second, activityId, entryId } = await openSyncedPhones());
});

test('an overlap accepted on one phone is not listed on the other', async () => {
  await acceptOverlap(first, entryId, await addEntry(first, activityId, '01:30', '02:30'));

  await syncPhones(first, second);

  expect(await listEntries(second)).toHaveLength(2);
  expect((await loadReview(second)).items).toEqual([]);
});

test.each(['keepEntries', 'deleteEntries'])(
  'an activity deleted with %s on one phone is restored with its entries on the other',
  async entryPolicy => {
    await deleteActivity(first, activityId, entryPolicy);
    await syncPhones(first, second);

    await restoreActivity(second, activityId);
    await syncPhones(second, first);

    expect(await listEntries(first)).toMatchObject([{ id: entryId, activityId }]);
  },
);

test('a note written on one phone is found on the other', async () => {
  await editEntry(first, entryId, { note: 'Война и мир' });

  await syncPhones(first, second);

  expect(await findMatchIds(second, 'ВОЙНА')).toEqual([entryId]);
});

test.each([
  ['split', runningId => splitEntry(first, runningId, parseTime('02:45'))],
  ['merged', runningId => mergeEntries(first, entryId, runningId)],
])('a running timer that is %s reaches the other phone unchanged', async (_verb, changeTimer) => {
  const running = await addRunningEntry(first, activityId, '02:30');
  await syncPhones(first, second);
  await changeTimer(running.id);
  const expected = await listEntries(first);

  await syncPhones(first, second);

  expect(await listEntries(second)).toEqual(expected);
});
