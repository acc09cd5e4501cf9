// These tests count work instead of timing it, so they hold on any machine.
import { screen } from '@testing-library/react-native';
import jsxRuntime from 'react/jsx-runtime';
import { generateHistoryUntilNow, insertHistory } from '../../dev/bench/history';
import { insertSampleGoals } from '../../dev/sampleData/goals';
import { MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import { hasUnfoldedNotes } from '../../src/db/repositories/search';
import { takeDailySnapshot } from '../../src/services/backups/snapshots';
import { foldPendingNotes } from '../../src/services/repair/search';
import { launchApp, openTab, pressTile, runAndFlush } from '../harness/app';
import { addActivity, addEntry, openTestServices } from '../harness/services';

/** Longer than the delay of every worker. */
const WORKER_DELAY_MS = 10 * SECOND_MS;
const TAB_TRANSITION_MS = SECOND_MS;
const MAX_GROWTH = 1.2;

async function launchWithRunningTimer() {
  const app = await launchApp();
  await runAndFlush(() => addActivity(app.services, 'Reading'));
  await pressTile('Reading');
  await app.advanceTime(WORKER_DELAY_MS);
  return app;
}

async function visitAllTabs() {
  for (const tabName of ['Timeline', 'Insights', 'Goals', 'Settings', 'Track']) {
    await openTab(tabName);
  }
}

/** A component that renders anything but bare text creates an element. */
async function countCreatedElements(action) {
  const spies = [jest.spyOn(jsxRuntime, 'jsx'), jest.spyOn(jsxRuntime, 'jsxs')];
  await action();
  const elementCount = spies.flatMap(spy => spy.mock.calls).length;
  spies.forEach(spy => spy.mockRestore());
  return elementCount;
}

async function recordStatements({ devices }, action) {
  const statements = [];
  devices.databaseFiles.beforeQuery = statement => statements.push(statement);
  await action();
  devices.databaseFiles.beforeQuery = undefined;
  return statements;
}

/** Sums the instructions that SQLite's virtual machine runs during `action`. */
async function countSqlInstructions(action) {
  const { capi } = globalThis.sqlite3;
  const finalizeStatement = capi.sqlite3_finalize;
  let instructionCount = 0;
  const spy = jest.spyOn(capi, 'sqlite3_finalize').mockImplementation(statement => {
    instructionCount += capi.sqlite3_stmt_status(statement, capi.SQLITE_STMTSTATUS_VM_STEP, 0);
    return finalizeStatement(statement);
  });
  await action();
  spy.mockRestore();
  return instructionCount;
}

/** Returns the devices of a phone on which the app has quit with no work pending. */
async function createPhoneWithHistory(entryCount) {
  const services = await openTestServices();
  const now = services.devices.clock.getTime();
  await insertHistory(services, generateHistoryUntilNow(entryCount, 1, now));
  await services.database.writeUntracked(insertSampleGoals);
  await services.sync.requestSync();
  await foldPendingNotes(services);
  await takeDailySnapshot(services);
  await services.database.close();
  return services.devices;
}

async function countVisitInstructions(entryCount) {
  const devices = await createPhoneWithHistory(entryCount);
  return countSqlInstructions(async () => {
    const app = await launchApp(devices);
    await app.advanceTime(WORKER_DELAY_MS);
    await pressTile('Writing');
    await app.advanceTime(WORKER_DELAY_MS);
    await app.terminate();
  });
}

describe('a tick', () => {
  test.each([
    ['Track', '0:00:12'],
    ['Timeline', '12s tracked'],
  ])('redraws only clock text on %s', async (tabName, expectedText) => {
    const app = await launchWithRunningTimer();
    await openTab(tabName);
    await app.advanceTime(TAB_TRANSITION_MS);

    const elementCount = await countCreatedElements(() => app.advanceTime(SECOND_MS));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(elementCount).toBe(0);
  });

  test('differs from a tap, which does create elements', async () => {
    await launchWithRunningTimer();

    expect(await countCreatedElements(() => pressTile('Reading'))).toBeGreaterThan(0);
  });
});

describe('hidden tabs', () => {
  test('run no query after a change', async () => {
    const app = await launchWithRunningTimer();
    async function announceChange() {
      await runAndFlush(() => app.services.database.announceChange('environment'));
      await app.advanceTime(WORKER_DELAY_MS);
    }
    // The first announcement also refills caches.
    await announceChange();
    const expectedStatements = await recordStatements(app, announceChange);
    await visitAllTabs();

    const statements = await recordStatements(app, announceChange);

    expect(statements).not.toEqual([]);
    expect(statements.sort()).toEqual(expectedStatements.sort());
  });

  test('run no query as time passes', async () => {
    const app = await launchWithRunningTimer();
    await visitAllTabs();

    expect(await recordStatements(app, () => app.advanceTime(MINUTE_MS))).toEqual([]);
  });

  test('redraw nothing as time passes', async () => {
    const app = await launchWithRunningTimer();
    await visitAllTabs();
    await app.advanceTime(TAB_TRANSITION_MS);

    expect(await countCreatedElements(() => app.advanceTime(MINUTE_MS))).toBe(0);
  });
});

test('a launch, a tap and their workers do no more SQL work with ten times the history', async () => {
  const smallHistoryCount = await countVisitInstructions(400);
  const largeHistoryCount = await countVisitInstructions(4000);

  expect(largeHistoryCount).toBeLessThan(smallHistoryCount * MAX_GROWTH);
});

test('a new note is folded before the first search', async () => {
  const app = await launchApp();
  const activityId = await runAndFlush(() => addActivity(app.services, 'Cooking'));
  await runAndFlush(() => addEntry(app.services, activityId, '09:00', '10:00', 'Crème brûlée'));

  await app.advanceTime(WORKER_DELAY_MS);

  expect(await app.services.database.read(hasUnfoldedNotes)).toBe(false);
});

test('a screen shows its first result while a newer query is still pending', async () => {
  const app = await launchApp();
  const { database } = app.services;
  let releaseQueue;
  const queueReleased = new Promise(resolve => (releaseQueue = resolve));
  app.devices.databaseFiles.beforeQuery = () => {
    app.devices.databaseFiles.beforeQuery = undefined;
    database.read(() => queueReleased);
    database.announceChange('environment');
  };

  await openTab('Timeline');
  const emptyState = screen.queryByText('Nothing tracked');
  await runAndFlush(releaseQueue);

  expect(emptyState).not.toBeNull();
});
