import {
  countPendingRecords,
  getRowSyncStates,
  listPendingEntries,
  listPendingRecords,
  listPendingRunningEntries,
  saveCloudVersions,
  type CloudVersion,
} from '../../db/repositories/syncRecords';
import { deleteQuarantinedRecords, updateSyncState } from '../../db/repositories/syncState';
import type { Session } from '../../db/session';
import { sumValues } from '../../rules/collections';
import { RECORD_KINDS, type StoredRecord } from '../../rules/records/serialization';
import { buildRecordKey, encodeEnvelope } from '../../rules/sync/envelope';
import { CloudError, getPauseReason, hasCloudErrorCode } from '../../rules/sync/failures';
import type { CloudRecord, CloudSaveResult, CloudTransport, CloudUpload } from '../../types/cloud';
import type { BaseRecord, RecordKind } from '../../types/records';
import { createId } from '../ids';
import { mergeCloudRecords } from './merge';
import { applyTimeout, authorizeRequest, type SyncContext } from './requests';

export interface PushCounts {
  savedCount: number;
  /** Records that another phone saved first. They were merged, and may be pending again. */
  mergedCount: number;
  /** Records that iCloud refused individually. They stay pending and block no others. */
  rejectedCount: number;
}

/** Saves `uploads`, halving the request for as long as iCloud finds it too large. */
async function saveUploads(
  cloud: CloudTransport,
  uploads: CloudUpload[],
): Promise<CloudSaveResult[]> {
  try {
    return await applyTimeout(cloud.saveRecords(uploads));
  } catch (error) {
    if (!hasCloudErrorCode(error, 'limitExceeded')) {
      throw error;
    }
    if (uploads.length === 1) {
      return [{ status: 'failed', failure: new CloudError('limitExceeded') }];
    }
    const middleIndex = Math.ceil(uploads.length / 2);
    return [
      ...(await saveUploads(cloud, uploads.slice(0, middleIndex))),
      ...(await saveUploads(cloud, uploads.slice(middleIndex))),
    ];
  }
}

function partitionResults(records: BaseRecord[], results: CloudSaveResult[]) {
  const savedVersions: CloudVersion[] = [];
  const serverRecords: CloudRecord[] = [];
  const errors: CloudError[] = [];
  records.forEach(({ id, updatedAt }, index) => {
    const result = results[index];
    if (result?.status === 'saved') {
      savedVersions.push({ id, tag: result.tag, syncedUpdatedAt: updatedAt });
    } else if (result?.status === 'conflict') {
      serverRecords.push(result.serverRecord);
    } else {
      errors.push(new CloudError(result?.failure.code ?? 'rejected', result?.failure.retryAfterMs));
    }
  });
  return { savedVersions, serverRecords, errors };
}

async function pushBatch<Kind extends RecordKind>(
  context: SyncContext,
  kind: Kind,
  records: StoredRecord<Kind>[],
): Promise<PushCounts> {
  const { database, cloud } = context;
  const { state } = await authorizeRequest(context);
  const pushId = createId();
  const ids = records.map(record => record.id);
  const rows = await database.writeUntracked(async (session, now) => {
    await updateSyncState(session, now, { lastPushId: pushId });
    return getRowSyncStates(session, kind, ids);
  });
  const uploads = records.map(record => ({
    key: buildRecordKey(kind, record.id),
    expectedTag: rows.get(record.id)?.cloudTag ?? null,
    payload: encodeEnvelope(kind, { pushId, record }),
  }));

  const results = await saveUploads(cloud, uploads);
  const { savedVersions, serverRecords, errors } = partitionResults(records, results);
  const savedKeys = savedVersions.map(({ id }) => buildRecordKey(kind, id));
  const mergedCount = await database.writeUntracked(async (session, now) => {
    await saveCloudVersions(session, kind, savedVersions, state.epoch);
    await deleteQuarantinedRecords(session, savedKeys);
    return mergeCloudRecords(session, now, state, serverRecords);
  });
  if (mergedCount > 0) {
    context.onRecordsChanged();
  }

  // CloudKit also reports a full account or a missing zone per record. Those end the run.
  const fatalError = errors.find(error => getPauseReason(error) !== 'rejected');
  if (fatalError) {
    throw fatalError;
  }
  return { savedCount: savedVersions.length, mergedCount, rejectedCount: errors.length };
}

/** Offers each pending record to iCloud once. */
export async function pushChanges(context: SyncContext): Promise<PushCounts> {
  const { database, batchSize } = context;
  const pendingCounts = await database.read(countPendingRecords);
  const totalCount = sumValues(Object.values(pendingCounts));
  const totals: PushCounts = { savedCount: 0, mergedCount: 0, rejectedCount: 0 };

  async function pushBatches<Kind extends RecordKind>(
    kind: Kind,
    listBatch: (session: Session, previous?: StoredRecord<Kind>) => Promise<StoredRecord<Kind>[]>,
  ) {
    let records: StoredRecord<Kind>[] = [];
    do {
      const previous = records.at(-1);
      records = await database.read(session => listBatch(session, previous));
      if (records.length === 0) {
        return;
      }
      const counts = await pushBatch(context, kind, records);
      totals.savedCount += counts.savedCount;
      totals.mergedCount += counts.mergedCount;
      totals.rejectedCount += counts.rejectedCount;
      if (totalCount > batchSize) {
        const recordCount = Math.min(totals.savedCount, totalCount);
        context.onProgress({ direction: 'upload', recordCount, totalCount });
      }
    } while (records.length === batchSize);
  }

  for (const kind of RECORD_KINDS.filter(candidate => pendingCounts[candidate] > 0)) {
    if (kind === 'entry') {
      await pushBatches(kind, (session, previous) =>
        listPendingEntries(session, previous, batchSize),
      );
      // The running entry goes last, so that other phones see the previous timer stop first.
      await pushBatches(kind, listPendingRunningEntries);
    } else {
      await pushBatches(kind, (session, previous) =>
        listPendingRecords(session, kind, previous, batchSize),
      );
    }
  }
  return totals;
}
