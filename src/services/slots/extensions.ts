import type { Worker } from '../workers';

export const extensionsWorkers: Worker[] = [];
