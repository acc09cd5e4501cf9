import * as v from 'valibot';
import {
  GOAL_DIRECTIONS,
  GOAL_PERIODS,
  GOAL_TARGET_TYPES,
  type Goal,
  type Reminder,
} from '../../types/goals';
import {
  baseFields,
  idSchema,
  nonNegativeIntegerSchema,
  timestampSchema,
  toIsoString,
  type RecordCodec,
} from './fields';

export const goalCodec: RecordCodec<Goal> = {
  schema: v.object({
    ...baseFields,
    targetType: v.picklist(GOAL_TARGET_TYPES),
    targetId: idSchema,
    period: v.picklist(GOAL_PERIODS),
    direction: v.picklist(GOAL_DIRECTIONS),
    targetMinutes: nonNegativeIntegerSchema,
    active: v.boolean(),
    createdAt: timestampSchema,
  }),
  serializeFields: goal => ({ createdAt: toIsoString(goal.createdAt) }),
};

export const reminderCodec: RecordCodec<Reminder> = {
  schema: v.object({
    ...baseFields,
    title: v.string(),
    time: v.pipe(v.string(), v.isoTime()),
    weekdays: v.array(v.picklist([0, 1, 2, 3, 4, 5, 6])),
    activityId: v.nullable(idSchema),
    enabled: v.boolean(),
  }),
};
