import { startSyncWorker } from '../sync/controls';
import type { Worker } from '../workers';

export const syncWorkers: Worker[] = [startSyncWorker];
