import { fireEvent, screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/constants/time';
import { saveActivity } from '../../src/services/activities/saveActivity';
import { saveEntitlement } from '../../src/services/entitlement';
import {
  getButton,
  getTile,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  runAndFlush,
  setSwitch,
  typeText,
} from '../harness/app';
import { addPlace } from '../harness/places';
import { addActivity, grantPro, listLiveRecords } from '../harness/services';

const EXPIRED = { status: 'expired', productId: null, expiresAt: null };

let app, regionMonitor, workId;

beforeEach(async () => {
  app = await launchApp();
  regionMonitor = app.devices.regionMonitor;
  await runAndFlush(async () => {
    await grantPro(app.services);
    workId = await addActivity(app.services, 'Work');
    regionMonitor.setStatus({ permission: 'always' });
  });
});

async function openPlaces() {
  await openTab('Settings');
  await pressButton(/^Places/);
}

async function openNewPlace() {
  await openPlaces();
  await pressButton('Add a place');
}

function addOffice() {
  return runAndFlush(() => addPlace(app.services, 'Office', workId));
}

function replayEvent(type, placeId) {
  return runAndFlush(() => regionMonitor.replayEvents(app.services.database, [{ type, placeId }]));
}

test('a free user with no places sees the row locked', async () => {
  await runAndFlush(() => saveEntitlement(app.services, EXPIRED));
  await openTab('Settings');

  expect(getButton(/^Places.*requires Pro/)).toBeOnTheScreen();
});

test('the system prompt follows an explanation', async () => {
  await runAndFlush(() => regionMonitor.setStatus({ permission: 'undetermined' }));
  await openPlaces();
  expect((await regionMonitor.getStatus()).permission).toBe('undetermined');

  await pressButton('Continue');

  expect(screen.getByText('No places yet')).toBeOnTheScreen();
});

test('the editor stores a new place, with its pin rounded to 6 decimals', async () => {
  await openNewPlace();
  await typeText('Name', 'Office');
  await pressButton(/^Activity to start/);
  await pressControl('radio', 'Work');
  await runAndFlush(() => {
    fireEvent(screen.getByLabelText('Map'), 'pinChange', { lat: 48.85837009, lng: 2.29448129 });
    fireEvent(screen.getByLabelText('Radius'), 'change', 350);
  });
  await setSwitch('Stop when I leave', false);
  await pressButton('Save');

  expect(await listLiveRecords(app.services, 'place')).toMatchObject([
    {
      name: 'Office',
      lat: 48.85837,
      lng: 2.294481,
      radiusM: 350,
      activityId: workId,
      stopOnLeave: false,
    },
  ]);
});

test('saving an empty form names each missing field', async () => {
  await openNewPlace();
  await pressButton('Save');

  expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
    'Enter a name.',
    'Choose an activity.',
    'Tap the map or use your current location.',
  ]);
});

test('the current location sets the pin', async () => {
  await openNewPlace();
  await pressButton('Use current location');

  expect(screen.getByLabelText('Map')).toHaveProp('pin', app.devices.geolocation.script.coordinate);
});

test.each([
  [{ status: 'denied' }, /isn’t allowed to use your location/],
  [{ accuracyM: 3000 }, /only approximate/],
])('a current location with %j is explained and sets no pin', async (script, message) => {
  Object.assign(app.devices.geolocation.script, script);
  await openNewPlace();
  await pressButton('Use current location');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Map')).toHaveProp('pin', null);
});

test('a visit shows on Track', async () => {
  const placeId = await addOffice();

  await replayEvent('enter', placeId);
  app.devices.clock.advanceTime(2 * HOUR_MS);
  await replayEvent('exit', placeId);

  expect(getTile('Work')).toHaveTextContent(/2h 00m today/);
});

test('a place without "Always" is paused, with a link to Settings', async () => {
  await addOffice();
  await openPlaces();
  await runAndFlush(() => regionMonitor.setStatus({ permission: 'whenInUse' }));
  await pressButton('Open Settings');

  expect(getButton(/^Office, Work, Paused, Needs location set to “Always”/)).toBeOnTheScreen();
  expect(app.devices.settingsApp.openCount).toBe(1);
});

test('a place is viewable and paused after Pro has ended', async () => {
  await addOffice();
  await runAndFlush(() => saveEntitlement(app.services, EXPIRED));
  await openPlaces();

  expect(getButton('Office, Work, Paused, Needs Pro')).toBeOnTheScreen();
});

test('a place whose activity is archived is paused', async () => {
  await addOffice();
  await runAndFlush(() => saveActivity(app.services, { archived: true }, workId));
  await openPlaces();

  expect(getButton(/^Office, Work, Paused, Its activity was archived/)).toBeOnTheScreen();
});

test('a 21st place is refused before the editor opens', async () => {
  await runAndFlush(async () => {
    for (let index = 0; index < 20; index++) {
      await addPlace(app.services, `Site ${index}`, workId);
    }
  });
  await openNewPlace();

  expect(screen.getByText(/at most 20 places/)).toBeOnTheScreen();
});

test('deleting a place can be undone', async () => {
  await addOffice();
  await openPlaces();
  await pressButton(/^Office/);
  await pressButton('Delete place');
  expect(screen.getByText('No places yet')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(getButton(/^Office, Work, Active/)).toBeOnTheScreen();
});
