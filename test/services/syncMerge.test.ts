import { DAY_MS } from '../../src/constants/time';
import { upsertRecords } from '../../src/db/repositories/records';
import { getActivity } from '../../src/rules/catalog';
import { CloudError } from '../../src/rules/sync/failures';
import { deleteActivity } from '../../src/services/activities/lifecycle';
import { restoreBackup } from '../../src/services/backups/restore';
import {
  loadSnapshots,
  readSnapshot,
  takeDailySnapshot,
} from '../../src/services/backups/snapshots';
import { deleteEntries, editEntry } from '../../src/services/entries';
import { voidInvoice } from '../../src/services/invoices/lifecycle';
import {
  dismissConflict,
  listEntryConflicts,
  restoreConflictVersion,
} from '../../src/services/sync/conflicts';
import { loadTimelineDay } from '../../src/services/timeline';
import { pauseTimer, startTimer, stopTimer } from '../../src/services/timer';
import { undoChange } from '../../src/services/undo';
import { addInvoice } from '../harness/invoices';
import { addActivity, addEntry, grantPro, listEntries, runAtTime } from '../harness/services';
import { interceptOnce, openSyncedPhones, syncPhones } from '../harness/sync';
import { parseInterval, parseTime } from '../harness/time';

let server, first, second, activityId, entryId;

beforeEach(async () => {
  ({ server, first, second, activityId, entryId } = await openSyncedPhones());
});

async function expectLatestEntries(...expectedEntries) {
  for (const phone of [first, second]) {
    const entries = await listEntries(phone);
    expect(entries.slice(-expectedEntries.length)).toMatchObject(expectedEntries);
  }
}

describe('concurrent edits', () => {
  test('the later edit wins although it is uploaded first', async () => {
    await runAtTime(first, '10:00', editEntry, entryId, { note: 'Later' });
    await runAtTime(second, '09:00', editEntry, entryId, { note: 'Earlier' });
    await syncPhones(first, second, first);

    await expectLatestEntries({ note: 'Later' });
  });

  test.each([
    ['A', 'B'],
    ['B', 'A'],
  ])('a tie between notes %s and %s has the same winner', async (firstNote, secondNote) => {
    await runAtTime(first, '09:00', editEntry, entryId, { note: firstNote });
    await runAtTime(second, '09:00', editEntry, entryId, { note: secondNote });
    await syncPhones(first, second, first);

    await expectLatestEntries({ note: 'B' });
  });

  test('an edit on a slow clock replaces the version that it was based on', async () => {
    await runAtTime(first, '12:00', editEntry, entryId, { note: 'Original' });
    await syncPhones(first, second);
    await runAtTime(second, '09:00', editEntry, entryId, { note: 'Corrected' });
    await syncPhones(second, first);

    await expectLatestEntries({ note: 'Corrected' });
  });

  test('consecutive edits on two phones are no conflict', async () => {
    await editEntry(first, entryId, { note: 'One' });
    await syncPhones(first, second);
    await editEntry(second, entryId, { note: 'Two' });
    await syncPhones(second, first);

    expect(await listEntryConflicts(first)).toEqual([]);
  });

  test('an edit after a lost response does not conflict with the phone’s own upload', async () => {
    await editEntry(first, entryId, { note: 'One' });
    interceptOnce(first, 'beforeResponse', 'saveRecords', () => {
      throw new CloudError('offline');
    });
    await syncPhones(first);
    await editEntry(first, entryId, { note: 'Two' });
    await syncPhones(first);

    expect(await listEntryConflicts(first)).toEqual([]);
  });

  test('an edit that lost to a deletion can be restored', async () => {
    await runAtTime(first, '09:00', editEntry, entryId, { note: 'Chapter 3' });
    await runAtTime(second, '10:00', deleteEntries, [entryId]);
    await syncPhones(second, first);
    const [conflict] = await listEntryConflicts(first);
    await restoreConflictVersion(first, conflict.id);
    await syncPhones(first, second);

    await expectLatestEntries({ note: 'Chapter 3', deletedAt: null });
  });

  test('an entry for an activity deleted on another phone stays visible', async () => {
    await deleteActivity(first, activityId, 'deleteEntries');
    await addEntry(second, activityId, '02:00', '02:30');
    await syncPhones(first, second, first);

    const { catalog, entries } = await loadTimelineDay(first, null);
    expect(entries.map(entry => getActivity(catalog, entry.activityId).name)).toEqual([
      'Deleted activity',
    ]);
  });
});

