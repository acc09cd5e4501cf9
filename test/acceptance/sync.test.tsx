import { screen } from '@testing-library/react-native';
import { CLOUD_TIMEOUT_MS, SYNC_CHANGE_DELAY_MS } from '../../src/constants/sync';
import { MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import { CloudError } from '../../src/rules/sync/failures';
import { editEntry } from '../../src/services/entries';
import { startTimer } from '../../src/services/timer';
import {
  getTile,
  launchApp,
  openTab,
  pressButton,
  pressTile,
  runAndFlush,
  setSwitch,
} from '../harness/app';
import { addActivity, addEntry, listEntries, runAtTime } from '../harness/services';
import { interceptOnce, openPhone, syncPhones } from '../harness/sync';
import { parseInterval, parseTime } from '../harness/time';
import { createCloudServer } from '../standIns/cloudServer';

let app, server, activityId;

beforeEach(async () => {
  app = await launchApp();
  server = app.devices.cloud.server;
  activityId = await runAndFlush(() => addActivity(app.services, 'Reading'));
  await app.advanceTime(MINUTE_MS);
});

function setConnected(isConnected) {
  return runAndFlush(() => app.devices.connectivity.setConnected(isConnected));
}

async function listEntriesOnNewPhone() {
  const phone = await openPhone(server);
  await syncPhones(phone);
  return listEntries(phone);
}

/** Fails every request with `error`, and returns a mock that is called once per run. */
function failRequests(error) {
  app.devices.cloud.beforeRequest = jest.fn().mockRejectedValue(error);
  return app.devices.cloud.beforeRequest;
}

test('check 12: in airplane mode the timer works, and the banner clears when online', async () => {
  await setConnected(false);
  await pressTile('Reading');
  await app.advanceTime(2 * MINUTE_MS);
  await pressTile('Reading');

  expect(await listEntries(app.services)).toMatchObject([parseInterval('14:01', '14:03')]);
  expect(screen.getByText('Sync paused · Offline')).toBeOnTheScreen();

  await setConnected(true);

  expect(screen.queryByText(/Sync paused/)).toBeNull();
  expect(await listEntriesOnNewPhone()).toMatchObject([parseInterval('14:01', '14:03')]);
});

describe('triggers', () => {
  test('a change is uploaded shortly after it is made', async () => {
    await pressTile('Reading');
    await app.advanceTime(SYNC_CHANGE_DELAY_MS);

    expect(await listEntriesOnNewPhone()).toHaveLength(1);
  });

  test('a launch uploads what was pending when the app quit', async () => {
    await pressTile('Reading');
    await app.terminate();
    expect(await listEntriesOnNewPhone()).toHaveLength(0);

    await launchApp(app.devices);
    expect(await listEntriesOnNewPhone()).toHaveLength(1);
  });

  test('returning to the foreground shows a timer started on another phone', async () => {
    const otherPhone = await openPhone(server);
    await syncPhones(otherPhone);
    await startTimer(otherPhone, activityId);
    await syncPhones(otherPhone);
    await app.setAppState('active');

    expect(screen.getByText('0:01:00')).toBeOnTheScreen();
  });
});

test('a download of several pages shows its progress', async () => {
  const otherPhone = await openPhone(server);
  for (const name of ['Writing', 'Cooking', 'Walking']) {
    await addActivity(otherPhone, name);
  }
  await syncPhones(otherPhone);
  server.maxRequestSize = 3;
  interceptOnce(app, 'beforeResponse', 'fetchChanges', () =>
    interceptOnce(app, 'beforeRequest', 'fetchChanges', () => new Promise(() => {})),
  );
  await app.setAppState('active');

  // The first page also holds this phone's own activity, which is not counted.
  expect(screen.getByText('Downloading from iCloud · 2 changes')).toBeOnTheScreen();
});

describe('failures', () => {
  test('the delay between retries doubles', async () => {
    const requestMock = failRequests(new CloudError('unavailable'));
    await app.setAppState('active');
    await app.advanceTime((5 + 10 + 19) * SECOND_MS);
    expect(requestMock).toHaveBeenCalledTimes(3);

    await app.advanceTime(SECOND_MS);
    expect(requestMock).toHaveBeenCalledTimes(4);
  });

  test('no request is made before the retry-after time', async () => {
    const requestMock = failRequests(new CloudError('unavailable', 30 * SECOND_MS));
    await app.setAppState('active');
    await app.advanceTime(29 * SECOND_MS);
    await app.setAppState('active');
    expect(requestMock).toHaveBeenCalledTimes(1);

    await app.advanceTime(SECOND_MS);
    expect(requestMock).toHaveBeenCalledTimes(2);
  });

  test('a request that hangs does not delay a tap', async () => {
    interceptOnce(app, 'beforeRequest', 'fetchChanges', () => new Promise(() => {}));
    await app.setAppState('active');
    await pressTile('Reading');

    expect(screen.getByText('0:00:00')).toBeOnTheScreen();
  });

  test('a request that hangs times out, and the banner clears by itself', async () => {
    interceptOnce(app, 'beforeRequest', 'fetchChanges', () => new Promise(() => {}));
    await app.setAppState('active');
    await app.advanceTime(CLOUD_TIMEOUT_MS);
    expect(screen.getByText('Sync paused · iCloud is busy')).toBeOnTheScreen();

    await app.advanceTime(5 * SECOND_MS);
    expect(screen.queryByText(/Sync paused/)).toBeNull();
  });
});

describe('Settings', () => {
  test('a full iCloud is explained, with the last sync and the waiting changes', async () => {
    server.isFull = true;
    await pressTile('Reading');
    await app.advanceTime(MINUTE_MS);
    await openTab('Settings');

    expect(screen.getByText(/Your iCloud storage is full/)).toBeOnTheScreen();
    expect(screen.getByText(/^2:01\sPM$/)).toBeOnTheScreen();
    expect(screen.getByText('1 change')).toBeOnTheScreen();
  });

  test('"Sync now" resumes after signing in again', async () => {
    app.devices.cloud.server = null;
    await app.setAppState('active');
    await openTab('Settings');
    expect(screen.getByText(/Sign in to iCloud/)).toBeOnTheScreen();

    app.devices.cloud.server = server;
    await pressButton('Sync now');
    expect(screen.queryByText(/Sync paused/)).toBeNull();
  });

  test('nothing is uploaded until sync is turned on again, even after a relaunch', async () => {
    await openTab('Settings');
    await setSwitch('Sync with iCloud', false);
    await runAndFlush(() => startTimer(app.services, activityId));
    await app.terminate();
    await launchApp(app.devices);
    expect(screen.getByText('Sync paused · Turned off')).toBeOnTheScreen();
    expect(await listEntriesOnNewPhone()).toHaveLength(0);

    await openTab('Settings');
    await setSwitch('Sync with iCloud', true);
    expect(await listEntriesOnNewPhone()).toHaveLength(1);
  });

  test('another account receives nothing until the user agrees', async () => {
    const otherServer = createCloudServer('account-2');
    app.devices.cloud.server = otherServer;
    await app.setAppState('active');
    await app.advanceTime(MINUTE_MS);
    expect(otherServer.listRecords()).toHaveLength(0);

    await openTab('Settings');
    await pressButton('Sync with this account');
    expect(otherServer.listRecords()).toHaveLength(1);
  });

  test('purged data stays on the phone, and is uploaded only when the user agrees', async () => {
    server.deleteZone();
    await app.setAppState('active');
    await app.advanceTime(MINUTE_MS);
    expect(getTile('Reading')).toBeOnTheScreen();
    expect(server.listRecords()).toHaveLength(0);

    await openTab('Settings');
    await pressButton('Upload to iCloud');
    expect(server.listRecords()).toHaveLength(1);
  });

  test('a conflict shows both versions, and the other can be restored', async () => {
    const entryId = await runAndFlush(() => addEntry(app.services, activityId, '05:30', '07:00'));
    const otherPhone = await openPhone(server);
    await runAndFlush(async () => {
      await syncPhones(app.services, otherPhone);
      await runAtTime(app.services, '15:00', editEntry, entryId, { end: parseTime('07:30') });
      await runAtTime(otherPhone, '15:05', editEntry, entryId, { end: parseTime('08:00') });
      await syncPhones(otherPhone, app.services);
    });
    await openTab('Settings');
    await pressButton('Sync conflicts, 1');
    expect(screen.getByText('2h 30m')).toBeOnTheScreen();
    expect(screen.getByText('2h 00m')).toBeOnTheScreen();

    await pressButton('Restore this version');
    expect(screen.getByText('No conflicts')).toBeOnTheScreen();
    expect(await listEntries(app.services)).toMatchObject([parseInterval('05:30', '07:30')]);
  });
});
