import { MINUTE_MS, SECOND_MS } from './time';

/** Records per request, and therefore per transaction. CloudKit accepts about 400. */
export const SYNC_BATCH_SIZE = 200;
/** Changes within this time of the first share one run. */
export const SYNC_CHANGE_DELAY_MS = SECOND_MS;
/** Longer than the timeout in CloudSync.swift, which cancels the request. */
export const CLOUD_TIMEOUT_MS = MINUTE_MS;
export const MIN_RETRY_DELAY_MS = 5 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** A setting whose key has this prefix describes Health entries, and is never uploaded. */
export const HEALTH_SETTING_PREFIX = 'health:';
