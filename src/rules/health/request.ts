import * as v from 'valibot';
import { DAY_MS } from '../../constants/time';
import { getLength } from '../intervals';
import type { SettingDefinition } from '../settings';

const MAX_RANGE_YEARS = 20;

/** Null leaves that kind of data out. */
const healthActivitiesSchema = v.object({
  sleepActivityId: v.nullable(v.string()),
  workoutActivityId: v.nullable(v.string()),
});

export type HealthActivities = v.InferOutput<typeof healthActivitiesSchema>;

export const healthRequestSchema = v.pipe(
  v.object({
    ...healthActivitiesSchema.entries,
    range: v.pipe(
      v.object({ start: v.number(), end: v.number() }),
      v.check(
        range => getLength(range) <= MAX_RANGE_YEARS * 366 * DAY_MS,
        `Choose at most ${MAX_RANGE_YEARS} years at a time.`,
      ),
    ),
  }),
  v.forward(
    v.check(
      request => request.sleepActivityId !== null || request.workoutActivityId !== null,
      'Choose an activity for sleep, workouts or both.',
    ),
    ['sleepActivityId'],
  ),
);

export type HealthRequest = v.InferOutput<typeof healthRequestSchema>;

/** The activities of the last import. */
export const HEALTH_ACTIVITIES: SettingDefinition<HealthActivities> = {
  key: 'healthActivities',
  scope: 'local',
  schema: healthActivitiesSchema,
  defaultValue: { sleepActivityId: null, workoutActivityId: null },
};

export const HAS_REQUESTED_HEALTH_ACCESS: SettingDefinition<boolean> = {
  key: 'hasRequestedHealthAccess',
  scope: 'local',
  schema: v.boolean(),
  defaultValue: false,
};
