import type { Worker } from '../workers';

export const automationWorkers: Worker[] = [];
