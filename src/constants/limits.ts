import { MINUTE_MS } from './time';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
export const MAX_RATE_CENTS = 100_000_000_00;
/** The earliest year of an entry that is logged, edited or imported from CSV. */
export const MIN_YEAR = 1970;
export const MAX_PINNED_ACTIVITIES = 4;
export const FREE_GOAL_LIMIT = 3;
export const FREE_GROUP_LIMIT = 3;
/** An entry that ended less than this long ago can be reopened. */
export const CONTINUE_WINDOW_MS = 15 * MINUTE_MS;
