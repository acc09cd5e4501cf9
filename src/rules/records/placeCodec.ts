import * as v from 'valibot';
import type { Place } from '../../types/places';
import { coordinateSchema, radiusSchema } from '../placeDraft';
import { baseFields, idSchema, type RecordCodec } from './fields';

export const placeCodec: RecordCodec<Place> = {
  schema: v.object({
    ...baseFields,
    ...coordinateSchema.entries,
    name: v.string(),
    radiusM: radiusSchema,
    activityId: idSchema,
    stopOnLeave: v.boolean(),
  }),
};
