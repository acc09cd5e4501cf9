import type { Services } from './context';
import { goalsWorkers } from './slots/goals';
import { syncWorkers } from './slots/sync';
import { extensionsWorkers } from './slots/extensions';
import { automationWorkers } from './slots/automation';
import { backupsWorkers } from './slots/backups';

/** Starts work that follows announced changes, and returns the function that stops it. */
export type Worker = (services: Services) => () => void;

const WORKERS: Worker[] = [
  ...goalsWorkers,
  ...syncWorkers,
  ...extensionsWorkers,
  ...automationWorkers,
  ...backupsWorkers,
];

export function startWorkers(services: Services): () => void {
  const stopFunctions = WORKERS.map(startWorker => startWorker(services));
  return () => stopFunctions.forEach(stopWorker => stopWorker());
}
