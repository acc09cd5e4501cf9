// What one feature does to the records of another, on two phones.
import { DELETED_ACTIVITY_ID } from '../../src/constants/database';
import { deleteActivity } from '../../src/services/activities/lifecycle';
import { saveActivity } from '../../src/services/activities/saveActivity';
import { logCalendarEvent } from '../../src/services/calendarImport';
import { deleteEntries, editEntry } from '../../src/services/entries';
import { loadPinState, pinActivity } from '../../src/services/extensions/pins';
import { loadGoalProgress } from '../../src/services/goals/progress';
import { replanNotifications } from '../../src/services/notifications/replan';
import { loadPlaces } from '../../src/services/places';
import { loadRecentlyDeleted, restoreActivity } from '../../src/services/repair/recentlyDeleted';
import { acceptOverlap, loadReview } from '../../src/services/repair/review';
import { findMatchIds } from '../../src/services/repair/search';
import { splitEntry } from '../../src/services/repair/splitMerge';
import { listEntryConflicts, restoreConflictVersion } from '../../src/services/sync/conflicts';
import { loadSyncSummary } from '../../src/services/sync/controls';
import { stopTimer } from '../../src/services/timer';
import { undoChange } from '../../src/services/undo';
import { createBackupText, restoreText } from '../harness/backups';
import { buildCalendarEvent } from '../harness/calendarEvents';
import { exportText, importText } from '../harness/csv';
import { addGoal, addReminder } from '../harness/goals';
import { importNight } from '../harness/health';
import { addInvoice } from '../harness/invoices';
import { addPlace } from '../harness/places';
import { addRunningEntry } from '../harness/repair';
import { addActivity, addEntry, grantPro, listEntries, runAtTime } from '../harness/services';
import { openSyncedPhones, syncPhones } from '../harness/sync';
import { parseTime } from '../harness/time';

let server, first, second, activityId, entryId;

beforeEach(async () => {
  ({ server, first, second, activityId, entryId } = await openSyncedPhones());
  await runAtTime(first, '14:00', grantPro);
  await runAtTime(second, '14:00', grantPro);
  await saveActivity(first, { hourlyRate: '60' }, activityId);
  await syncPhones(first, second);
});

describe('a restore', () => {
  test('keeps an offline edit of an entry that it did not change', async () => {
    await editEntry(second, entryId, { note: 'Written offline' });

    await runAtTime(first, '15:00', restoreText, await createBackupText(first));
    await syncPhones(first, second, first, second);

    expect(await listEntries(second)).toMatchObject([{ note: 'Written offline' }]);
  });

  test('that removed an invoice bills its entries again when undone', async () => {
    await addEntry(first, activityId, '09:00', '10:00');
    const text = await createBackupText(first);
    const invoice = await addInvoice(first);

    await undoChange(first, (await restoreText(first, text)).changeId);

    expect((await listEntries(first)).at(-1).invoiceId).toBe(invoice.id);
  });

  test('that brought back an invoice can be undone', async () => {
    await addEntry(first, activityId, '09:00', '10:00');
    await addInvoice(first);

    await undoChange(second, (await restoreText(second, await createBackupText(first))).changeId);

    expect(await listEntries(second)).toMatchObject([{ id: entryId }]);
  });
});

describe('a billed entry', () => {
  test('is not removed by undoing the write that logged it', async () => {
    const event = buildCalendarEvent('Review', '09:00', '10:00');
    const { changeId } = await logCalendarEvent(first, event, activityId);
    await addInvoice(first);

    await expect(undoChange(first, changeId)).rejects.toThrow('can’t be undone');
  });

  test('does not run again by restoring a conflicting version', async () => {
    const running = await addRunningEntry(first, activityId, '13:00');
    await syncPhones(first, second);
    await editEntry(second, running.id, { note: 'Written offline' });
    await runAtTime(first, '15:00', stopTimer);
    await addInvoice(first);
    await syncPhones(first, second);

    const [conflict] = await listEntryConflicts(second);

    await expect(restoreConflictVersion(second, conflict.id)).rejects.toThrow('has been billed');
  });
});

