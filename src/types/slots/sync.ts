export interface SyncDevices {}

export type SyncRoutes = {};
