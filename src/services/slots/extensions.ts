import { startExtensionsWorker } from '../extensions/extensionsWorker';
import type { Worker } from '../workers';

export const extensionsWorkers: Worker[] = [startExtensionsWorker];
