import type { Billing, ProFeature } from '../billing';

export interface GoalsDevices {
  /** Without it, purchases are unavailable. */
  billing?: Billing;
}

export type GoalsRoutes = { Paywall: { feature?: ProFeature } };
