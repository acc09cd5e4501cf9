import type { BaseRecord } from './records';

export interface Client extends BaseRecord {
  name: string;
  address: string;
}

export interface Invoice extends BaseRecord {
  number: string;
  clientName: string;
  /** First day, as `YYYY-MM-DD`. */
  from: string;
  /** Last day, inclusive, as `YYYY-MM-DD`. */
  to: string;
  activityIds: string[];
  currency: string;
  /** In the smallest unit of `currency`. */
  totalCents: number;
  createdAt: number;
}
