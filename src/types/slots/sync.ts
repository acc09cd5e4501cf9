export interface SyncDevices {}

export type SyncRoutes = { SyncConflicts: undefined };
