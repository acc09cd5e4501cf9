import { startEntitlementWorker } from '../entitlementWorker';
import { startNotificationWorker } from '../notifications/worker';
import type { Worker } from '../workers';

export const goalsWorkers: Worker[] = [startEntitlementWorker, startNotificationWorker];
