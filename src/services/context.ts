import type { Database } from '../db/database';
import type { Devices } from '../types/devices';
import { createSyncEngine, type SyncEngine } from './sync/engine';

/** The first argument of every use case. */
export interface Services {
  database: Database;
  devices: Devices;
  /** Idle until its worker starts it. */
  sync: SyncEngine;
}

export function createServices(database: Database, devices: Devices): Services {
  return { database, devices, sync: createSyncEngine(database, devices) };
}
