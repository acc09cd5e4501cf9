// Jest fails a test during which a promise rejection goes unhandled.
import { SECOND_MS } from '../../../src/constants/time';
import { hasUnfoldedNotes } from '../../../src/db/repositories/search';
import { FREE_ENTITLEMENT } from '../../../src/rules/pro';
import { loadSnapshots, startSnapshotWorker } from '../../../src/services/backups/snapshots';
import { loadEntitlementState } from '../../../src/services/entitlement';
import { startEntitlementWorker } from '../../../src/services/entitlementWorker';
import { startExtensionsWorker } from '../../../src/services/extensions/extensionsWorker';
import { startNotificationWorker } from '../../../src/services/notifications/worker';
import { startRegionWorker } from '../../../src/services/regionWorker';
import { startSearchIndexWorker } from '../../../src/services/repair/searchIndexWorker';
import { loadSyncSummary, startSyncWorker } from '../../../src/services/sync/controls';
import { runCleanups } from '../../harness/cleanup';
import { failAfterStatements } from '../../harness/fullDisk';
import { createFullHistory, openCopy } from '../../harness/fullHistory';

/** Longer than the delay with which any worker starts. */
const RUN_DURATION_MS = 6 * SECOND_MS;

/** Each is `[name, startWorker, hasCompleted]`. */
// prettier-ignore
const WORKER_CASES = [
  ['entitlement', startEntitlementWorker, async services => !(await loadEntitlementState(services)).isPro],
  ['notification', startNotificationWorker, async ({ devices }) => (await devices.notifications.listPending()).length > 0],
  ['sync', startSyncWorker, async services => (await loadSyncSummary(services)).pendingCount === 0],
  ['extensions', startExtensionsWorker, ({ devices }) => devices.extensions.refreshCount > 0],
  ['region', startRegionWorker, ({ devices }) => devices.regionMonitor.getRegions().length === 1],
  ['search index', startSearchIndexWorker, async ({ database }) => !(await database.read(hasUnfoldedNotes))],
  ['snapshot', startSnapshotWorker, async services => (await loadSnapshots(services)).length === 1],
];

let history;

beforeAll(async () => {
  history = await createFullHistory();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterAll(() => history.services.database.close());

test.each(WORKER_CASES)(
  'the %s worker completes on the next foreground, whichever statement failed',
  async (_name, startWorker, hasCompleted) => {
    jest.useFakeTimers();
    let hasFailed = true;
    for (let statementCount = 0; hasFailed; statementCount++) {
      const services = await openCopy(history.services);
      services.devices.billing = { currentEntitlement: async () => FREE_ENTITLEMENT };
      await services.devices.notifications.requestPermission();
      services.devices.regionMonitor.requestPermission();
      const endFault = failAfterStatements(services.devices, statementCount);
      const stopWorker = startWorker(services);
      services.database.announceChange('environment');
      await jest.advanceTimersByTimeAsync(RUN_DURATION_MS);
      hasFailed = endFault();

      services.database.announceChange('foreground');
      await jest.advanceTimersByTimeAsync(RUN_DURATION_MS);

      expect(await hasCompleted(services)).toBe(true);
      stopWorker();
      await runCleanups();
    }
  },
);
