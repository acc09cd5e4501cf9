import { countPendingRecords } from '../../db/repositories/syncRecords';
import {
  beginSyncEpoch,
  countQuarantinedRecords,
  getSyncState,
  updateSyncState,
} from '../../db/repositories/syncState';
import { sumValues } from '../../rules/collections';
import type { Services } from '../context';

export interface SyncSummary {
  isEnabled: boolean;
  lastSyncedAt: number | null;
  pendingCount: number;
  quarantinedCount: number;
}

export function startSyncWorker({ sync }: Services): () => void {
  return sync.start();
}

export function loadSyncSummary({ database }: Services): Promise<SyncSummary> {
  return database.read(async session => {
    const { isEnabled, lastSyncedAt } = await getSyncState(session);
    return {
      isEnabled,
      lastSyncedAt,
      pendingCount: sumValues(Object.values(await countPendingRecords(session))),
      quarantinedCount: await countQuarantinedRecords(session),
    };
  });
}

export async function setSyncEnabled({ database, sync }: Services, isEnabled: boolean) {
  await database.writeUntracked((session, now) => updateSyncState(session, now, { isEnabled }));
  database.announceChange('environment');
  await sync.requestSync();
}

/** Records the user's consent to merge this phone's records into the current iCloud account. */
export async function confirmUpload({ database, sync }: Services) {
  await database.writeUntracked(async (session, now) => {
    await beginSyncEpoch(session, now);
    await updateSyncState(session, now, { accountId: null, zone: 'absent', lastSyncedAt: null });
  });
  await sync.requestSync();
}
