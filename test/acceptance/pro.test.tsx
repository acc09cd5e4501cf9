import { fireEvent, screen } from '@testing-library/react-native';
import { createLocalBilling, LIFETIME_ENTITLEMENT, SLOW_RESPONSE_MS } from '../../dev/localBilling';
import { DAY_MS, HOUR_MS } from '../../src/constants/time';
import { FREE_ENTITLEMENT } from '../../src/rules/pro';
import { loadEntitlementState } from '../../src/services/entitlement';
import {
  getButton,
  getTile,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  pressTile,
  runAndFlush,
  typeText,
} from '../harness/app';
import { addGoal, subscribeUntil } from '../harness/goals';
import { addActivity, addEntry, createTestDevices } from '../harness/services';

let app;

function queryPaywall() {
  return screen.queryByRole('heading', { name: 'Daystripe Pro' });
}

async function openPaywall() {
  await openTab('Settings');
  await pressButton(/^Daystripe Pro/);
}

async function addGoalsFor(names) {
  for (const name of names) {
    app.devices.clock.advanceTime(1);
    await addGoal(app.services, await addActivity(app.services, name), 'atLeast', '1h');
  }
}

test('check 8: a fourth active goal opens the Paywall', async () => {
  app = await launchApp();
  await runAndFlush(() => addGoalsFor(['Reading', 'Writing', 'Running']));
  await openTab('Goals');

  await pressButton('New goal');

  expect(queryPaywall()).toBeOnTheScreen();
});

