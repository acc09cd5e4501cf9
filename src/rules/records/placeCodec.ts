import * as v from 'valibot';
import type { Place } from '../../types/places';
import { baseFields, idSchema, nonNegativeIntegerSchema, type RecordCodec } from './fields';

export const placeCodec: RecordCodec<Place> = {
  schema: v.object({
    ...baseFields,
    name: v.string(),
    lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
    lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
    radiusM: nonNegativeIntegerSchema,
    activityId: idSchema,
    stopOnLeave: v.boolean(),
  }),
};
