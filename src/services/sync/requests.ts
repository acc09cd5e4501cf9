import { CLOUD_TIMEOUT_MS } from '../../constants/sync';
import type { Database } from '../../db/database';
import { getSyncState } from '../../db/repositories/syncState';
import { CloudError, SyncBlockedError } from '../../rules/sync/failures';
import type { CloudTransport } from '../../types/cloud';
import type { SyncProgress } from '../../types/sync';

/** The dependencies of one run. */
export interface SyncContext {
  database: Database;
  cloud: CloudTransport;
  batchSize: number;
  onProgress(progress: SyncProgress): void;
  /** Called after each commit that may have modified records. */
  onRecordsChanged(): void;
}

/** A request that completes after its timeout is harmless, because saves are conditional. */
export function applyTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => reject(new CloudError('unavailable')), CLOUD_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}

/**
 * Returns the sync state and the current account id, or throws if syncing is not permitted. It
 * precedes every request, since the user can turn sync off or change account during a long run.
 */
export async function authorizeRequest({ database, cloud }: SyncContext) {
  const state = await database.read(getSyncState);
  if (!state.isEnabled) {
    throw new SyncBlockedError('disabled');
  }
  const accountId = await applyTimeout(cloud.getAccountId());
  if (state.accountId !== null && state.accountId !== accountId) {
    throw new SyncBlockedError('accountChanged');
  }
  if (state.zone === 'purged') {
    throw new SyncBlockedError('dataPurged');
  }
  return { state, accountId };
}
