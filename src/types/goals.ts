import type { BaseRecord } from './records';

export const GOAL_TARGET_TYPES = ['activity', 'group'] as const;
export const GOAL_PERIODS = ['day', 'week', 'month'] as const;
export const GOAL_DIRECTIONS = ['atLeast', 'atMost'] as const;

export interface Goal extends BaseRecord {
  targetType: (typeof GOAL_TARGET_TYPES)[number];
  targetId: string;
  period: (typeof GOAL_PERIODS)[number];
  direction: (typeof GOAL_DIRECTIONS)[number];
  targetMinutes: number;
  active: boolean;
  createdAt: number;
}

export interface Reminder extends BaseRecord {
  title: string;
  /** Local time as `HH:mm`. */
  time: string;
  /** 0 is Sunday. */
  weekdays: number[];
  activityId: string | null;
  enabled: boolean;
}
