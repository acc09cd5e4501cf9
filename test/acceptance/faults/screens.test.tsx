import { fireEvent, screen } from '@testing-library/react-native';
import { createLocalBilling, LIFETIME_ENTITLEMENT } from '../../../dev/localBilling';
import { MINUTE_MS } from '../../../src/constants/time';
import * as announcement from '../../../src/hooks/useAnnouncement';
import * as entryDraft from '../../../src/rules/entryDraft';
import * as format from '../../../src/rules/format';
import {
  getButton,
  getTile,
  launchApp,
  openTab,
  pressButton,
  pressTile,
  runAndFlush,
  typeText,
} from '../../harness/app';
import { registerCleanup } from '../../harness/cleanup';
import { failCommits } from '../../harness/fullDisk';
import { addActivity, createTestDevices, listEntries } from '../../harness/services';

let app;

beforeEach(async () => {
  const devices = createTestDevices();
  app = await launchApp({ ...devices, billing: createLocalBilling(devices) });
  await runAndFlush(() => addActivity(app.services, 'Reading'));
});

async function openEntryEditor() {
  await openTab('Timeline');
  await runAndFlush(() => fireEvent.press(screen.getAllByRole('button', { name: 'Log time' })[0]));
}

test('a timer that cannot be saved is reported and does not run', async () => {
  failCommits(app.devices);

  await pressTile('Reading');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage\. Nothing was changed/);
  expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull();
});

test('an entry that cannot be saved keeps its text for another try', async () => {
  await openEntryEditor();
  await typeText('Note', 'Chapter 3');
  failCommits(app.devices);
  await pressButton('Save');
  await app.advanceTime(MINUTE_MS);

  app.devices.databaseFiles.beforeQuery = undefined;
  await pressButton('Save');

  expect(await listEntries(app.services)).toMatchObject([{ note: 'Chapter 3' }]);
});

test('a purchase that cannot be saved is not reported as failed', async () => {
  await app.devices.billing.purchase(LIFETIME_ENTITLEMENT.productId);
  await openTab('Settings');
  failCommits(app.devices);

  await pressButton(/^Restore purchases/);

  expect(screen.getByText(/^Your purchase is safe/)).toBeOnTheScreen();
});

test('a double tap on Save logs one entry', async () => {
  await openEntryEditor();

  await runAndFlush(() => {
    fireEvent.press(getButton('Save'));
    fireEvent.press(getButton('Save'));
  });

  expect(await listEntries(app.services)).toHaveLength(1);
});

describe('a screen that throws', () => {
  /** Makes a function that screens call while rendering throw. React logs what it catches. */
  function breakFunction(module, name) {
    const spies = [
      jest.spyOn(console, 'error').mockImplementation(() => {}),
      jest.spyOn(module, name).mockImplementation(() => {
        throw new Error(`Injected failure in ${name}`);
      }),
    ];
    const restoreFunction = () => spies.forEach(spy => spy.mockRestore());
    registerCleanup(restoreFunction);
    return restoreFunction;
  }

  test('leads back to the previous screen', async () => {
    breakFunction(entryDraft, 'validateEntryDraft');
    await openEntryEditor();

    await pressButton('Go back');

    expect(screen.getByRole('heading', { name: 'Timeline' })).toBeOnTheScreen();
  });

  test('can be tried again', async () => {
    const restoreFunction = breakFunction(format, 'formatStopwatch');
    await pressTile('Reading');
    restoreFunction();

    await pressButton('Try again');

    expect(getButton('Stop')).toBeOnTheScreen();
  });

  test('can be tried again if it is an overlay outside the navigator', async () => {
    const restoreFunction = breakFunction(announcement, 'useAnnouncement');
    failCommits(app.devices);
    await pressTile('Reading');
    restoreFunction();

    await pressButton('Try again');

    expect(getTile('Reading')).toBeOnTheScreen();
  });
});
