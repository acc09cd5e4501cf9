import * as v from 'valibot';
import { ENTRY_ERRORS } from '../constants/entryErrors';
import { DEFAULT_RADIUS_M, MAX_PLACES, MAX_RADIUS_M, MIN_RADIUS_M } from '../constants/places';
import type { Place, PositionResult } from '../types/places';
import { getChangedFields } from './collections';
import { nameSchema, parseInput } from './validation';

/** About 10 cm. SQLite's JSON keeps only 15 digits, so a longer value would change in storage. */
const COORDINATE_DECIMALS = 6;
const RADIUS_ERROR = `Choose a radius from ${MIN_RADIUS_M} to ${MAX_RADIUS_M} metres.`;
const PIN_ERROR = 'Tap the map or use your current location.';

function createDegreesSchema(limit: number) {
  return v.pipe(
    v.number(PIN_ERROR),
    v.minValue(-limit, PIN_ERROR),
    v.maxValue(limit, PIN_ERROR),
    v.transform(degrees => Number(degrees.toFixed(COORDINATE_DECIMALS))),
  );
}

export const coordinateSchema = v.object({
  lat: createDegreesSchema(90),
  lng: createDegreesSchema(180),
});

export const radiusSchema = v.pipe(
  v.number(RADIUS_ERROR),
  v.integer(RADIUS_ERROR),
  v.minValue(MIN_RADIUS_M, RADIUS_ERROR),
  v.maxValue(MAX_RADIUS_M, RADIUS_ERROR),
);

export const placeDraftSchema = v.object({
  name: nameSchema,
  pin: v.pipe(
    v.nullable(coordinateSchema),
    v.check(pin => pin !== null, PIN_ERROR),
  ),
  radiusM: radiusSchema,
  activityId: v.pipe(v.string(), v.nonEmpty(ENTRY_ERRORS.activityRequired)),
  stopOnLeave: v.boolean(),
});

export type PlaceDraft = v.InferOutput<typeof placeDraftSchema>;

/** Returns the draft of an existing place, or the defaults for a new one. */
export function createPlaceDraft(place: Place | null): PlaceDraft {
  if (!place) {
    return { name: '', pin: null, radiusM: DEFAULT_RADIUS_M, activityId: '', stopOnLeave: true };
  }
  const { name, lat, lng, radiusM, activityId, stopOnLeave } = place;
  return { name, pin: { lat, lng }, radiusM, activityId, stopOnLeave };
}

/** Returns the stored fields for `draft`. Throws a UserError if it is invalid. */
export function parsePlaceDraft(draft: PlaceDraft) {
  const { pin, ...fields } = parseInput(placeDraftSchema, draft);
  return { ...fields, ...v.parse(coordinateSchema, pin) };
}

/** Like `getChangedFields`, but compares the pin by value. */
export function getPlaceChanges(original: PlaceDraft, draft: PlaceDraft): Partial<PlaceDraft> {
  const hasPinMoved = draft.pin?.lat !== original.pin?.lat || draft.pin?.lng !== original.pin?.lng;
  return getChangedFields(original, { ...draft, pin: hasPinMoved ? draft.pin : original.pin });
}

/** Returns why another place cannot be added, in the user's words, or null if it can. */
export function getPlaceLimitError(placeCount: number): string | null {
  return placeCount < MAX_PLACES
    ? null
    : `iOS lets an app watch at most ${MAX_PLACES} places. Delete one to add another.`;
}

export type PositionProblem = 'denied' | 'unavailable' | 'approximate';

/** Returns why `position` cannot be the pin. Without Precise Location it can be kilometres off. */
export function getPositionProblem(position: PositionResult): PositionProblem | null {
  if (position.status !== 'found') {
    return position.status;
  }
  return position.accuracyM > DEFAULT_RADIUS_M ? 'approximate' : null;
}
