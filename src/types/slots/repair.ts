export type RepairRoutes = {};
