import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/constants/time';
import { upsertRecords } from '../../src/db/repositories/records';
import { deleteActivity } from '../../src/services/activities/lifecycle';
import { startTimer } from '../../src/services/timer';
import {
  getButton,
  launchApp,
  openTab,
  pickDate,
  pickTime,
  pressButton,
  pressControl,
  pressTile,
  runAndFlush,
  typeText,
} from '../harness/app';
import { buildCalendarEvent } from '../harness/calendarEvents';
import { addRunningEntry } from '../harness/repair';
import { addActivity, addEntry, grantPro, listEntries } from '../harness/services';
import { parseInterval, parseTime } from '../harness/time';

let app;
let services;
let readingId;
let workId;

beforeEach(async () => {
  app = await launchApp();
  services = app.services;
  await runAndFlush(async () => {
    readingId = await addActivity(services, 'Reading');
    workId = await addActivity(services, 'Work');
  });
});

function addEntries(...entries) {
  return runAndFlush(async () => {
    for (const entry of entries) {
      await addEntry(services, ...entry);
    }
  });
}

test('a gap, a late start, an overlap and an overnight timer are mended in at most 12 taps', async () => {
  await addEntries(
    [readingId, '2027-01-05 22:00', '2027-01-05 22:45'],
    [workId, '09:00', '11:30'],
    [readingId, '11:00', '12:00'],
    [workId, '12:40:10', '13:35:20'],
  );
  await runAndFlush(() => addRunningEntry(services, readingId, '2027-01-06 22:00'));
  await app.terminate();
  const relaunched = await launchApp(app.devices);

  const taps = [
    () => pressButton('Stop after 45m'),
    () => pressTile('Reading'),
    () => pressButton(/^Reading · since/),
    () => pressButton(/^When the last entry ended/),
    () => openTab('Timeline'),
    () => pressButton(/^Fill gap, 40m/),
    () => pressControl('radio', 'Work'),
    () => pressButton('1 to review'),
    () => pressButton('Trim overlap'),
  ];
  for (const performTap of taps) {
    await performTap();
  }

  expect(taps.length).toBeLessThanOrEqual(12);
  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  expect((await listEntries(relaunched.services)).slice(1)).toMatchObject([
    { activityId: readingId, ...parseInterval('2027-01-06 22:00', '2027-01-06 22:45') },
    { activityId: workId, ...parseInterval('09:00', '11:00') },
    { activityId: readingId, ...parseInterval('11:00', '12:00') },
    { activityId: workId, ...parseInterval('12:00', '12:40:10') },
    { activityId: workId, ...parseInterval('12:40:10', '13:35:20') },
    { activityId: readingId, start: parseTime('13:35:20'), end: null },
  ]);
});

describe('returning to a timer that has run for 11 hours', () => {
  beforeEach(async () => {
    await runAndFlush(() => startTimer(services, workId));
    app.devices.clock.advanceTime(11 * HOUR_MS);
    await app.setAppState('active');
  });

  test('it can be stopped at a chosen time', async () => {
    await pressButton('Choose when it ended');
    await pickDate('End date', '2027-01-07');
    await pickTime('End time', '17:30');
    await pressButton('Stop at this time');

    expect(await listEntries(services)).toMatchObject([parseInterval('14:00', '17:30')]);
  });

  test('it is asked about once, however often the app is foregrounded', async () => {
    await app.setAppState('active');

    await pressButton('Keep it running');
    await app.setAppState('active');

    expect(screen.queryByText('Forgot to stop?')).not.toBeOnTheScreen();
  });
});

test('an earlier start says what it takes from the previous entry', async () => {
  await addEntries([readingId, '13:00', '13:50']);
  await pressTile('Work');

  await pressButton(/^Work · since/);

  expect(getButton(/^15 minutes ago, Takes 5m from Reading, 1:45.PM/)).toBeOnTheScreen();
});

test('a calendar event in a gap is logged with its title as the note', async () => {
  Object.assign(app.devices.calendarStore.script, {
    permission: 'granted',
    events: [buildCalendarEvent('Stand-up', '10:15', '10:45')],
  });
  await runAndFlush(() => grantPro(services));
  await addEntries([readingId, '09:00', '10:00']);
  await openTab('Timeline');

  await pressButton(/^Fill gap, 4h 00m/);
  await pressButton(/^Stand-up/);
  await pressControl('radio', 'Work');

  expect((await listEntries(services))[1]).toMatchObject({
    ...parseInterval('10:15', '10:45'),
    activityId: workId,
    note: 'Stand-up',
  });
});

test('"It’s fine" removes the badge from the Timeline', async () => {
  await addEntries([workId, '09:00', '11:30'], [readingId, '11:00', '12:00']);
  await openTab('Timeline');
  await pressButton('1 to review');

  await pressButton('It’s fine');
  await pressButton('Back to Timeline');

  expect(screen.queryByText(/to review$/)).not.toBeOnTheScreen();
});

test('one tap restores the other version of a sync conflict', async () => {
  await addEntries([workId, '05:30', '08:00']);
  const [entry] = await listEntries(services);
  const losingVersion = { ...entry, end: parseTime('07:30') };
  await runAndFlush(() =>
    services.database.write((session, now) =>
      upsertRecords(session, 'conflict', [
        { id: 'conflict', losingVersion, createdAt: now, updatedAt: now },
      ]),
    ),
  );
  await openTab('Timeline');
  await pressButton('1 to review');

  await pressButton('Use the other');

  expect(await listEntries(services)).toMatchObject([parseInterval('05:30', '07:30')]);
});

describe('searching for "cafe"', () => {
  beforeEach(async () => {
    await addEntries(
      [workId, '09:00', '10:00', 'Café menu'],
      [workId, '10:00', '10:30', 'CAFE site'],
      [workId, '11:00', '12:00', 'Inbox'],
    );
    await openTab('Timeline');
    await pressButton('Search');
    await typeText('Notes and activities', 'cafe');
  });

  test('shows the number and total of the matches', () => {
    expect(screen.getByText('2 entries · 1h 30m')).toBeOnTheScreen();
  });

  test('a selected result moves to another activity', async () => {
    await pressButton('Select');
    await pressControl('checkbox', /Café menu$/);
    await pressButton('Move');
    await pressControl('radio', 'Reading');

    const activityIds = (await listEntries(services)).map(entry => entry.activityId);
    expect(activityIds).toEqual([readingId, workId, workId]);
  });

  test('all results are deleted together', async () => {
    await pressButton('Select');
    await pressButton('Select all');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(await listEntries(services)).toMatchObject([{ note: 'Inbox' }]);
  });
});

test('Recently deleted restores an activity with its entries', async () => {
  await addEntries([workId, '09:00', '10:00']);
  await runAndFlush(() => deleteActivity(services, workId, 'deleteEntries'));
  await openTab('Settings');
  await pressButton('Recently deleted');

  await pressButton('Restore Work');

  expect(await listEntries(services)).toMatchObject([{ activityId: workId }]);
});
