import { screen } from '@testing-library/react-native';
import {
  getButton,
  launchApp,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  runAndFlush,
  setSwitch,
} from '../harness/app';
import { buildSleepSample, buildWorkout, parseNightInterval } from '../harness/health';
import { addActivity, addEntry, grantPro, listEntries } from '../harness/services';
import { parseInterval } from '../harness/time';

let app, sleepId, exerciseId;

async function openHealthImport(state = 'granted') {
  app = await launchApp();
  Object.assign(app.devices.healthStore.script, {
    state,
    sleepSamples: [buildSleepSample('asleep', '23:00', '07:00')],
    workouts: [buildWorkout('run', '08:00', '08:30')],
  });
  await runAndFlush(async () => {
    await grantPro(app.services);
    sleepId = await addActivity(app.services, 'Sleep');
    exerciseId = await addActivity(app.services, 'Exercise');
  });
  await openTab('Settings');
  await pressButton(/^Health import/);
}

async function openFilledForm(state) {
  await openHealthImport(state);
  await pressButton('Continue');
  await pressButton(/^Log sleep as/);
  await pressControl('radio', 'Sleep');
  await pressButton(/^Log workouts as/);
  await pressControl('radio', 'Exercise');
}

async function importAllSamples() {
  await openFilledForm();
  await pressButton('Preview');
  await pressButton('Import 2 entries');
}

test('the screen says that entries stay on the phone before it prompts', async () => {
  await openHealthImport();

  expect(screen.getByText(/Entries from Health stay on this iPhone/)).toBeOnTheScreen();
  expect(app.devices.healthStore.script.hasPrompted).toBe(false);
});

test('a preview needs at least one activity', async () => {
  await openHealthImport();
  await pressButton('Continue');
  await pressButton('Preview');
  expect(screen.getByRole('alert')).toHaveTextContent(/sleep, workouts or both/);

  await pressButton(/^Log workouts as/);
  await pressControl('radio', 'Exercise');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a preview shows totals without storing anything', async () => {
  await openFilledForm();
  await pressButton('Preview');

  expect(screen.getByText('8h 00m in total')).toBeOnTheScreen();
  expect(await listEntries(app.services)).toEqual([]);
});

test('progress is shown while Health is being read', async () => {
  await openFilledForm();
  jest
    .spyOn(app.devices.healthStore, 'listSleepSamples')
    .mockResolvedValueOnce([])
    .mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Preview');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

test('an import stores sleep and workouts under their activities', async () => {
  await importAllSamples();

  expect(screen.getByText('Imported 2 entries.')).toBeOnTheScreen();
  expect(await listEntries(app.services)).toMatchObject([
    { ...parseNightInterval('23:00', '07:00'), activityId: sleepId, source: 'health' },
    {
      ...parseInterval('08:00', '08:30'),
      activityId: exerciseId,
      source: 'health',
      note: 'Running',
    },
  ]);
});

test('a second run has nothing to add', async () => {
  await importAllSamples();
  await pressButton('Done');
  await pressButton(/^Health import/);
  await pressButton('Preview');

  expect(screen.getByText('There is nothing new to import.')).toBeOnTheScreen();
});

test('an import can be undone', async () => {
  await importAllSamples();
  await pressButton('Undo import');

  expect(await listEntries(app.services)).toEqual([]);
});

test('a night that the user tracked is skipped unless they include it', async () => {
  await openFilledForm();
  await runAndFlush(() => addEntry(app.services, sleepId, '2027-01-06 22:45', '06:50'));
  await pressButton('Preview');
  expect(getButton('Import 1 entry')).toBeOnTheScreen();

  await setSwitch('Skip what I’ve already tracked', false);

  expect(getButton('Import 2 entries')).toBeOnTheScreen();
});

test('the date range limits what is found', async () => {
  await openFilledForm();
  await pickDate('To', '2027-01-06');
  await pressButton('Preview');

  expect(screen.getByText('Nothing found in Health')).toBeOnTheScreen();
});

test('a hidden refusal explains where to check access', async () => {
  await openFilledForm('denied');
  await pressButton('Preview');

  expect(screen.getByText(/Privacy & Security › Health › Daystripe/)).toBeOnTheScreen();
});

test('a failed read is reported and keeps the choices', async () => {
  await openFilledForm('failing');
  await pressButton('Preview');

  expect(screen.getByRole('alert')).toHaveTextContent(/Health couldn’t be read/);
  expect(getButton('Log sleep as, Sleep')).toBeOnTheScreen();
});
