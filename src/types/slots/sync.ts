import type { CloudTransport, Connectivity } from '../cloud';

export interface SyncDevices {
  cloud: CloudTransport;
  connectivity: Connectivity;
}

export type SyncRoutes = { SyncConflicts: undefined };
