import * as v from 'valibot';
import type { SettingDefinition } from '../settings';

/** The goals that the user chose to keep active without Pro. A phone with Pro ignores it. */
export const PREFERRED_GOAL_IDS: SettingDefinition<string[]> = {
  key: 'preferredGoalIds',
  scope: 'synced',
  schema: v.array(v.string()),
  defaultValue: [],
};