describe('a timer started at 05:30 and stopped at 07:30 and, offline, at 08:00', () => {
  let conflict;

  beforeEach(async () => {
    await runAtTime(first, '05:30', startTimer, activityId);
    await syncPhones(first, second);
    await runAtTime(first, '07:30', stopTimer);
    await runAtTime(second, '08:00', stopTimer);
    await syncPhones(first, second, first);
    [conflict] = await listEntryConflicts(first);
  });

  test('both phones offer both versions', async () => {
    expect(conflict).toMatchObject({
      current: { entry: parseInterval('05:30', '08:00') },
      other: { entry: parseInterval('05:30', '07:30') },
      differences: ['end'],
    });
    expect(await listEntryConflicts(second)).toEqual([conflict]);
  });

  test('restoring the other version reaches both phones', async () => {
    await restoreConflictVersion(first, conflict.id);
    await syncPhones(first, second);

    await expectLatestEntries(parseInterval('05:30', '07:30'));
  });

  test('undoing a restore offers the conflict again', async () => {
    const { changeId } = await restoreConflictVersion(first, conflict.id);
    await undoChange(first, changeId);

    expect(await listEntryConflicts(first)).toMatchObject([{ other: conflict.other }]);
  });

  test('dismissing on one phone clears the other', async () => {
    await dismissConflict(first, conflict.id);
    await syncPhones(first, second);

    expect(await listEntryConflicts(second)).toEqual([]);
  });

  test('the other version is offered for 30 days', async () => {
    second.devices.clock.advanceTime(30 * DAY_MS - 1);
    expect(await listEntryConflicts(second)).toHaveLength(1);

    second.devices.clock.advanceTime(1);
    expect(await listEntryConflicts(second)).toHaveLength(0);
  });
});

describe('two timers', () => {
  test.each(['earlier', 'later'])(
    'started at 09:00 and 09:20, the earlier ends at 09:20 when the %s is uploaded first',
    async uploadedFirst => {
      await runAtTime(first, '09:00', startTimer, activityId);
      await runAtTime(second, '09:20', startTimer, activityId);
      await syncPhones(uploadedFirst === 'earlier' ? first : second);
      await syncPhones(first, second, first);

      await expectLatestEntries(parseInterval('09:00', '09:20'), {
        start: parseTime('09:20'),
        end: null,
      });
    },
  );

  test('the earlier timer’s open pause is not counted as tracked time', async () => {
    await runAtTime(first, '09:00', startTimer, activityId);
    await runAtTime(first, '09:05', pauseTimer);
    await runAtTime(second, '09:20', startTimer, activityId);
    await syncPhones(first, second, first);

    await expectLatestEntries({ pauses: [parseInterval('09:05', '09:20')] }, { end: null });
  });

  test('a running entry waits for the page that stops the previous timer', async () => {
    await runAtTime(first, '09:00', startTimer, activityId);
    await syncPhones(first, second);
    const previousEntry = (await listEntries(first)).at(-1);
    await runAtTime(first, '10:00', stopTimer);
    await runAtTime(first, '11:00', startTimer, activityId);
    await syncPhones(first);
    // This moves the stopped entry behind the running one in the change feed.
    await editEntry(first, previousEntry.id, { note: 'Chapter 3' });
    await syncPhones(first);
    server.maxRequestSize = 1;
    await syncPhones(second);

    await expectLatestEntries(parseInterval('09:00', '10:00'), { end: null });
    expect(await listEntryConflicts(second)).toEqual([]);
  });

  test('restoring a running version is refused while another timer runs', async () => {
    await runAtTime(first, '09:00', startTimer, activityId);
    await syncPhones(first, second);
    await runAtTime(first, '09:10', pauseTimer);
    await runAtTime(second, '09:20', startTimer, await addActivity(second, 'Writing'));
    await syncPhones(first, second);
    const [conflict] = await listEntryConflicts(second);

    await expect(restoreConflictVersion(second, conflict.id)).rejects.toThrow(
      'Stop your current timer first',
    );
  });
});

describe('an invoiced entry', () => {
  let invoice, billedEntryId;

  beforeEach(async () => {
    await grantPro(first);
    const billedActivityId = await addActivity(first, 'Design', { hourlyRate: '60' });
    billedEntryId = await addEntry(first, billedActivityId, '02:00', '02:30');
    await syncPhones(first, second);
    invoice = await addInvoice(first);
  });

  test('stays billed after a later edit that was unaware of the invoice', async () => {
    await runAtTime(second, '09:00', editEntry, billedEntryId, { note: 'Logo' });
    await syncPhones(first, second, first);

    await expectLatestEntries({ note: 'Logo', invoiceId: invoice.id });
  });

  test('stays released after a later edit that was unaware of the voiding', async () => {
    await syncPhones(first, second);
    await voidInvoice(first, invoice.id);
    await runAtTime(second, '09:00', editEntry, billedEntryId, { note: 'Logo' });
    await syncPhones(first, second, first);

    await expectLatestEntries({ note: 'Logo', invoiceId: null });
  });
});

describe('undo and restored records', () => {
  test('undoing a deletion that has synced reaches the other phone', async () => {
    const { changeId } = await deleteEntries(first, [entryId]);
    await syncPhones(first, second, first);
    await undoChange(first, changeId);
    await syncPhones(first, second);

    await expectLatestEntries({ id: entryId });
  });

  test('a restored backup reaches the other phone', async () => {
    await takeDailySnapshot(first);
    const [snapshot] = await loadSnapshots(first);
    await runAtTime(first, '09:00', deleteEntries, [entryId]);
    await addEntry(first, activityId, '07:00', '08:00');
    await syncPhones(first, second);
    await readSnapshot(first.devices, snapshot, backup => restoreBackup(first, backup));
    await syncPhones(first, second);

    expect(await listEntries(second)).toMatchObject([{ id: entryId }]);
  });

  test('rewriting equal content does not lower updatedAt', async () => {
    const [entry] = await listEntries(first);
    await first.database.write(session =>
      upsertRecords(session, 'entry', [{ ...entry, updatedAt: 0 }]),
    );

    expect(await listEntries(first)).toEqual([entry]);
  });
});
