import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { loadSampleData } from '../../dev/sampleData/loadSampleData';
import { selectRecords } from '../../src/db/repositories/records';
import { RECORD_KINDS } from '../../src/rules/records/serialization';
import { CURRENCY, WEEK_STARTS_ON } from '../../src/rules/settings';
import { openBackupFile } from '../../src/services/backups/backupFile';
import { restoreBackup } from '../../src/services/backups/restore';
import { loadSnapshots, readSnapshot } from '../../src/services/backups/snapshots';
import { deleteEntries, editEntry } from '../../src/services/entries';
import { loadSetting, saveSetting } from '../../src/services/settings';
import {
  continueLastEntry,
  pauseTimer,
  resumeTimer,
  startTimer,
  stopTimer,
} from '../../src/services/timer';
import { undoChange } from '../../src/services/undo';
import { createBackupText, restoreText } from '../harness/backups';
import { failCommits } from '../harness/fullDisk';
import {
  addActivity,
  addEntry,
  grantPro,
  listEntries,
  openTestServices,
  runAtTime,
} from '../harness/services';
import { parseTime } from '../harness/time';

/** Lists every record without `updatedAt`, which a restore renews. */
function listAllRecords({ database }) {
  const listKind = kind =>
    database.read(async session =>
      (await selectRecords(session, kind, sql`ORDER BY id`)).map(record => ({
        ...record,
        updatedAt: 0,
      })),
    );
  return Promise.all(RECORD_KINDS.map(listKind));
}

async function getLatestEntryId(services) {
  return (await listEntries(services)).at(-1).id;
}

const operationArbitrary = fc.oneof(
  fc.constantFrom(stopTimer, pauseTimer, resumeTimer, continueLastEntry),
  fc
    .constantFrom('sample-reading', 'sample-meetings')
    .map(id => services => startTimer(services, id)),
  fc
    .string({ unit: 'grapheme' })
    .map(
      text => async services =>
        editEntry(services, await getLatestEntryId(services), { note: `"\\\n${text}` }),
    ),
  fc.constant(async services => deleteEntries(services, [await getLatestEntryId(services)])),
  fc
    .constantFrom('EUR', 'JPY')
    .map(currency => services => saveSetting(services, CURRENCY, currency)),
  fc.nat(6).map(weekday => services => saveSetting(services, WEEK_STARTS_ON, weekday)),
);

test('a backup keeps every field of every record', async () => {
  const stepsArbitrary = fc.array(fc.tuple(fc.nat(600_000), operationArbitrary), {
    minLength: 5,
    maxLength: 12,
  });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const [source, target] = [await openTestServices(), await openTestServices()];
      await loadSampleData(source, 70);
      for (const [delayMs, runOperation] of steps) {
        source.devices.clock.advanceTime(delayMs);
        await runOperation(source);
      }

      await restoreText(target, await createBackupText(source));

      expect(await listAllRecords(target)).toEqual(await listAllRecords(source));
    }),
    { seed: 5, numRuns: 10 },
  );
});

