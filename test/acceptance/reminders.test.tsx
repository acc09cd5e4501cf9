import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/constants/time';
import {
  getButton,
  launchApp,
  openTab,
  pickTime,
  pressButton,
  pressControl,
  runAndFlush,
  setSwitch,
  typeText,
} from '../harness/app';
import { addReminder, subscribeUntil, waitForReplan } from '../harness/goals';
import { addActivity, createTestDevices, listEntries, listLiveRecords } from '../harness/services';

let app;
let notifications;
let readingId;

beforeEach(async () => {
  const devices = createTestDevices();
  notifications = devices.notifications;
  notifications.permission = 'granted';
  app = await launchApp(devices);
  await runAndFlush(async () => {
    await subscribeUntil(app.services, '23:00');
    readingId = await addActivity(app.services, 'Reading');
  });
});

async function openReminders() {
  await openTab('Settings');
  await pressButton(/^Reminders/);
}

async function addEveningReminder() {
  await runAndFlush(() => addReminder(app.services, { time: '18:00', activityId: readingId }));
  await waitForReplan(app);
}

test('the editor saves a title, a time, weekdays and an activity', async () => {
  await openReminders();

  await pressButton('Add a reminder');
  await typeText('Title', 'One chapter');
  await pickTime('Time', '21:30');
  await pressControl('checkbox', 'Saturday');
  await pressControl('checkbox', 'Sunday');
  await pressButton(/^Activity,/);
  await pressControl('radio', 'Reading');
  await pressButton('Save');

  expect(await listLiveRecords(app.services, 'reminder')).toMatchObject([
    { title: 'One chapter', time: '21:30', weekdays: [1, 2, 3, 4, 5], activityId: readingId },
  ]);
});

test('a reminder without a title is refused beside the field', async () => {
  await openReminders();

  await pressButton('Add a reminder');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title.');
});

test('switching a reminder off cancels its notification', async () => {
  await addEveningReminder();
  await openReminders();

  await setSwitch('Time to read', false);
  await waitForReplan(app);

  expect(await notifications.listPending()).toEqual([]);
});

test('a reminder that launches the app offers to start its activity', async () => {
  await addEveningReminder();
  await app.terminate();
  app.devices.clock.advanceTime(4 * HOUR_MS);

  notifications.pressNotification(notifications.listDelivered()[0]);
  app = await launchApp(app.devices);
  await pressButton('Start timer');

  expect(await listEntries(app.services)).toMatchObject([{ activityId: readingId, end: null }]);
});

test('with notifications denied, the reminder makes its offer in the app', async () => {
  notifications.permission = 'denied';
  await addEveningReminder();

  await app.advanceTime(4 * HOUR_MS);
  await pressButton('Time to read. Tap to start Reading.');

  expect(screen.getByRole('heading', { name: 'Start Reading?' })).toBeOnTheScreen();
});

test('reminders stay viewable after Pro has expired', async () => {
  await addEveningReminder();
  await app.advanceTime(9 * HOUR_MS);

  await openTab('Settings');
  await pressButton('Reminders, requires Pro');

  expect(getButton(/^Time to read/)).toHaveTextContent(/6:00.PM · Every day/);
});
