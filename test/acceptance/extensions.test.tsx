import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { EXTENSION_CATALOG } from '../../src/rules/extensionCatalog';
import { loadSetting } from '../../src/services/settings';
import {
  getButton,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  pressTile,
  runAndFlush,
  typeText,
} from '../harness/app';
import { addActivity, addEntry } from '../harness/services';
import { setTimeZone } from '../harness/time';

const NAMES = ['Reading', 'Writing', 'Exercise', 'Sleep', 'Commute'];

async function launchWithActivities(names = NAMES) {
  const app = await launchApp();
  const activityIds = await runAndFlush(() =>
    Promise.all(names.map(name => addActivity(app.services, name))),
  );
  return { app, activityIds };
}

async function openWidgetScreen() {
  await openTab('Settings');
  await pressButton('Widget and Siri');
}

async function pinActivities(names) {
  for (const name of names) {
    await pressButton('Pin an activity');
    await pressControl('radio', name);
  }
}

/** Reads the names as Swift does. */
async function listWidgetNames({ services }) {
  const { activities, widgetActivityIds } = await loadSetting(services, EXTENSION_CATALOG);
  return widgetActivityIds.map(id => activities.find(activity => activity.id === id).name);
}

function runExternalCommand({ devices, services }, command) {
  return runAndFlush(() => devices.extensions.runExternalCommand(services.database, command));
}

function openTrackLink() {
  const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener);
  return runAndFlush(() => listeners.forEach(listener => listener({ url: 'daystripe://track' })));
}

beforeEach(() => {
  Linking.addEventListener.mockClear();
});

describe('pins', () => {
  test('with no activities, the screen offers to create one', async () => {
    await launchApp();
    await openWidgetScreen();

    await pressButton('Create an activity');
    await typeText('Name', 'Reading');
    await pressButton('Save');

    expect(screen.getByLabelText('The widget shows Reading')).toBeVisible();
  });

  test('pinned activities reach the widget in the chosen order', async () => {
    const { app } = await launchWithActivities();
    await openWidgetScreen();

    await pinActivities(['Writing', 'Commute']);
    await pressButton('Move Commute up');

    expect(await listWidgetNames(app)).toEqual(['Commute', 'Writing']);
  });

  test('removing the last pin returns the widget to the first four activities', async () => {
    const { app } = await launchWithActivities();
    await openWidgetScreen();
    await pinActivities(['Commute']);

    await pressButton('Unpin Commute');

    expect(await listWidgetNames(app)).toEqual(NAMES.slice(0, 4));
  });

  test('a fifth pin is not offered', async () => {
    await launchWithActivities();
    await openWidgetScreen();

    await pinActivities(NAMES.slice(1));

    expect(screen.queryByRole('button', { name: 'Pin an activity' })).toBeNull();
    expect(screen.getByText(/^The widget is full/)).toBeVisible();
  });
});

describe('native events', () => {
  test('a timer started outside the app appears on Track', async () => {
    const { app, activityIds } = await launchWithActivities(['Reading']);

    await runExternalCommand(app, { action: 'start', activityId: activityIds[0] });

    expect(getButton('Stop')).toBeVisible();
  });

  test('a time zone change recomputes today at once', async () => {
    const { app, activityIds } = await launchWithActivities(['Reading']);
    await runAndFlush(() => addEntry(app.services, activityIds[0], '04:00', '05:20'));

    setTimeZone('America/New_York');
    await runAndFlush(() => app.devices.extensions.emitEvent('timeZoneChange'));

    expect(screen.getByText('20m today')).toBeVisible();
  });

  test('the widget’s link returns to Track', async () => {
    await launchWithActivities(['Reading']);
    await pressTile('Reading');
    await openWidgetScreen();

    await openTrackLink();

    expect(getButton('Stop')).toBeVisible();
  });

  test('the widget’s link asks before it discards typed text', async () => {
    await launchApp();
    await pressButton('Create your first activity');
    await typeText('Name', 'Reading');

    await openTrackLink();

    expect(getButton(/^Discard/)).toBeVisible();
  });
});
