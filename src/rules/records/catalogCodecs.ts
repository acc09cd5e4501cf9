import * as v from 'valibot';
import type { Activity, Group } from '../../types/records';
import {
  baseFields,
  colorSchema,
  idSchema,
  rateSchema,
  timestampSchema,
  toIsoString,
  toNullableIsoString,
  type RecordCodec,
} from './fields';

/** Unbounded, because a new record takes the highest stored value plus one. */
const sortOrderSchema = v.pipe(v.number(), v.integer());

export const groupCodec: RecordCodec<Group> = {
  schema: v.object({ ...baseFields, name: v.string(), sortOrder: sortOrderSchema }),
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
    sortOrder: sortOrderSchema,
    createdAt: timestampSchema,
    deletedAt: v.nullish(timestampSchema, null),
  }),
  serializeFields: activity => ({
    createdAt: toIsoString(activity.createdAt),
    deletedAt: toNullableIsoString(activity.deletedAt),
  }),
};
