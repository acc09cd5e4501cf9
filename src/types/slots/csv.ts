export interface CsvDevices {}

export type CsvRoutes = {};
