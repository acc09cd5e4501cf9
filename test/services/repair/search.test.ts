import { sql } from 'drizzle-orm';
import { HOUR_MS } from '../../../src/constants/time';
import { upsertRecords } from '../../../src/db/repositories/records';
import { saveActivity } from '../../../src/services/activities/saveActivity';
import { deleteEntries, editEntry } from '../../../src/services/entries';
import { deleteSelectedEntries, moveSelectedEntries } from '../../../src/services/repair/bulkEdit';
import { findMatchIds, searchEntries } from '../../../src/services/repair/search';
import { pauseTimer, resumeTimer } from '../../../src/services/timer';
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

let services;
let workId;

beforeEach(async () => {
  services = await openTestServices('14:00');
  workId = await addActivity(services, 'Work');
});

function addNote(note) {
  return addEntry(services, workId, '09:00', '10:00', note);
}

describe('matching', () => {
  test.each([
    ['CHECKOUT', 'Checkout redesign'],
    ['creme brulee', 'CRÈME BRÛLÉE'],
    ['café', 'Cafe menu'],
    ['cafes', 'Cafe\u0301s'],
    ['strasse', 'Hauptstraße'],
    ['lodz', 'Łódź'],
    ['istanbul', 'İSTANBUL'],
    ['отчет', 'ОТЧЁТ'],
    ['οδοσ', 'Οδοστρωτήρας'],
    ['会議', '東京で会議'],
    ['كتب', 'كَتَبَ'],
    ['🎸', 'Practice 🎸'],
    ['client’s', "Client's brief"],
    ['100%!', 'Done 100%!'],
    ['redesign work', 'Checkout redesign'],
  ])('"%s" finds the note "%s"', async (query, note) => {
    await addNote('Señal');
    const entryId = await addNote(note);

    expect(await findMatchIds(services, query)).toEqual([entryId]);
  });

  test.each(['%', '_', "' OR 1 --", 'checkout menu', '  '])(
    '"%s" does not find "Checkout redesign"',
    async query => {
      await addNote('Checkout redesign');

      expect(await findMatchIds(services, query)).toEqual([]);
    },
  );

  test('a parent’s current name finds the entries of its subcategory', async () => {
    await grantPro(services);
    const callsId = await addActivity(services, 'Calls', { parentId: workId });
    const entryId = await addEntry(services, callsId, '09:00', '10:00');

    await saveActivity(services, { name: 'Études' }, workId);

    expect(await findMatchIds(services, 'etudes')).toEqual([entryId]);
  });

  test('a deleted entry is not found', async () => {
    await deleteEntries(services, [await addNote('Café')]);

    expect(await findMatchIds(services, 'cafe')).toEqual([]);
  });

  test('a query over the limit is refused', async () => {
    await expect(searchEntries(services, 'x'.repeat(201), 10)).rejects.toThrow('at most 200');
  });
});

describe('after a note has been searched', () => {
  let entryId;

  beforeEach(async () => {
    entryId = await addNote('Café');
    await findMatchIds(services, 'cafe');
  });

  test('its text is not found once it is edited', async () => {
    await editEntry(services, entryId, { note: 'Tea' });

    expect(await findMatchIds(services, 'cafe')).toEqual([]);
  });

  test('it is found again when the edit is undone', async () => {
    const { changeId } = await editEntry(services, entryId, { note: 'Thé' });

    await undoChange(services, changeId);

    expect(await findMatchIds(services, 'cafe')).toEqual([entryId]);
  });

  test('a replacement written outside the write path is found', async () => {
    const [entry] = await listEntries(services);

    await services.database.writeUntracked(session =>
      upsertRecords(session, 'entry', [{ ...entry, note: 'Éclair' }]),
    );

    expect(await findMatchIds(services, 'eclair')).toEqual([entryId]);
  });

  test('its text is not found once the row is removed and inserted with another note', async () => {
    const [entry] = await listEntries(services);

    await services.database.writeUntracked(async session => {
      await session.run(sql`DELETE FROM entries`);
      await upsertRecords(session, 'entry', [{ ...entry, note: 'Tea' }]);
    });

    expect(await findMatchIds(services, 'cafe')).toEqual([]);
  });
});

describe('results', () => {
  let entryIds;

  beforeEach(async () => {
    const middleId = await addEntry(services, workId, '09:00', '10:00');
    const oldestId = await addEntry(services, workId, '2017-03-01 09:00', '2017-03-01 10:00');
    const running = await addRunningEntry(services, workId, '11:00');
    await runAtTime(services, '12:00', pauseTimer);
    await runAtTime(services, '13:00', resumeTimer);
    entryIds = [running.id, middleId, oldestId];
  });

  test('are listed newest first', async () => {
    const { entries } = await searchEntries(services, 'work', 10);

    expect(entries.map(entry => entry.id)).toEqual(entryIds);
  });

  test('are totalled beyond the first page, without pauses', async () => {
    expect(await runAtTime(services, '14:00', searchEntries, 'work', 1)).toMatchObject({
      entries: [{ id: entryIds[0] }],
      matchCount: 3,
      totalMs: 4 * HOUR_MS,
    });
  });
});

describe('selected entries', () => {
  let clientId;

  beforeEach(async () => {
    await grantPro(services);
    clientId = await addActivity(services, 'Client', { hourlyRate: '50' });
  });

  test('take the rate of the activity only if they move to it', async () => {
    const entryIds = [await addEntry(services, clientId, '08:00', '09:00'), await addNote('')];
    await saveActivity(services, { hourlyRate: '80' }, clientId);

    await moveSelectedEntries(services, entryIds, clientId);

    expect(await listEntries(services)).toMatchObject([
      { activityId: clientId, rateCentsSnapshot: 5000 },
      { activityId: clientId, rateCentsSnapshot: 8000 },
    ]);
  });

  test.each([
    ['moved', moveSelectedEntries],
    ['deleted', deleteSelectedEntries],
  ])('are not %s if they are invoiced', async (_verb, changeEntries) => {
    const invoicedId = await addEntry(services, workId, '08:00', '09:00');
    await setEntryFields(services, invoicedId, { invoiceId: 'invoice' });

    const { result } = await changeEntries(services, [invoicedId, await addNote('')], clientId);

    expect(result).toEqual({ changedCount: 1, invoicedCount: 1 });
    expect((await listEntries(services))[0]).toMatchObject({ id: invoicedId, activityId: workId });
  });

  test('cannot move to an archived activity', async () => {
    await saveActivity(services, { archived: true }, clientId);

    await expect(moveSelectedEntries(services, [await addNote('')], clientId)).rejects.toThrow(
      'archived',
    );
  });
});
