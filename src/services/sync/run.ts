// One sync run. All of its state is in SQLite, so the app can be terminated between any two steps.
import { beginSyncEpoch, updateSyncState } from '../../db/repositories/syncState';
import { CloudError, hasCloudErrorCode } from '../../rules/sync/failures';
import type { SyncState } from '../../rules/sync/state';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { applyTimeout, authorizeRequest, type SyncContext } from './requests';

const MAX_ROUND_COUNT = 5;

function saveSyncState({ database }: SyncContext, changes: Partial<SyncState>) {
  return database.writeUntracked((session, now) => updateSyncState(session, now, changes));
}

async function ensureZone(context: SyncContext) {
  const { state, accountId } = await authorizeRequest(context);
  if (state.zone === 'absent') {
    await applyTimeout(context.cloud.createZone());
    await saveSyncState(context, { accountId, zone: 'created' });
  }
}

async function exchangeRecords(context: SyncContext) {
  await ensureZone(context);
  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex++) {
    await pullChanges(context);
    const { savedCount, mergedCount, rejectedCount } = await pushChanges(context);
    // The change feed includes this phone's own saves. Pulling a large upload back now keeps its
    // cost out of the run for the next single change.
    if (mergedCount === 0 && savedCount <= context.batchSize) {
      if (rejectedCount > 0) {
        throw new CloudError('rejected');
      }
      return;
    }
  }
  throw new CloudError('unavailable');
}

/** Updates the state after a failure that invalidates it. Returns true if the run can restart. */
async function recoverFromFailure(context: SyncContext, error: unknown): Promise<boolean> {
  if (hasCloudErrorCode(error, 'zoneMissing')) {
    await saveSyncState(context, { zone: 'purged' });
    return false;
  }
  if (hasCloudErrorCode(error, 'encryptionReset')) {
    // No phone can decrypt the zone any more. Apple prescribes deleting it and uploading again.
    await authorizeRequest(context);
    await applyTimeout(context.cloud.deleteZone());
    await context.database.writeUntracked(async (session, now) => {
      await beginSyncEpoch(session, now);
      await updateSyncState(session, now, { zone: 'absent' });
    });
    return true;
  }
  if (hasCloudErrorCode(error, 'tokenExpired')) {
    await context.database.writeUntracked(beginSyncEpoch);
    return true;
  }
  return false;
}

/** Pulls and pushes until this phone and iCloud agree. Throws if they could not. */
export async function runSync(context: SyncContext): Promise<void> {
  try {
    await exchangeRecords(context);
  } catch (error) {
    if (!(await recoverFromFailure(context, error))) {
      throw error;
    }
    await exchangeRecords(context);
  }
  await context.database.writeUntracked((session, now) =>
    updateSyncState(session, now, { lastSyncedAt: now }),
  );
}
