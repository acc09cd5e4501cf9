import { screen } from '@testing-library/react-native';
import { startTimer, stopTimer } from '../../src/services/timer';
import {
  getButton,
  launchApp,
  openTab,
  pickDate,
  pickTime,
  pressButton,
  pressControl,
  runAndFlush,
  typeText,
} from '../harness/app';
import {
  addActivity,
  addEntry,
  createTestDevices,
  listEntries,
  runAtTime,
} from '../harness/services';
import { parseInterval, parseTime, setTimeZone } from '../harness/time';

async function openTimeline({ now = '14:00', entry } = {}) {
  const { services } = await launchApp(createTestDevices(now));
  const activityId = await runAndFlush(() => addActivity(services, 'Reading'));
  if (entry) {
    await runAndFlush(() => addEntry(services, activityId, ...entry));
  }
  await openTab('Timeline');
  return { services, activityId };
}

async function logTime(start, end) {
  await pressButton('Log time');
  await pickTime('Start time', start);
  await pickTime('End time', end);
  await pressButton('Save');
}

test('check 5: an end before the start blocks saving', async () => {
  const { services } = await openTimeline();

  await logTime('10:00', '09:00');

  expect(screen.getByRole('alert')).toHaveTextContent('The end must be after the start.');
  expect(await listEntries(services)).toEqual([]);
});

test('an end in the future blocks saving', async () => {
  await openTimeline();

  await logTime('13:00', '15:00');

  expect(screen.getByRole('alert')).toHaveTextContent('The end can’t be in the future.');
});

test('"Ends next day" corrects 23:00–01:00', async () => {
  const { services } = await openTimeline();
  await pressButton('Previous day');
  await logTime('23:00', '01:00');

  await pressButton('Ends next day');
  await pressButton('Save');

  expect(await listEntries(services)).toMatchObject([
    parseInterval('2027-01-06 23:00', '2027-01-07 01:00'),
  ]);
});

test('a duration sets the end', async () => {
  const { services } = await openTimeline();
  await pressButton('Log time');

  await pickDate('Start date', '2027-01-03');
  await pickTime('Start time', '09:00');
  await typeText('Duration', '1h 15m');
  await pressButton('Save');

  expect(await listEntries(services)).toMatchObject([
    parseInterval('2027-01-03 09:00', '2027-01-03 10:15'),
  ]);
});

test('an overlap shows what trimming will change before it does', async () => {
  const { services } = await openTimeline({ entry: ['09:00', '10:00'] });

  await logTime('09:30', '11:00');
  expect(screen.getByText(/^Reading becomes 9:00.AM – 9:30.AM/)).toBeOnTheScreen();
  await pressButton('Trim the other entry');

  expect(await listEntries(services)).toMatchObject([
    parseInterval('09:00', '09:30'),
    parseInterval('09:30', '11:00'),
  ]);
});

test('editing only the end keeps a start that lies in a repeated hour', async () => {
  setTimeZone('Europe/Helsinki');
  await openTimeline({
    now: '2022-10-30 12:00',
    entry: ['2022-10-30T03:05+03:00', '2022-10-30 05:00'],
  });

  await pressButton(/^Reading/);
  await pickTime('End time', '06:00');
  await pressButton('Save');

  expect(getButton(/^Reading, 3h 55m/)).toBeOnTheScreen();
});

test('a winter entry edited in summer shows the times that were picked', async () => {
  setTimeZone('Europe/Berlin');
  await openTimeline({ now: '2026-07-10 12:00', entry: ['2026-03-01 09:00', '2026-03-01 10:00'] });
  await pressButton(/choose a day$/);
  for (let step = 0; step < 4; step++) {
    await pressButton('Previous month');
  }
  await pressButton('March 1, 2026');

  await pressButton(/^Reading/);
  await pickTime('Start time', '15:00');
  await pickTime('End time', '17:00');
  await pressButton('Save');

  expect(getButton(/3:00.PM – 5:00.PM/)).toBeOnTheScreen();
});

test('the start of the running entry can be edited', async () => {
  const { services, activityId } = await openTimeline();
  await runAndFlush(() => startTimer(services, activityId));

  await pressButton(/^Reading.*Running/);
  await pickTime('Start time', '13:20');
  await pressButton('Save');

  expect(getButton('Reading, 40m, Running')).toBeOnTheScreen();
});

test('saving a note does not reopen an entry that was stopped meanwhile', async () => {
  const { services, activityId } = await openTimeline();
  await runAndFlush(() => startTimer(services, activityId));
  await pressButton(/^Reading.*Running/);
  await typeText('Note', 'Chapter 3');

  await runAndFlush(() => runAtTime(services, '14:30', stopTimer));
  await pressButton('Save');

  expect(await listEntries(services)).toMatchObject([
    { note: 'Chapter 3', end: parseTime('14:30') },
  ]);
});

test('leaving with unsaved changes asks first', async () => {
  await openTimeline({ entry: ['09:00', '10:00'] });
  await pressButton(/^Reading/);
  await typeText('Note', 'Chapter 3');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Chapter 3');
});

test('Undo restores a deleted entry', async () => {
  await openTimeline({ entry: ['09:00', '10:00'] });
  await pressButton(/^Reading/);
  await pressButton('Delete entry');
  expect(screen.getByText('Nothing tracked')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(getButton(/^Reading, 1h 00m/)).toBeOnTheScreen();
});

test('the list view shows entries with their notes', async () => {
  await openTimeline({ entry: ['09:00', '10:00', 'Chapter 3'] });

  await pressButton('Show as list');

  expect(screen.getByText('Chapter 3')).toBeOnTheScreen();
});

test('the month grid starts on the weekday chosen in Settings', async () => {
  await openTimeline();
  await openTab('Settings');
  await pressButton(/^Week starts on/);
  await pressControl('radio', 'Saturday');

  await openTab('Timeline');
  await pressButton(/choose a day$/);

  expect(
    screen.getAllByText(/^(Mon|Sat|Sun)$/, { includeHiddenElements: true })[0],
  ).toHaveTextContent('Sat');
});

test('the Entry Editor splits an entry', async () => {
  const { services } = await openTimeline({ entry: ['09:00', '10:00'] });
  await pressButton(/^Reading/);

  await pressButton(/^Split in two/);
  await pressButton('Split');

  expect(await listEntries(services)).toMatchObject([
    parseInterval('09:00', '09:30'),
    parseInterval('09:30', '10:00'),
  ]);
});

test('the Entry Editor merges an entry with the next one', async () => {
  const { services, activityId } = await openTimeline({ entry: ['09:00', '10:00'] });
  await runAndFlush(() => addEntry(services, activityId, '10:00', '10:30'));
  await pressButton(/^Reading, 1h/);

  await pressButton(/^Merge with next/);

  expect(await listEntries(services)).toMatchObject([parseInterval('09:00', '10:30')]);
});
