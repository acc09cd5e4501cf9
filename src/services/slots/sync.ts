import type { Worker } from '../workers';

export const syncWorkers: Worker[] = [];
