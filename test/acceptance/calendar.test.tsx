import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/constants/time';
import {
  getButton,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  runAndFlush,
} from '../harness/app';
import { buildCalendarEvent } from '../harness/calendarEvents';
import { addActivity, grantPro, listEntries } from '../harness/services';
import { parseInterval } from '../harness/time';

const STANDUP = buildCalendarEvent('Stand-up', '09:00', '09:15');

let app, meetingsId;

async function openCalendarImport(script = {}) {
  app = await launchApp();
  Object.assign(app.devices.calendarStore.script, {
    permission: 'granted',
    events: [STANDUP],
    ...script,
  });
  await runAndFlush(async () => {
    await grantPro(app.services);
    meetingsId = await addActivity(app.services, 'Meetings');
    await addActivity(app.services, 'Admin');
  });
  await openTab('Settings');
  await pressButton(/^Calendar import/);
}

async function chooseDefaultActivity(name) {
  await pressButton(/^Log events as/);
  await pressControl('radio', name);
}

test('the system prompt follows an explanation', async () => {
  await openCalendarImport({ permission: 'undetermined' });
  expect(app.devices.calendarStore.script.permission).toBe('undetermined');

  await pressButton('Continue');

  expect(getButton(/^Stand-up/)).toBeOnTheScreen();
});

test('a refusal leads to a link to Settings', async () => {
  await openCalendarImport({ permission: 'undetermined', promptAnswer: 'denied' });
  await pressButton('Continue');
  await pressButton('Open Settings');

  expect(app.devices.settingsApp.openCount).toBe(1);
});

test('one tap logs an event with its title as the note', async () => {
  await openCalendarImport();
  await chooseDefaultActivity('Meetings');
  await pressButton(/^Stand-up/);

  expect(await listEntries(app.services)).toMatchObject([
    {
      ...parseInterval('09:00', '09:15'),
      activityId: meetingsId,
      note: 'Stand-up',
      source: 'calendar',
    },
  ]);
});

test('with no activity chosen, a tap asks for one', async () => {
  await openCalendarImport();
  await pressButton(/^Stand-up/);
  await pressControl('radio', 'Admin');

  expect(getButton(/^Stand-up.*Logged as Admin/)).toBeOnTheScreen();
});

test('Undo makes the event loggable again', async () => {
  await openCalendarImport();
  await chooseDefaultActivity('Meetings');
  await pressButton(/^Stand-up/);
  await pressButton('Undo');

  expect(getButton(/^Stand-up.*Log as Meetings$/)).toBeOnTheScreen();
});

test('a title keeps its activity on another day', async () => {
  await openCalendarImport({
    events: [STANDUP, buildCalendarEvent('Stand-up', '2027-01-06 09:00', '2027-01-06 09:15')],
  });
  await chooseDefaultActivity('Meetings');
  await pressButton(/^Stand-up/);
  await chooseDefaultActivity('Admin');
  await pressButton('Previous day');

  expect(getButton(/^Stand-up.*Log as Meetings/)).toBeOnTheScreen();
});

test('an event says how much of it is already tracked', async () => {
  await openCalendarImport({ events: [STANDUP, buildCalendarEvent('Call', '09:10', '10:00')] });
  await chooseDefaultActivity('Meetings');
  await pressButton(/^Stand-up/);

  expect(getButton(/^Call.*Overlaps 5m already tracked/)).toBeOnTheScreen();
});

test('an all-day event is listed with the reason that it cannot be logged', async () => {
  await openCalendarImport({ events: [{ ...STANDUP, isAllDay: true }] });

  expect(screen.getByText('All-day events have no times to log.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Stand-up/ })).toBeNull();
});

test('an unfinished event becomes loggable when it ends', async () => {
  await openCalendarImport({ events: [buildCalendarEvent('Workshop', '13:00', '14:01')] });
  expect(screen.getByText('You can log this once it has ended.')).toBeOnTheScreen();

  await app.advanceTime(MINUTE_MS);

  expect(getButton(/^Workshop/)).toBeOnTheScreen();
});

test('a day with no events says so', async () => {
  await openCalendarImport({ events: [] });

  expect(screen.getByText('No events on this day')).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  await openCalendarImport({ isFailing: true });
  expect(screen.getByText(/Your calendar couldn’t be read/)).toBeOnTheScreen();

  app.devices.calendarStore.script.isFailing = false;
  await pressButton('Try again');

  expect(getButton(/^Stand-up/)).toBeOnTheScreen();
});
