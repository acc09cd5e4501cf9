import { commitImport, previewImport } from '../../src/services/csv/importCsv';
import { openCsvDocument } from '../../src/services/csv/readCsv';
import { undoChange } from '../../src/services/undo';
import { buildCsv, buildLargeCsv, importText } from '../harness/csv';
import {
  addActivity,
  grantPro,
  listEntries,
  listLiveRecords,
  openTestServices,
} from '../harness/services';
import { parseInterval } from '../harness/time';
import { createPickedFile } from '../standIns/files';

const TIMES = '2027-01-07 09:00,2027-01-07 10:00';
const ROW = `Reading,${TIMES},60,`;

let services;

beforeEach(async () => {
  services = await openTestServices();
});

async function previewText(text) {
  return previewImport(services, await openCsvDocument(createPickedFile('history.csv', text)));
}

async function expectEmptyDatabase() {
  expect(await listEntries(services)).toEqual([]);
  expect(await listLiveRecords(services, 'activity')).toEqual([]);
}

describe('activities', () => {
  test('a name matches in any letter case and Unicode form', async () => {
    await addActivity(services, 'Café');
    const { entries } = await importText(services, buildCsv(` CAFE\u0301 ,${TIMES}`));
    expect(entries).toMatchObject([{ activity: 'Café' }]);
  });

  test('an archived activity is matched and stays archived', async () => {
    await addActivity(services, 'Reading', { archived: true });
    await importText(services, buildCsv(ROW));
    expect(await listLiveRecords(services, 'activity')).toMatchObject([{ archived: true }]);
  });

  test('a path creates a subcategory for a free user', async () => {
    const parentId = await addActivity(services, 'Work');
    await importText(services, buildCsv(`Work › Calls,${TIMES}`));
    expect(await listLiveRecords(services, 'activity')).toContainEqual(
      expect.objectContaining({ name: 'Calls', parentId }),
    );
  });

  test.each(['', '-'])('the activity "%s" becomes "Imported"', async name => {
    const { entries } = await importText(services, buildCsv(`${name},${TIMES}`));
    expect(entries).toMatchObject([{ activity: 'Imported' }]);
  });
});

describe('entries', () => {
  test('a name and a note over the editor’s limits are kept whole', async () => {
    const [activity, note] = ['a'.repeat(41), 'n'.repeat(501)];
    const { entries } = await importText(services, buildCsv(`${activity},${TIMES},60,${note}`));
    expect(entries).toMatchObject([{ activity, note }]);
  });

  test('a pause lies at the end', async () => {
    await importText(services, buildCsv(`Reading,${TIMES},45`));
    expect(await listEntries(services)).toMatchObject([
      { pauses: [parseInterval('09:45', '10:00')] },
    ]);
  });

  test('an entry of a new subcategory copies the parent’s rate', async () => {
    await grantPro(services);
    await addActivity(services, 'Work', { hourlyRate: '50' });
    await importText(services, buildCsv(`Work › Calls,${TIMES}`));
    expect(await listEntries(services)).toMatchObject([{ rateCentsSnapshot: 5000 }]);
  });
});

describe('duplicates', () => {
  test('importing twice adds nothing', async () => {
    await importText(services, buildLargeCsv(1500));
    const { summary } = await importText(services, buildLargeCsv(1500));
    expect(summary).toMatchObject({ entryCount: 0, duplicateCount: 1500 });
  });

  test('each entry matches one row, also across batches', async () => {
    await importText(services, buildCsv(ROW));
    const { summary } = await previewText(buildCsv(...Array(1500).fill(ROW)));
    expect(summary.duplicateCount).toBe(1);
  });

  test('a row with another note is no duplicate', async () => {
    await importText(services, buildCsv(ROW));
    expect((await previewText(buildCsv(`${ROW}chapter 2`))).summary.duplicateCount).toBe(0);
  });

  test('an entry that arrives after the preview is not added twice', async () => {
    const { entries } = await previewText(buildCsv(ROW));
    await importText(services, buildCsv(ROW));
    await commitImport(services, entries);
    expect(await listEntries(services)).toHaveLength(1);
  });
});

describe('all or nothing', () => {
  test('a preview writes nothing', async () => {
    await previewText(buildCsv(ROW));
    await expectEmptyDatabase();
  });

  test('cancelling after the first batch rolls it back', async () => {
    const { entries } = await previewText(buildLargeCsv(1500));
    const controller = new AbortController();
    const onProgress = fraction => fraction > 0.5 && controller.abort();
    await expect(
      commitImport(services, entries, { signal: controller.signal, onProgress }),
    ).rejects.toThrow('aborted');
    await expectEmptyDatabase();
  });

  test('undo removes the entries and the new activities', async () => {
    const { changeId } = await importText(services, buildCsv(ROW));
    await undoChange(services, changeId);
    await expectEmptyDatabase();
  });

  test('an undone file can be imported again', async () => {
    const { changeId } = await importText(services, buildCsv(ROW));
    await undoChange(services, changeId);
    expect((await importText(services, buildCsv(ROW))).entries).toHaveLength(1);
  });
});
