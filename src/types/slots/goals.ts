import type { ProFeature } from '../billing';

export interface GoalsDevices {}

export type GoalsRoutes = { Paywall: { feature?: ProFeature } };