describe('with one entry', () => {
  let services;
  let activityId;

  beforeEach(async () => {
    services = await openTestServices('14:00');
    activityId = await addActivity(services, 'Reading');
    await addEntry(services, activityId, '09:00', '10:00');
  });

  test('the entitlement is not in a backup', async () => {
    await grantPro(services);

    expect(await createBackupText(services)).not.toContain('lifetime');
  });

  test('a running entry in a recent backup replaces the local one', async () => {
    await startTimer(services, activityId);
    const text = await createBackupText(services);
    const expectedIds = (await listEntries(services)).map(entry => entry.id);
    await runAtTime(services, '14:10', startTimer, await addActivity(services, 'Writing'));

    await restoreText(services, text);

    expect(await listEntries(services)).toMatchObject([
      { id: expectedIds[0] },
      { id: expectedIds[1], end: null },
    ]);
  });

  describe('a timer that ran in an old backup', () => {
    let text;

    beforeEach(async () => {
      await startTimer(services, activityId);
      text = await runAtTime(services, '14:30', createBackupText);
    });

    test('ends when the backup was made', async () => {
      await runAtTime(services, '15:00', stopTimer);

      await runAtTime(services, '2027-01-14 09:00', restoreText, text);

      expect((await listEntries(services)).at(-1).end).toBe(parseTime('14:30'));
    });

    test('keeps running if it still runs on this phone', async () => {
      await runAtTime(services, '16:00', restoreText, text);

      expect((await listEntries(services)).at(-1).end).toBeNull();
    });

    test('is removed by undoing the restore', async () => {
      const target = await openTestServices('16:00');

      await undoChange(target, (await restoreText(target, text)).changeId);

      expect(await listEntries(target)).toEqual([]);
    });
  });

  test('a setting with a string value is restored', async () => {
    const target = await openTestServices();
    await saveSetting(services, CURRENCY, 'EUR');

    await restoreText(target, await createBackupText(services));

    expect(await loadSetting(target, CURRENCY)).toBe('EUR');
  });

  test('a restore can be undone', async () => {
    const text = await createBackupText(services);
    await startTimer(services, activityId);
    const expectedRecords = await listAllRecords(services);

    await undoChange(services, (await restoreText(services, text)).changeId);

    expect(await listAllRecords(services)).toEqual(expectedRecords);
  });

  describe('after four restores', () => {
    beforeEach(async () => {
      const text = await createBackupText(services);
      for (const time of ['15:00', '16:00', '17:00', '18:00']) {
        await runAtTime(services, time, restoreText, text);
      }
    });

    test('the three latest snapshots are kept', async () => {
      const snapshots = await loadSnapshots(services);

      expect(snapshots.map(({ createdAt }) => new Date(createdAt).getHours())).toEqual([
        18, 17, 16,
      ]);
    });

    test('a failed restore of the oldest snapshot displaces none', async () => {
      const snapshots = await loadSnapshots(services);

      const restore = readSnapshot(services.devices, snapshots.at(-1), backup => {
        failCommits(services.devices);
        return runAtTime(services, '19:00', restoreBackup, backup);
      });

      await expect(restore).rejects.toThrow('disk is full');
      expect(await loadSnapshots(services)).toEqual(snapshots);
    });
  });

  test('CRLF line ends and blank lines are accepted', async () => {
    const target = await openTestServices();

    await restoreText(target, (await createBackupText(services)).replaceAll('\n', '\r\n\r\n'));

    expect(await listEntries(target)).toHaveLength(1);
  });

  test.each([
    [
      'a missing last line',
      text => text.replace(/.*\n$/, ''),
      'should hold 2 records, but holds 1',
    ],
    ['a truncated line', text => text.slice(0, -20), 'Line 3 can’t be read'],
    [
      'an end before the start',
      text => text.replace('T10:00', 'T08:00'),
      'Line 3 holds an invalid entry',
    ],
    ['a newer version', text => text.replace('"version":1', '"version":2'), 'newer version'],
    [
      'a deeply nested field',
      text => text.replace('"name"', `"extra":${'['.repeat(1100)}${']'.repeat(1100)},"name"`),
      'Line 2 holds an invalid activity',
    ],
    [
      'the id "constructor"',
      text => text.replaceAll(activityId, 'constructor'),
      'Line 2 holds an invalid activity',
    ],
    ['no content', () => '', 'isn’t a Daystripe backup'],
  ])(
    'a backup with %s is refused and changes nothing',
    async (_name, corruptText, expectedMessage) => {
      const text = corruptText(await createBackupText(services));
      await startTimer(services, activityId);
      const expectedRecords = await listAllRecords(services);

      await expect(restoreText(services, text)).rejects.toThrow(expectedMessage);

      expect(await listAllRecords(services)).toEqual(expectedRecords);
    },
  );
});

test('an oversized file is refused before it is read', async () => {
  const file = { name: 'large.jsonl', size: 250_000_001, readText: jest.fn() };

  await expect(openBackupFile(file)).rejects.toThrow('250 MB');
  expect(file.readText).not.toHaveBeenCalled();
});
