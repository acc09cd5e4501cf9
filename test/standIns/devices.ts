import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Devices } from '../../src/types/devices';
import { createGoalsStandIns } from '../slots/goals';
import { createCsvStandIns } from '../slots/csv';
import { createSyncStandIns } from '../slots/sync';
import { createExtensionsStandIns } from '../slots/extensions';
import { createInvoicesStandIns } from '../slots/invoices';
import { createAutomationStandIns } from '../slots/automation';
import { createManualClock } from './clock';
import { createMemoryDatabaseFiles } from './databaseFiles';

/** The devices of one simulated phone. They run in plain Node, without React Native. */
export function createStandInDevices(sqlite3: Sqlite3Static, now: number) {
  const clock = createManualClock(now);
  return {
    clock,
    databaseFiles: createMemoryDatabaseFiles(sqlite3),
    ...createGoalsStandIns(clock),
    ...createCsvStandIns(clock),
    ...createSyncStandIns(clock),
    ...createExtensionsStandIns(clock),
    ...createInvoicesStandIns(clock),
    ...createAutomationStandIns(clock),
  } satisfies Devices;
}
