import type { BaseRecord, Entry } from './records';

/** The version of an entry that lost to a concurrent edit. It syncs, so every phone offers it. */
export interface Conflict extends BaseRecord {
  losingVersion: Entry;
  createdAt: number;
}

/** The pauses that last until the user agrees to upload. */
export type ConsentReason = 'accountChanged' | 'dataPurged';

export type PauseReason =
  | ConsentReason
  | 'disabled'
  | 'offline'
  | 'signedOut'
  | 'restricted'
  | 'quotaExceeded'
  | 'unavailable'
  | 'rejected'
  | 'localFailure';

/** CloudKit does not report how many changes remain, so a download has no total. */
export type SyncProgress =
  | { direction: 'download'; recordCount: number }
  | { direction: 'upload'; recordCount: number; totalCount: number };

export interface SyncStatus {
  isSyncing: boolean;
  /** Stays set during a retry, until it succeeds or reports progress. */
  pauseReason: PauseReason | null;
  /** Set only for a transfer of more than one batch. */
  progress: SyncProgress | null;
}
