export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
/** A nominal 24 hours. Calendar days vary in length: use `getPeriodBounds` for those. */
export const DAY_MS = 24 * HOUR_MS;
/** The largest timestamp that `Date` represents. Serves as the end of an open interval. */
export const MAX_TIMESTAMP = 8.64e15;
