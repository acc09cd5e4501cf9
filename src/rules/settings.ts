import * as v from 'valibot';
import { ENTITLEMENT_STATUSES, type Entitlement } from '../types/billing';
import { FREE_ENTITLEMENT } from './pro';

export interface SettingDefinition<Value> {
  key: string;
  /** A `synced` setting is a record. A `local` one is excluded from sync, backups and undo. */
  scope: 'synced' | 'local';
  /** A stored value that fails this schema reads as `defaultValue`. */
  schema: v.GenericSchema<unknown, Value>;
  defaultValue: Value;
}

/** 0 is Sunday. */
export const WEEK_STARTS_ON: SettingDefinition<number> = {
  key: 'weekStartsOn',
  scope: 'synced',
  schema: v.picklist([0, 1, 2, 3, 4, 5, 6]),
  defaultValue: 1,
};

export const PINNED_ACTIVITY_IDS: SettingDefinition<string[]> = {
  key: 'pinnedActivityIds',
  scope: 'synced',
  schema: v.array(v.string()),
  defaultValue: [],
};

/** An ISO 4217 code. */
export const CURRENCY: SettingDefinition<string> = {
  key: 'currency',
  scope: 'synced',
  schema: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
  defaultValue: 'USD',
};

/** A timer that runs longer than this is presumed forgotten. 0 disables the check. */
export const LONG_TIMER_HOURS: SettingDefinition<number> = {
  key: 'longTimerHours',
  scope: 'synced',
  schema: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(168)),
  defaultValue: 10,
};

export const ENTITLEMENT: SettingDefinition<Entitlement> = {
  key: 'entitlement',
  scope: 'local',
  schema: v.object({
    status: v.picklist(ENTITLEMENT_STATUSES),
    productId: v.nullable(v.string()),
    expiresAt: v.nullable(v.string()),
  }),
  defaultValue: FREE_ENTITLEMENT,
};