test('without Billing, the Paywall offers nothing to buy', async () => {
  app = await launchApp();

  await openPaywall();

  expect(screen.getByText(/Purchases are unavailable/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toEqual([getButton('Back')]);
});

describe('with the local Billing', () => {
  let billing;

  beforeEach(async () => {
    const devices = createTestDevices();
    billing = createLocalBilling(devices);
    app = await launchApp({ ...devices, billing });
  });

  test('the Paywall lists the three products', async () => {
    await openPaywall();

    expect(screen.getAllByRole('radio').map(option => option.props.accessibilityLabel)).toEqual([
      'Monthly, $2.99 a month, Cancel any time',
      'Yearly, $19.99 a year, 7-day free trial',
      'Lifetime, $49.99 once, No subscription',
    ]);
  });

  test.each([
    ['Monthly', 'Subscribe', 'Subscribed until Feb 7, 2027'],
    ['Yearly', 'Start free trial', 'Free trial until Jan 14, 2027'],
    ['Lifetime', 'Buy Lifetime', 'Yours for life'],
  ])('buying %s shows in Settings', async (plan, buttonLabel, expectedStatus) => {
    await openPaywall();

    await pressControl('radio', new RegExp(`^${plan}`));
    await pressButton(buttonLabel);

    expect(getButton(`Daystripe Pro, ${expectedStatus}`)).toBeOnTheScreen();
  });

  test('a purchase returns to the form, unlocked and with its text', async () => {
    await pressButton('Create your first activity');
    await typeText('Name', 'Consulting');
    await pressButton(/^Hourly rate/);

    await pressButton('Start free trial');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Consulting');
    expect(screen.getByLabelText('Hourly rate')).toHaveDisplayValue('');
  });

  test('a double tap buys once', async () => {
    const purchase = jest.spyOn(billing, 'purchase');
    await openPaywall();
    const button = getButton('Start free trial');

    await runAndFlush(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('a slow purchase is busy until it completes', async () => {
    await openPaywall();
    billing.mode = 'slow';

    await pressButton('Start free trial');
    expect(getButton('Start free trial')).toBeBusy();

    await app.advanceTime(SLOW_RESPONSE_MS);
    expect(queryPaywall()).toBeNull();
  });

  test('a purchase that completes after Back does not close another screen', async () => {
    await pressButton('Create your first activity');
    await pressButton(/^Hourly rate/);
    billing.mode = 'slow';
    await pressButton('Start free trial');

    await pressButton('Back');
    await app.advanceTime(SLOW_RESPONSE_MS);

    expect(screen.getByLabelText('Hourly rate')).toBeOnTheScreen();
  });

  test.each([
    ['cancel', /Purchase cancelled/],
    ['fail', /The purchase didn’t go through/],
  ])('in mode "%s", a purchase is reported inline and grants nothing', async (mode, message) => {
    await openPaywall();
    billing.mode = mode;

    await pressButton('Start free trial');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await loadEntitlementState(app.services)).toMatchObject({ isPro: false });
  });

  test('slow prices show as loading', async () => {
    billing.mode = 'slow';

    await openPaywall();

    expect(screen.getByText('Loading prices…')).toBeOnTheScreen();
  });

  test('prices that failed to load can be retried', async () => {
    billing.mode = 'fail';
    await openPaywall();

    billing.mode = 'succeed';
    await pressButton('Try again');

    expect(screen.getByText(/7 days free, then \$19.99 a year. Renews/)).toBeOnTheScreen();
  });

  test('restoring unlocks an earlier purchase', async () => {
    await billing.setEntitlement(LIFETIME_ENTITLEMENT);
    await openPaywall();

    await pressButton('Restore purchases');

    expect(getButton('Daystripe Pro, Yours for life')).toBeOnTheScreen();
  });

  test.each([
    ['succeed', /no active purchase to restore/],
    ['fail', /Couldn’t restore your purchases/],
  ])('in mode "%s", a restore that unlocks nothing says why', async (mode, message) => {
    billing.mode = mode;
    await openTab('Settings');

    await pressButton('Restore purchases');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('a refresh that started before a purchase does not revert it', async () => {
    let resolveRefresh;
    jest
      .spyOn(billing, 'currentEntitlement')
      .mockReturnValue(new Promise(resolve => (resolveRefresh = resolve)));
    await openPaywall();
    await app.setAppState('active');
    await pressButton('Start free trial');

    await runAndFlush(() => resolveRefresh(FREE_ENTITLEMENT));

    expect(await loadEntitlementState(app.services)).toMatchObject({ isPro: true });
  });

  test('a renewal is picked up at the expiry', async () => {
    await openPaywall();
    await pressButton('Start free trial');
    const expiresAt = '2028-01-14T14:00:00.000Z';
    await billing.setEntitlement({ status: 'active', productId: 'yearly', expiresAt });

    await app.advanceTime(7 * DAY_MS);

    expect(getButton('Daystripe Pro, Subscribed until Jan 14, 2028')).toBeOnTheScreen();
  });

  test('a trial expires by the clock while Billing is unreachable', async () => {
    await openPaywall();
    await pressButton('Start free trial');
    billing.mode = 'fail';

    await app.advanceTime(7 * DAY_MS);

    expect(getButton(/^Daystripe Pro, Expired/)).toBeOnTheScreen();
  });
});

describe('check 11: after the subscription has expired', () => {
  beforeEach(async () => {
    app = await launchApp();
    await runAndFlush(async () => {
      await subscribeUntil(app.services, '15:00');
      const parentId = await addActivity(app.services, 'Consulting', { hourlyRate: '50' });
      await addActivity(app.services, 'Calls', { parentId });
      await addEntry(app.services, parentId, '09:00', '10:30');
      await addGoalsFor(['Reading', 'Writing', 'Running', 'Piano']);
    });
    await app.advanceTime(HOUR_MS);
  });

  test('the history is viewable', async () => {
    await openTab('Timeline');

    expect(getButton(/^Consulting, 1h 30m/)).toBeOnTheScreen();
  });

  test('the charts are viewable', async () => {
    await openTab('Insights');

    expect(screen.getByLabelText('Ring chart of 1h 30m: Consulting 100%.')).toBeOnTheScreen();
  });

  test('the rate field is locked', async () => {
    await runAndFlush(() => fireEvent(getTile('Consulting'), 'longPress'));

    await pressButton(/^Hourly rate, 50.*requires Pro/);

    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('an existing subcategory can be timed', async () => {
    await pressTile('Calls');

    expect(getTile('Calls')).toContainElement(screen.getByLabelText('Running'));
  });

  test('a locked goal can be swapped for an active one', async () => {
    await openTab('Goals');

    await pressButton('Swap in Piano');
    await pressButton('Reading: at least 1h a day');

    expect(getButton('Swap in Reading')).toBeOnTheScreen();
  });
});
