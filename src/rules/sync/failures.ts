import { MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS } from '../../constants/sync';
import type { CloudErrorCode, CloudFailure } from '../../types/cloud';
import type { ConsentReason, PauseReason } from '../../types/sync';

export class CloudError extends Error implements CloudFailure {
  readonly code: CloudErrorCode;
  readonly retryAfterMs: number;

  constructor(code: CloudErrorCode, retryAfterMs = 0) {
    super(`iCloud request failed with code "${code}", retryAfterMs ${retryAfterMs}`);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Ends a run that only the user can resume, so it is not retried. */
export class SyncBlockedError extends Error {
  readonly reason: ConsentReason | 'disabled';

  constructor(reason: ConsentReason | 'disabled') {
    super(`Sync is blocked with reason "${reason}"`);
    this.reason = reason;
  }
}

export function hasCloudErrorCode(error: unknown, code: CloudErrorCode): boolean {
  return error instanceof CloudError && error.code === code;
}

const PAUSE_REASONS: Record<CloudErrorCode, PauseReason> = {
  offline: 'offline',
  signedOut: 'signedOut',
  restricted: 'restricted',
  quotaExceeded: 'quotaExceeded',
  unavailable: 'unavailable',
  tokenExpired: 'unavailable',
  encryptionReset: 'unavailable',
  zoneMissing: 'dataPurged',
  limitExceeded: 'rejected',
  rejected: 'rejected',
};

export function getPauseReason(error: unknown): PauseReason {
  if (error instanceof SyncBlockedError) {
    return error.reason;
  }
  return error instanceof CloudError ? PAUSE_REASONS[error.code] : 'localFailure';
}

/** Exponential back-off. `failureCount` counts consecutive failed runs, from 1. */
export function getRetryDelay(failureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
