import type { Worker } from '../workers';

export const backupsWorkers: Worker[] = [];
