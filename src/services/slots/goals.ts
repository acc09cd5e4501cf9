import type { Worker } from '../workers';

export const goalsWorkers: Worker[] = [];
