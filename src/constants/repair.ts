import { DAY_MS, MINUTE_MS } from './time';

/** Untracked time shorter than this is not offered as a gap. */
export const MIN_GAP_MS = 5 * MINUTE_MS;
/** How far from an entry or a gap its neighbouring entries are looked for. */
export const NEIGHBOR_WINDOW_MS = DAY_MS;
export const REVIEW_DAY_COUNT = 14;
/** Bounds the work on a history in which every entry overlaps every other. */
export const MAX_REVIEW_OVERLAPS = 100;
export const RESTORABLE_DAY_COUNT = 30;
export const MAX_SEARCH_LENGTH = 200;
export const LIST_PAGE_SIZE = 50;
