import { screen } from '@testing-library/react-native';
import { DATABASE_FILE_NAME } from '../../src/constants/database';
import { DAY_MS, MINUTE_MS } from '../../src/constants/time';
import { deleteActivity } from '../../src/services/activities/lifecycle';
import { createBackupFile } from '../../src/services/backups/backupFile';
import { loadSnapshots } from '../../src/services/backups/snapshots';
import { loadSyncSummary, setSyncEnabled } from '../../src/services/sync/controls';
import { getButton, getTile, launchApp, openTab, pressButton, runAndFlush } from '../harness/app';
import { addActivity, addEntry, listEntries } from '../harness/services';
import { createPickedFile } from '../standIns/files';

let app;
let activityId;
let backupText;

beforeEach(async () => {
  app = await launchApp();
  await runAndFlush(async () => {
    activityId = await addActivity(app.services, 'Reading');
    await addEntry(app.services, activityId, '09:00', '10:00');
    backupText = (await createBackupFile(app.services)).chunks.join('');
  });
});

async function openBackups() {
  await openTab('Settings');
  await pressButton('Backups');
}

async function pickBackup(text) {
  app.devices.filePicker.nextFile = createPickedFile('backup.jsonl', text);
  await pressButton('Restore from a file');
}

async function relaunchWithCorruptDatabase() {
  await app.terminate();
  app.devices.databaseFiles.writeFile(DATABASE_FILE_NAME, Buffer.from('corrupt '.repeat(1024)));
  app = await launchApp(app.devices);
}

test('a saved backup restores on another phone', async () => {
  await openBackups();
  await pressButton('Save a backup');
  const [{ text }] = app.devices.fileSharer.sharedFiles;
  await app.terminate();
  app = await launchApp();

  await openBackups();
  await pickBackup(text);
  expect(screen.getByText(/It holds 1 entry \(Jan 7, 2027\), 1 activity\./)).toBeOnTheScreen();
  await pressButton('Replace my data');

  expect(await listEntries(app.services)).toMatchObject([{ activityId }]);
});

test('the snapshot taken before a restore brings the replaced data back', async () => {
  await runAndFlush(() => addEntry(app.services, activityId, '11:00', '12:00'));
  await openBackups();
  await pickBackup(backupText);
  await pressButton('Replace my data');
  expect(await listEntries(app.services)).toHaveLength(1);

  await pressButton(/Before a restore/);
  await pressButton('Replace my data');

  expect(await listEntries(app.services)).toHaveLength(2);
});

test('a file that is not a backup is refused with the cause', async () => {
  await openBackups();

  await pickBackup('activity,start,end\n');

  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t a Daystripe backup/);
});

test('a daily snapshot restores deleted history', async () => {
  await app.advanceTime(MINUTE_MS);
  await runAndFlush(() => deleteActivity(app.services, activityId, 'deleteEntries'));
  await openBackups();

  await pressButton(/Daily snapshot/);
  await pressButton('Replace my data');

  expect(await listEntries(app.services)).toHaveLength(1);
});

test('only the five latest daily snapshots are kept', async () => {
  for (let day = 0; day < 7; day++) {
    await app.setAppState('active');
    await app.advanceTime(DAY_MS);
  }

  expect(
    (await loadSnapshots(app.services)).map(({ createdAt }) => new Date(createdAt).getDate()),
  ).toEqual([14, 13, 12, 11, 10]);
});

test('a database that will not open is replaced by a snapshot, and kept', async () => {
  await app.advanceTime(MINUTE_MS);
  await relaunchWithCorruptDatabase();

  await pressButton(/Daily snapshot/);
  await pressButton('Replace my data');

  expect(getTile('Reading')).toHaveTextContent(/1h 00m today/);
  expect(await app.devices.databaseFiles.listFiles()).toContainEqual(
    expect.stringMatching(/^unreadable-/),
  );
});

test('a database that will not open is replaced by a backup file', async () => {
  await relaunchWithCorruptDatabase();
  expect(getButton('Try again')).toBeOnTheScreen();

  await pickBackup(backupText);
  await pressButton('Replace my data');

  expect(getTile('Reading')).toHaveTextContent(/1h 00m today/);
});

test('sync stays off after recovery from a snapshot in which it was on', async () => {
  await app.advanceTime(MINUTE_MS);
  await runAndFlush(() => setSyncEnabled(app.services, false));
  await relaunchWithCorruptDatabase();

  await pressButton(/Daily snapshot/);
  await pressButton('Replace my data');

  expect(await loadSyncSummary(app.services)).toMatchObject({ isEnabled: false });
});
