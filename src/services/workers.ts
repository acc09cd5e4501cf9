import { startSnapshotWorker } from './backups/snapshots';
import type { Services } from './context';
import { startEntitlementWorker } from './entitlementWorker';
import { startExtensionsWorker } from './extensions/extensionsWorker';
import { startNotificationWorker } from './notifications/worker';
import { startRegionWorker } from './regionWorker';
import { startSearchIndexWorker } from './repair/searchIndexWorker';
import { startSyncWorker } from './sync/controls';

/** Starts work that follows announced changes, and returns the function that stops it. */
export type Worker = (services: Services) => () => void;

const WORKERS: Worker[] = [
  startEntitlementWorker,
  startNotificationWorker,
  startSyncWorker,
  startExtensionsWorker,
  startRegionWorker,
  startSnapshotWorker,
  startSearchIndexWorker,
];

export function startWorkers(services: Services): () => void {
  const stopFunctions = WORKERS.map(startWorker => startWorker(services));
  return () => stopFunctions.forEach(stopWorker => stopWorker());
}
