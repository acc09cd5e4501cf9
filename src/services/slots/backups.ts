import { startSnapshotWorker } from '../backups/snapshots';
import type { Worker } from '../workers';

export const backupsWorkers: Worker[] = [startSnapshotWorker];
