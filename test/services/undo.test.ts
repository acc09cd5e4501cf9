import { deleteActivity } from '../../src/services/activities/lifecycle';
import { saveActivity } from '../../src/services/activities/saveActivity';
import { deleteEntries, editEntry } from '../../src/services/entries';
import { startTimer, stopTimer } from '../../src/services/timer';
import { undoChange } from '../../src/services/undo';
import {
  addActivity,
  addEntry,
  listEntries,
  openTestServices,
  runAtTime,
} from '../harness/services';
import { parseTime } from '../harness/time';

let services;
let readingId;
let writingId;

beforeEach(async () => {
  services = await openTestServices('14:00');
  readingId = await addActivity(services, 'Reading');
  writingId = await addActivity(services, 'Writing');
});

test('undoing a switch leaves only the first timer running', async () => {
  await startTimer(services, readingId);
  const { changeId } = await runAtTime(services, '14:10', startTimer, writingId);

  await undoChange(services, changeId);

  expect(await listEntries(services)).toMatchObject([
    { activityId: readingId, end: null, pauses: [] },
  ]);
});

test('an undo is stamped as a new edit', async () => {
  const { changeId } = await deleteEntries(services, [
    await addEntry(services, readingId, '09:00', '10:00'),
  ]);

  await runAtTime(services, '14:01', undoChange, changeId);

  const [entry] = await listEntries(services);
  expect(entry.updatedAt).toBeGreaterThanOrEqual(parseTime('14:01'));
});

test('undo restores a note that looks like JSON verbatim', async () => {
  const note = '{ "a": [1.0, "\\n"] }';
  const { changeId } = await editEntry(
    services,
    await addEntry(services, readingId, '09:00', '10:00', note),
    { note: '' },
  );

  await undoChange(services, changeId);

  expect(await listEntries(services)).toMatchObject([{ note }]);
});

test.each(['keepEntries', 'deleteEntries'])(
  'undoing an activity deletion with %s restores its entries',
  async entryPolicy => {
    await addEntry(services, readingId, '09:00', '10:00');
    const { changeId } = await deleteActivity(services, readingId, entryPolicy);

    await undoChange(services, changeId);

    expect(await listEntries(services)).toMatchObject([{ activityId: readingId, deletedAt: null }]);
  },
);

test('undo refuses to overwrite a later edit', async () => {
  const entryId = await addEntry(services, readingId, '09:00', '10:00');
  const { changeId } = await editEntry(services, entryId, { note: 'first' });
  await editEntry(services, entryId, { note: 'second' });

  await expect(undoChange(services, changeId)).rejects.toThrow('can’t be undone');
  expect(await listEntries(services)).toMatchObject([{ note: 'second' }]);
});

test('undo refuses to reopen an entry while another timer runs', async () => {
  await startTimer(services, readingId);
  const { changeId } = await runAtTime(services, '14:10', stopTimer);
  await startTimer(services, writingId);

  await expect(undoChange(services, changeId)).rejects.toThrow('can’t be undone');
});

test('undo refuses to remove an activity that has gained entries', async () => {
  const { changeId, result: activityId } = await saveActivity(services, { name: 'Cello' });
  await addEntry(services, activityId, '09:00', '10:00');

  await expect(undoChange(services, changeId)).rejects.toThrow('can’t be undone');
});
