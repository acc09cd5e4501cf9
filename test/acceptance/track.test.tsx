import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/constants/time';
import { upsertRecords } from '../../src/db/repositories/records';
import {
  getButton,
  getTile,
  pressTile,
  launchApp,
  openTab,
  pressButton,
  runAndFlush,
  typeText,
} from '../harness/app';
import {
  addActivity,
  addEntry,
  createTestDevices,
  grantPro,
  listEntries,
} from '../harness/services';
import { parseTime } from '../harness/time';

async function launchWithActivities(devices) {
  const app = await launchApp(devices);
  await runAndFlush(async () => {
    await addActivity(app.services, 'Reading');
    await addActivity(app.services, 'Writing');
  });
  return app;
}

test('check 1: the first activity replaces the empty state with a tile', async () => {
  await launchApp();

  await pressButton('Create your first activity');
  await typeText('Name', 'Reading');
  await pressButton('Save');

  expect(getButton(/^Reading/)).toHaveTextContent(/0m today/);
});

test('check 2: two taps two minutes apart give a two-minute block', async () => {
  const app = await launchWithActivities();

  await pressTile('Reading');
  await app.advanceTime(2 * MINUTE_MS);
  await pressTile('Reading');
  await openTab('Timeline');

  expect(getButton(/^Reading, 2m, 2:00.PM – 2:02.PM/)).toBeOnTheScreen();
});

test('check 3: tapping another tile switches at the same instant', async () => {
  const app = await launchWithActivities();

  await pressTile('Reading');
  await app.advanceTime(5 * MINUTE_MS);
  await pressButton(/^Writing/);

  expect(await listEntries(app.services)).toMatchObject([
    { end: parseTime('14:05') },
    { start: parseTime('14:05'), end: null },
  ]);
});

test('check 4: a pause is not counted', async () => {
  const app = await launchWithActivities();

  await pressTile('Reading');
  for (const control of ['Pause', 'Resume', 'Stop']) {
    await app.advanceTime(MINUTE_MS);
    await pressButton(control);
  }

  expect(getTile('Reading')).toHaveTextContent(/2m today/);
});

test('a timer keeps running while the app is closed', async () => {
  const app = await launchWithActivities();
  await pressTile('Reading');

  await app.terminate();
  app.devices.clock.setTime(parseTime('15:02:03'));
  await launchApp(app.devices);

  expect(screen.getByText('1:02:03')).toBeOnTheScreen();
});

test('Undo after Stop lets the timer run on', async () => {
  const app = await launchWithActivities();
  await pressTile('Reading');
  await app.advanceTime(MINUTE_MS);

  await pressButton('Stop');
  await pressButton('Undo');
  await app.advanceTime(MINUTE_MS);

  expect(screen.getByText('0:02:00')).toBeOnTheScreen();
});

test('a tile’s total restarts at midnight', async () => {
  const app = await launchWithActivities(createTestDevices('23:50'));
  await pressTile('Reading');

  await app.advanceTime(13 * MINUTE_MS);

  expect(getTile('Reading')).toHaveTextContent(/^Reading3m today/);
});

test('a subcategory counts towards its parent, and once towards the day', async () => {
  const { services } = await launchApp();

  await runAndFlush(async () => {
    await grantPro(services);
    const parentId = await addActivity(services, 'Work');
    await addEntry(services, await addActivity(services, 'Calls', { parentId }), '09:00', '09:30');
  });

  expect(getTile('Work')).toHaveTextContent(/30m today/);
  expect(screen.getByText(/January 7 · 30m today/)).toBeOnTheScreen();
});

test('search finds one of 300 activities', async () => {
  const { services } = await launchApp();
  const activities = Array.from({ length: 300 }, (_, index) => ({
    id: `activity-${index}`,
    name: `Project ${index}`,
    color: '#2563EB',
    icon: 'timer',
    sortOrder: index,
    createdAt: 0,
    updatedAt: 0,
  }));
  await runAndFlush(() =>
    services.database.write(session => upsertRecords(session, 'activity', activities)),
  );

  await typeText('Find an activity', 'project 299');

  expect(getButton(/^Project/)).toHaveTextContent(/^Project 299/);
});

test('a failed write is reported and changes nothing', async () => {
  const app = await launchWithActivities();
  app.devices.databaseFiles.beforeQuery = statement => {
    if (statement === 'COMMIT') {
      throw new Error('database or disk is full');
    }
  };

  await pressTile('Reading');

  expect(screen.getByText(/out of storage. Nothing was changed/)).toBeOnTheScreen();
  expect(await listEntries(app.services)).toEqual([]);
});
