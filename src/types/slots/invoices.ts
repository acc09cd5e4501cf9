export interface InvoicesDevices {}

export type InvoicesRoutes = {};
