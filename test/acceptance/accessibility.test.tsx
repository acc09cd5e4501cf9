import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { HOUR_MS } from '../../src/constants/time';
import {
  getTile,
  launchApp,
  openTab,
  pressButton,
  pressTile,
  runAndFlush,
  typeText,
} from '../harness/app';

async function launchWithRunningTimer() {
  const app = await launchApp();
  await pressButton('Create your first activity');
  await typeText('Name', 'Reading');
  await pressButton('Save');
  await pressTile('Reading');
  return app;
}

async function openMonthSheet() {
  await openTab('Timeline');
  await pressButton(/choose a day$/);
  expect(screen.getByText('Go to a day')).toBeOnTheScreen();
}

function expectNoMonthSheet() {
  expect(screen.queryByText('Go to a day', { includeHiddenElements: true })).toBeNull();
}

test('VoiceOver is told which tile is running', async () => {
  await launchWithRunningTimer();

  expect(getTile('Reading')).toContainElement(screen.getByLabelText('Running'));
});

test('a switch is named through accessibilityLabel, since iOS ignores its aria-label', async () => {
  await launchApp();
  await openTab('Settings');

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Sync with iCloud');
});

test('an open sheet closes when foregrounding raises a dialog', async () => {
  const app = await launchWithRunningTimer();
  await openMonthSheet();

  await app.setAppState('background');
  await app.advanceTime(14 * HOUR_MS);
  await app.setAppState('active');

  expect(screen.getByText('Forgot to stop?')).toBeOnTheScreen();
  expectNoMonthSheet();
});

test('an open sheet closes when the widget’s link leads to Track', async () => {
  Linking.addEventListener.mockClear();
  await launchApp();
  await openMonthSheet();

  const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener);
  await runAndFlush(() => listeners.forEach(listener => listener({ url: 'daystripe://track' })));

  expectNoMonthSheet();
});
