import { getMaxRowid, markStaleRowsUnsent } from '../../db/repositories/syncRecords';
import {
  getSyncState,
  listQuarantinedRecords,
  updateSyncState,
} from '../../db/repositories/syncState';
import { groupBy } from '../../rules/collections';
import { RECORD_KINDS } from '../../rules/records/serialization';
import { isRunningEntryRecord } from '../../rules/sync/envelope';
import type { CloudRecord } from '../../types/cloud';
import { mergeCloudRecords } from './merge';
import { applyTimeout, authorizeRequest, type SyncContext } from './requests';

/** Rows per transaction when looking for the records that iCloud lacks. */
const RECONCILE_BATCH_SIZE = 2000;

/** After a full fetch, a row with a tag from an earlier epoch is missing from iCloud. */
async function reconcileEpoch({ database }: SyncContext, epoch: number) {
  for (const kind of RECORD_KINDS) {
    const maxRowid = await database.read(session => getMaxRowid(session, kind));
    for (let firstRowid = 1; firstRowid <= maxRowid; firstRowid += RECONCILE_BATCH_SIZE) {
      const range = { firstRowid, lastRowid: firstRowid + RECONCILE_BATCH_SIZE - 1 };
      await database.writeUntracked(session => markStaleRowsUnsent(session, kind, range, epoch));
    }
  }
  await database.writeUntracked((session, now) =>
    updateSyncState(session, now, { reconciledEpoch: epoch }),
  );
}

/** Fetches and merges all remote changes. Each page commits together with its token. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { database, cloud, batchSize } = context;
  let recordCount = 0;
  while (true) {
    const { state } = await authorizeRequest(context);
    const page = await applyTimeout(cloud.fetchChanges(state.token, batchSize));
    const latestByKey = new Map(
      [...state.deferredRecords, ...page.records].map(record => [record.key, record]),
    );
    // A later page may stop the timer that runs here, so a running entry waits for the last page.
    const recordsByAction = groupBy(latestByKey.values(), record =>
      page.hasMore && isRunningEntryRecord(record) ? 'defer' : 'merge',
    );
    const mergedCount = await database.writeUntracked(async (session, now) => {
      const deferredRecords = recordsByAction.get('defer') ?? [];
      await updateSyncState(session, now, { token: page.token, deferredRecords });
      return mergeCloudRecords(session, now, state, recordsByAction.get('merge') ?? []);
    });
    if (mergedCount > 0) {
      context.onRecordsChanged();
    }
    if (!page.hasMore) {
      if (state.reconciledEpoch < state.epoch) {
        await reconcileEpoch(context, state.epoch);
      }
      return;
    }
    if (mergedCount > 0) {
      recordCount += mergedCount;
      context.onProgress({ direction: 'download', recordCount });
    }
  }
}

/** Parses the quarantined records again, since an app update may have made them readable. */
export async function retryQuarantinedRecords(context: SyncContext): Promise<void> {
  const { database, batchSize } = context;
  let records: CloudRecord[] = [];
  do {
    const afterKey = records.at(-1)?.key ?? '';
    records = await database.read(session => listQuarantinedRecords(session, afterKey, batchSize));
    if (records.length === 0) {
      return;
    }
    const mergedCount = await database.writeUntracked(async (session, now) =>
      mergeCloudRecords(session, now, await getSyncState(session), records),
    );
    if (mergedCount > 0) {
      context.onRecordsChanged();
    }
  } while (records.length === batchSize);
}
