export type BackupsRoutes = {};
