import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { createGroup } from '../../src/services/activities/groups';
import { createRuntime } from '../../src/services/runtime';
import { startTimer } from '../../src/services/timer';
import {
  getButton,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  pressTile,
  runAndFlush,
  setSwitch,
  typeText,
} from '../harness/app';
import { registerCleanup } from '../harness/cleanup';
import { addGoal, listDeliveredTexts, waitForReplan } from '../harness/goals';
import { addActivity, addEntry, createTestDevices, runAtTime } from '../harness/services';

const NUDGE_LABEL = 'Commute. You’re over your limit of 30m today.';

let app;
let commuteId;

async function launchWithActivity(permission = 'granted') {
  const devices = createTestDevices();
  devices.notifications.permission = permission;
  app = await launchApp(devices);
  commuteId = await runAndFlush(() => addActivity(app.services, 'Commute'));
}

async function launchWithLimit(permission) {
  await launchWithActivity(permission);
  await runAndFlush(() => addGoal(app.services, commuteId, 'atMost', '30m'));
}

async function logCommute(start, end) {
  await runAndFlush(() => addEntry(app.services, commuteId, start, end));
  await waitForReplan(app);
}

async function relaunchApp() {
  app = await launchApp(app.devices);
  await waitForReplan(app);
}

async function createLimitInEditor() {
  await openTab('Goals');
  await pressButton('Set your first goal');
  await pressButton(/^Activity,/);
  await pressControl('radio', 'Commute');
  await pressControl('radio', 'At most');
  await typeText('Limit', '30');
  await pressButton('Save');
}

test('check 7: passing a limit notifies once, however much more is logged', async () => {
  await launchWithActivity();
  await createLimitInEditor();

  await logCommute('08:00', '08:31');
  expect(listDeliveredTexts(app)).toEqual(['Commute: You’re over your limit of 30m today.']);

  await logCommute('12:00', '12:20');
  expect(listDeliveredTexts(app)).toHaveLength(1);
});

test('progress follows the running timer', async () => {
  await launchWithLimit();
  await pressTile('Commute');
  await openTab('Goals');

  await app.advanceTime(45 * MINUTE_MS);

  expect(screen.getByText('15m over your limit')).toBeOnTheScreen();
});

test('a card shows the streak and the last periods', async () => {
  await launchWithActivity();
  await runAndFlush(async () => {
    await runAtTime(app.services, '2027-01-02 12:00', addGoal, commuteId, 'atMost', '30m');
    await runAtTime(
      app.services,
      '14:00',
      addEntry,
      commuteId,
      '2027-01-03 08:00',
      '2027-01-03 09:00',
    );
  });

  await openTab('Goals');

  expect(screen.getByText('3 days in a row')).toBeOnTheScreen();
  expect(screen.getByLabelText('Kept in 4 of the last 5 days')).toBeOnTheScreen();
});

test('a goal can be set for a group', async () => {
  await launchWithActivity();
  await runAndFlush(() => createGroup(app.services, 'Work'));
  await openTab('Goals');

  await pressButton('New goal');
  for (const option of ['A group', 'Work', 'Week', '40h']) {
    await pressControl('radio', option);
  }
  await pressButton('Save');

  expect(getButton(/^Work/)).toHaveTextContent(/At least 40h a week/);
});

test('a goal without an activity is refused beside the field', async () => {
  await launchWithActivity();
  await openTab('Goals');

  await pressButton('New goal');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose what this goal is for.');
});

test('a goal that is switched off is listed as inactive', async () => {
  await launchWithLimit();
  await openTab('Goals');

  await pressButton(/^Commute/);
  await setSwitch('Active', false);
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Inactive' })).toBeOnTheScreen();
});

test('a deleted goal comes back with Undo', async () => {
  await launchWithLimit();
  await openTab('Goals');
  await pressButton(/^Commute/);
  await pressButton('Delete goal');

  await pressButton('Undo');

  expect(screen.getByText('At most 30m a day')).toBeOnTheScreen();
});

test('the first goal asks for permission only after an explanation', async () => {
  await launchWithActivity('undetermined');

  await createLimitInEditor();
  expect(app.devices.notifications.permission).toBe('undetermined');

  await pressButton('Continue');
  expect(app.devices.notifications.permission).toBe('granted');
});

test('a nudge that fires while the app is closed is not repeated after a restart', async () => {
  await launchWithLimit();
  await pressTile('Commute');
  await waitForReplan(app);
  await app.terminate();

  app.devices.clock.advanceTime(HOUR_MS);
  expect(listDeliveredTexts(app)).toHaveLength(1);

  await relaunchApp();
  expect(listDeliveredTexts(app)).toHaveLength(1);
});

test('a background launch schedules nudges with no screen', async () => {
  await launchWithLimit();
  await app.terminate();
  const runtime = createRuntime(app.devices);
  registerCleanup(runtime.stop);

  await runtime.start();
  await startTimer(runtime.getState().services, commuteId);
  await waitForReplan(app);

  expect((await app.devices.notifications.listPending())[0]).toMatchObject({ kind: 'nudge' });
});

test('a tap does not wait for a replan', async () => {
  await launchWithLimit();
  jest
    .spyOn(app.devices.notifications, 'scheduleNotification')
    .mockReturnValue(new Promise(() => {}));
  await pressTile('Commute');
  await app.advanceTime(MINUTE_MS);

  await pressTile('Commute');

  expect(screen.queryByLabelText('Running')).toBeNull();
});

test('a nudge that launches the app opens Goals', async () => {
  await launchWithLimit();
  await logCommute('08:00', '08:31');
  await app.terminate();
  const { notifications } = app.devices;

  notifications.pressNotification(notifications.listDelivered()[0]);
  await relaunchApp();

  expect(screen.getByText('1m over your limit')).toBeOnTheScreen();
});

describe('with notifications denied', () => {
  beforeEach(() => launchWithLimit('denied'));

  test('the nudge appears in the app when the running timer passes the limit', async () => {
    await pressTile('Commute');
    await waitForReplan(app);

    await app.advanceTime(31 * MINUTE_MS);

    expect(getButton(NUDGE_LABEL)).toBeOnTheScreen();
  });

  test('the nudge links to Settings', async () => {
    await logCommute('08:00', '08:31');

    await pressButton('Open Settings');

    expect(app.devices.settingsApp.openCount).toBe(1);
  });

  test('a dismissed nudge does not return after a restart', async () => {
    await logCommute('08:00', '08:31');
    await pressButton('Dismiss notification');

    await app.terminate();
    await relaunchApp();

    expect(screen.queryByLabelText(NUDGE_LABEL)).toBeNull();
  });
});
