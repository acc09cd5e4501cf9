export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 1000;
export const DEFAULT_RADIUS_M = 200;
/** iOS monitors at most this many regions for one app. */
export const MAX_PLACES = 20;
/** The height of the area that the map shows around a place. It fits the largest circle. */
export const MAP_SPAN_M = 2.3 * MAX_RADIUS_M;
/** The length of one degree of latitude. */
export const METERS_PER_DEGREE = 111_195;
