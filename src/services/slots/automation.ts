import { startRegionWorker } from '../regionWorker';
import type { Worker } from '../workers';

export const automationWorkers: Worker[] = [startRegionWorker];
