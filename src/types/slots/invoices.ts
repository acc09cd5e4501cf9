import type { Interval } from '../time';

export interface InvoicesDevices {}

export type InvoicesRoutes = {
  Timesheet: { range?: Interval; activityIds?: string[] };
};
