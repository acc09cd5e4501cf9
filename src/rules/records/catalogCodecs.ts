import * as v from 'valibot';
import type { Activity, Group } from '../../types/records';
import {
  baseFields,
  colorSchema,
  idSchema,
  integerSchema,
  rateSchema,
  timestampSchema,
  toIsoString,
  toNullableIsoString,
  type RecordCodec,
} from './fields';

export const groupCodec: RecordCodec<Group> = {
  schema: v.object({ ...baseFields, name: v.string(), sortOrder: integerSchema }),
};

export const activityCodec: RecordCodec<Activity> = {
  schema: v.object({
    ...baseFields,
    name: v.string(),
    color: colorSchema,
    icon: v.string(),
    groupId: v.nullable(idSchema),
    parentId: v.nullable(idSchema),
    hourlyRateCents: v.nullable(rateSchema),
    archived: v.boolean(),
    sortOrder: integerSchema,
    createdAt: timestampSchema,
    deletedAt: v.nullish(timestampSchema, null),
  }),
  serializeFields: activity => ({
    createdAt: toIsoString(activity.createdAt),
    deletedAt: toNullableIsoString(activity.deletedAt),
  }),
};