describe('a Health entry', () => {
  let sleepId, night;

  beforeEach(async () => {
    sleepId = await addActivity(first, 'Sleep');
    await importNight(first, sleepId);
    [night] = await listEntries(first);
  });

  test.each([
    ['a split', () => splitEntry(first, night.id, parseTime('04:00'))],
    ['a trim', () => editEntry(first, entryId, { end: parseTime('02:30') }, 'trimOthers')],
    ['a move to another activity', () => editEntry(first, night.id, { activityId })],
    ['an accepted overlap', () => acceptOverlap(first, night.id, entryId)],
    ['the deletion of its activity', () => deleteActivity(first, sleepId, 'keepEntries')],
    ['a restore on another phone', async () => restoreText(second, await createBackupText(first))],
  ])('leaves no trace in iCloud after %s', async (_name, changeEntry) => {
    await changeEntry();

    await syncPhones(first, second);

    expect(JSON.stringify(server.listRecords())).not.toMatch(
      new RegExp(`health|T07:00|${night.id}`),
    );
    expect(await loadSyncSummary(first)).toMatchObject({ pendingCount: 0 });
  });

  test('is not listed for review once its overlap is accepted', async () => {
    await acceptOverlap(first, night.id, entryId);

    expect((await loadReview(first)).items).toEqual([]);
  });

  test('returns to its restored activity', async () => {
    await deleteActivity(first, sleepId, 'keepEntries');

    await restoreActivity(first, sleepId);

    expect((await listEntries(first))[0]).toMatchObject({ id: night.id, activityId: sleepId });
  });

  test('is not restored with its activity once it has been imported again', async () => {
    await deleteActivity(first, sleepId, 'deleteEntries');
    await importNight(first, activityId);

    await restoreActivity(first, sleepId);

    expect(await listEntries(first)).toMatchObject([{ source: 'health' }, { id: entryId }]);
  });
});

describe('Recently deleted omits an entry that', () => {
  test('was logged from the calendar again', async () => {
    const event = buildCalendarEvent('Review', '09:00', '10:00');
    await deleteEntries(first, [(await logCalendarEvent(first, event, activityId)).result]);

    await logCalendarEvent(first, event, activityId);

    expect((await loadRecentlyDeleted(first, 50)).rows).toEqual([]);
  });

  test('was imported from an export', async () => {
    const csv = await exportText(first);
    await deleteEntries(first, [entryId]);

    await runAtTime(first, '15:00', importText, csv);

    expect((await loadRecentlyDeleted(first, 50)).rows).toEqual([]);
  });
});

describe('an entry logged while another phone deleted its activity', () => {
  let loggedId;

  beforeEach(async () => {
    loggedId = await addEntry(second, activityId, '09:00', '10:00');
    await deleteActivity(first, activityId, 'deleteEntries');
    await syncPhones(first, second);
  });

  test('is exported under Deleted activity', async () => {
    const csv = await exportText(second, { activityIds: [DELETED_ACTIVITY_ID] });

    expect(csv).toContain('Deleted activity,2027-01-07T09:00');
  });

  test('is found under Deleted activity', async () => {
    expect(await findMatchIds(second, 'deleted')).toEqual([loggedId]);
  });

  test('can be billed', async () => {
    expect(await addInvoice(second, { activityIds: [] })).toMatchObject({ totalCents: 6000 });
  });

  test('can have an edit undone', async () => {
    await undoChange(second, (await editEntry(second, loggedId, { note: 'Typo' })).changeId);

    expect(await listEntries(second)).toMatchObject([{ note: '' }]);
  });
});

describe.each([
  ['deleted', () => deleteActivity(first, activityId, 'deleteEntries')],
  ['archived', () => saveActivity(first, { archived: true }, activityId)],
])('when another phone has %s its activity', (_verb, removeActivity) => {
  beforeEach(removeActivity);

  test('a running timer keeps its time until it is stopped', async () => {
    await addRunningEntry(second, activityId, '13:00');
    await syncPhones(first, second);

    await runAtTime(second, '15:00', stopTimer);

    expect((await listEntries(second)).at(-1).end).toBe(parseTime('15:00'));
  });

  test('a goal is not active', async () => {
    await addGoal(second, activityId, 'atLeast', '1h');
    await syncPhones(first, second);

    expect((await loadGoalProgress(second)).map(({ state }) => state)).not.toContain('active');
  });

  test('a pin is not shown', async () => {
    await pinActivity(second, activityId);
    await syncPhones(first, second);

    expect((await loadPinState(second)).pinned).toEqual([]);
  });

  test('a place is paused', async () => {
    second.devices.regionMonitor.requestPermission();
    await addPlace(second, 'Library', activityId);
    await syncPhones(first, second);

    expect((await loadPlaces(second)).places).toMatchObject([{ pauseReason: 'activityArchived' }]);
  });

  test('a reminder does not offer to start it', async () => {
    const { notifications } = second.devices;
    await notifications.requestPermission();
    await addReminder(second, { activityId });
    await syncPhones(first, second);

    await replanNotifications(second);

    expect((await notifications.listPending())[0].body).toBe('Your reminder from Daystripe.');
  });
});

test('time that neither a CSV file nor a backup could bring back is not logged', async () => {
  await expect(addEntry(first, activityId, '0202-01-07 09:00', '10:00')).rejects.toThrow(
    'The start can’t be before 1970.',
  );
});
