import type { BaseRecord } from './records';

export interface Place extends BaseRecord {
  name: string;
  lat: number;
  lng: number;
  radiusM: number;
  activityId: string;
  stopOnLeave: boolean;
}
