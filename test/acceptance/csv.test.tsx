import { screen } from '@testing-library/react-native';
import { describeEntries } from '../../dev/importFile';
import { deleteEntries } from '../../src/services/entries';
import { toggleTimer } from '../../src/services/timer';
import {
  getButton,
  getTile,
  launchApp,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  runAndFlush,
} from '../harness/app';
import { buildCsv, readCsvFixture } from '../harness/csv';
import { addActivity, addEntry, listEntries } from '../harness/services';
import { createPickedFile } from '../standIns/files';

const ROW = 'Reading,2027-01-07 09:00,2027-01-07 10:00,60,';

let app;

beforeEach(async () => {
  app = await launchApp();
  await openTab('Settings');
});

async function chooseFile(content) {
  app.devices.filePicker.nextFile = createPickedFile('history.csv', content);
  await pressButton(/^Import CSV/);
  await pressButton('Choose a file');
}

function addHistory() {
  return runAndFlush(async () => {
    const readingId = await addActivity(app.services, 'Reading');
    const writingId = await addActivity(app.services, 'Writing');
    await addEntry(app.services, readingId, '09:00', '10:30', 'Chapter 3, "Winter"');
    await addEntry(app.services, writingId, '2027-01-05 22:30', '2027-01-06 00:15');
    return readingId;
  });
}

async function pickColumn(role, column) {
  await pressButton(new RegExp(`^${role},`));
  await pressControl('radio', new RegExp(`^${column}`));
}

test('check 9: export, delete all entries and import gives the same count and totals', async () => {
  await addHistory();
  const expectedEntries = await describeEntries(app.services);
  await pressButton(/^Export CSV/);
  await pressButton('Export');
  await pressButton('Back');
  const entryIds = (await listEntries(app.services)).map(entry => entry.id);
  await runAndFlush(() => deleteEntries(app.services, entryIds));

  await chooseFile(app.devices.fileSharer.sharedFiles[0].text);
  await pressButton('Import 2 entries');
  await pressButton('Done');
  await openTab('Track');

  expect(await describeEntries(app.services)).toEqual(expectedEntries);
  expect(getTile('Reading')).toHaveTextContent(/1h 30m today/);
});

describe('export', () => {
  test('an empty history cannot be exported', async () => {
    await pressButton(/^Export CSV/);
    expect(screen.getByText(/nothing to export yet/)).toBeVisible();
    expect(getButton('Export')).toBeDisabled();
  });

  test('says that the running entry is left out', async () => {
    const readingId = await addHistory();
    await runAndFlush(() => toggleTimer(app.services, readingId));
    await pressButton(/^Export CSV/);
    expect(screen.getByText(/running entry is left out/)).toBeVisible();
  });

  test('a date range limits the file and names it', async () => {
    await addHistory();
    await pressButton(/^Export CSV/);
    await pressControl('radio', 'Date range');
    await pickDate('To', '2027-01-05');
    await pressButton('Export');
    expect(app.devices.fileSharer.sharedFiles).toEqual([
      {
        name: 'daystripe-2027-01-01-to-2027-01-05.csv',
        text: expect.stringMatching(/note\r\nWriting,.*\r\n$/),
      },
    ]);
  });

  test('a failure to share is shown', async () => {
    await addHistory();
    jest.spyOn(app.devices.fileSharer, 'shareTextFile').mockRejectedValue(new Error('ENOSPC'));
    await pressButton(/^Export CSV/);
    await pressButton('Export');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t export/);
  });
});

describe('import', () => {
  test('the preview shows the dates, the total and the new activities', async () => {
    await chooseFile(readCsvFixture('bad-rows.csv'));
    expect(screen.getByText('Feb 27, 2026 – Mar 3, 2026')).toBeVisible();
    expect(screen.getByText('2h 30m')).toBeVisible();
    expect(getButton('New activities, Reading, 1')).toBeVisible();
  });

  test('the preview gives a skipped row’s line and reason', async () => {
    await chooseFile(buildCsv(ROW, 'Reading,2099-01-01 09:00,2099-01-01 10:00'));
    expect(screen.getByText('Line 3')).toBeVisible();
    expect(screen.getByText('It ends in the future.')).toBeVisible();
  });

  test('a file that was imported before has nothing to import', async () => {
    await chooseFile(buildCsv(ROW));
    await pressButton('Import 1 entry');
    await pressButton('Done');
    await chooseFile(buildCsv(ROW));
    expect(screen.getByText('Every entry in this file is already in your history.')).toBeVisible();
  });

  test('one tap undoes an import', async () => {
    await chooseFile(buildCsv(ROW));
    await pressButton('Import 1 entry');
    await pressButton('Undo import');
    expect(await listEntries(app.services)).toEqual([]);
  });

  test('Cancel returns to the preview and adds nothing', async () => {
    await chooseFile(buildCsv(ROW));
    let releaseDatabase;
    app.services.database.read(() => new Promise(resolve => (releaseDatabase = resolve)));
    await pressButton('Import 1 entry');
    await pressButton('Cancel');
    await runAndFlush(releaseDatabase);
    expect(screen.getByText('Ready to import')).toBeVisible();
    expect(screen.getByText(/^Import cancelled/)).toBeOnTheScreen();
    expect(await listEntries(app.services)).toEqual([]);
  });

  test('a failed write is shown and can be retried', async () => {
    await chooseFile(buildCsv(ROW));
    app.devices.databaseFiles.beforeQuery = statement => {
      if (statement === 'COMMIT') {
        throw new Error('database or disk is full');
      }
    };
    await pressButton('Import 1 entry');
    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);

    app.devices.databaseFiles.beforeQuery = undefined;
    await pressButton('Import 1 entry');
    expect(await listEntries(app.services)).toHaveLength(1);
  });

  test('the user settles an ambiguous date order', async () => {
    await chooseFile(readCsvFixture('ambiguous.csv'));
    await pressButton('March 4, 2023, Month first');
    expect(screen.getByText('Mar 4, 2023')).toBeVisible();
  });

  test('the date order can be changed from the preview', async () => {
    await chooseFile(readCsvFixture('ambiguous.csv'));
    await pressButton(/Month first$/);
    await pressButton(/^Date order/);
    await pressButton(/Day first$/);
    expect(screen.getByText('Apr 3, 2023')).toBeVisible();
  });

  test('the user picks the columns of an unknown header', async () => {
    await chooseFile('Tag;Von;Bis;Was\n03.04.2026;09:00;10:00;Üben');
    await pickColumn('Activity', 'Was');
    await pickColumn('Start', 'Von');
    await pickColumn('End', 'Bis');
    await pickColumn('Start date', 'Tag');
    await pressButton('Continue');
    await pressButton('Import 1 entry');
    expect(await describeEntries(app.services)).toMatchObject([
      { activity: 'Üben', start: '2026-04-03T09:00:00Z', seconds: 3600 },
    ]);
  });

  test('a file with no header keeps its first row', async () => {
    await chooseFile(ROW);
    await pickColumn('Start', 'Column 2');
    await pickColumn('End', 'Column 3');
    await pressButton('Continue');
    expect(getButton('Import 1 entry')).toBeVisible();
  });

  test('the start and end columns are required', async () => {
    await chooseFile(ROW);
    await pressButton('Continue');
    expect(screen.getByRole('alert')).toHaveTextContent(/Choose one column for Start/);
  });

  test('a refused file shows the cause', async () => {
    await chooseFile('');
    expect(screen.getByRole('alert')).toHaveTextContent(/This file is empty/);
  });
});
