import type { Database } from '../db/database';
import type { Devices } from '../types/devices';

/** The first argument of every use case. */
export interface Services {
  database: Database;
  devices: Devices;
}

export function createServices(database: Database, devices: Devices): Services {
  return { database, devices };
}
