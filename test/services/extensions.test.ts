import { sql } from 'drizzle-orm';
import { SECOND_MS } from '../../src/constants/time';
import { EXTENSION_CATALOG } from '../../src/rules/extensionCatalog';
import { PINNED_ACTIVITY_IDS } from '../../src/rules/settings';
import { startExtensionsWorker } from '../../src/services/extensions/extensionsWorker';
import { loadPinState, pinActivity } from '../../src/services/extensions/pins';
import { createRuntime } from '../../src/services/runtime';
import { loadSetting, saveSetting } from '../../src/services/settings';
import { startTimer } from '../../src/services/timer';
import { registerCleanup } from '../harness/cleanup';
import { addGoal } from '../harness/goals';
import { addActivity, createTestDevices, grantPro, openTestServices } from '../harness/services';
import { parseTime } from '../harness/time';

/** The stand-in database answers in microtasks, so all queued work finishes before this does. */
function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

async function listWidgetNames(services) {
  return (await loadPinState(services)).widgetActivities.map(activity => activity.name);
}

describe('pins', () => {
  test('a fifth pin is refused', async () => {
    const services = await openTestServices();
    for (const name of ['Reading', 'Writing', 'Exercise', 'Sleep']) {
      await pinActivity(services, await addActivity(services, name));
    }

    await expect(pinActivity(services, await addActivity(services, 'Commute'))).rejects.toThrow(
      'The widget holds 4 activities. Unpin one first.',
    );
  });

  test('synced pins of unknown, archived or repeated activities are skipped', async () => {
    const services = await openTestServices();
    const readingId = await addActivity(services, 'Reading');
    const archivedId = await addActivity(services, 'Archived', { archived: true });
    await addActivity(services, 'Writing');

    await saveSetting(services, PINNED_ACTIVITY_IDS, ['unknown', archivedId, readingId, readingId]);

    expect(await listWidgetNames(services)).toEqual(['Reading']);
  });

  test('with no pins, subcategories do not displace the first tiles', async () => {
    const services = await openTestServices();
    await grantPro(services);
    await addActivity(services, 'Editing', { parentId: await addActivity(services, 'Writing') });
    await addActivity(services, 'Reading');

    expect(await listWidgetNames(services)).toEqual(['Writing', 'Reading']);
  });
});

describe('the worker', () => {
  let services;
  let readingId;

  beforeEach(async () => {
    services = await openTestServices();
    readingId = await addActivity(services, 'Reading', { icon: 'book-open' });
    registerCleanup(startExtensionsWorker(services));
    await flushPromises();
  });

  async function getPublishedActivity() {
    return (await loadSetting(services, EXTENSION_CATALOG)).activities[0];
  }

  async function applyPulledChange(statement) {
    await services.database.writeUntracked(session => session.run(statement));
    services.database.announceChange('sync');
    await flushPromises();
  }

  test('publishes each activity with its SF Symbol at launch', async () => {
    expect(await getPublishedActivity()).toMatchObject({ id: readingId, symbol: 'book' });
  });

  test('publishes the default symbol for an icon from a newer version', async () => {
    await applyPulledChange(sql`UPDATE activities SET icon = 'rocket'`);

    expect((await getPublishedActivity()).symbol).toBe('timer');
  });

  test('withdraws an archived activity', async () => {
    await applyPulledChange(sql`UPDATE activities SET archived = 1`);

    expect(await getPublishedActivity()).toBeUndefined();
  });

  test('publishes a change before it refreshes the extensions', async () => {
    let nameAtRefresh;
    services.devices.extensions.refresh = async () => {
      nameAtRefresh = (await getPublishedActivity()).name;
    };

    await applyPulledChange(sql`UPDATE activities SET name = 'Novels'`);

    expect(nameAtRefresh).toBe('Novels');
  });

  test.each(['write', 'sync', 'foreground'])('refreshes the extensions on %s', async cause => {
    services.devices.extensions.refreshCount = 0;

    services.database.announceChange(cause);
    await flushPromises();

    expect(services.devices.extensions.refreshCount).toBe(1);
  });

  test('does not rewrite the catalog for a timer change', async () => {
    const statements = [];
    services.devices.databaseFiles.beforeQuery = statement => statements.push(statement);

    await startTimer(services, readingId);
    await flushPromises();

    expect(statements.filter(statement => statement === 'COMMIT')).toHaveLength(1);
  });

  test('retries a failed publication at the next announcement', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    services.devices.databaseFiles.beforeQuery = statement => {
      if (statement.startsWith('insert into "local_settings"')) {
        throw new Error('database or disk is full');
      }
    };
    await applyPulledChange(sql`UPDATE activities SET name = 'Novels'`);
    expect((await getPublishedActivity()).name).toBe('Reading');

    services.devices.databaseFiles.beforeQuery = undefined;
    services.database.announceChange('foreground');
    await flushPromises();

    expect((await getPublishedActivity()).name).toBe('Novels');
  });
});

describe('a timer started outside the app, with no screen rendered', () => {
  /** `javaScriptGracePeriod` in TimerCoordinator.swift. */
  const GRACE_PERIOD_MS = 20 * SECOND_MS;
  let devices;

  beforeEach(async () => {
    jest.useFakeTimers();
    devices = createTestDevices('14:00');
    devices.notifications.permission = 'granted';
    const runtime = createRuntime(devices);
    await runtime.start();
    registerCleanup(runtime.stop);
    const { services } = runtime.getState();
    const activityId = await addActivity(services, 'Commute');
    await addGoal(services, activityId, 'atMost', '30m');
    await jest.advanceTimersByTimeAsync(GRACE_PERIOD_MS);

    await devices.extensions.runExternalCommand(services.database, { action: 'start', activityId });
    await jest.advanceTimersByTimeAsync(GRACE_PERIOD_MS);
  });

  test('is synced', () => {
    const keys = devices.cloud.server.listRecords().map(record => record.key);
    expect(keys).toContainEqual(expect.stringMatching(/^entry\b/));
  });

  test('schedules the nudge for the moment it passes a limit', async () => {
    expect(await devices.notifications.listPending()).toContainEqual(
      expect.objectContaining({ fireAt: parseTime('14:30:01') }),
    );
  });
});
