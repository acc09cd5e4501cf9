export interface AutomationDevices {}

export interface AutomationViews {}

export type AutomationRoutes = {};
