// Merges iCloud's versions into the record tables, inside the caller's transaction.
import { upsertRecords } from '../../db/repositories/records';
import {
  getRowSyncStates,
  listRecordsByIds,
  saveCloudVersions,
  type CloudVersion,
  type RowSyncState,
} from '../../db/repositories/syncRecords';
import { deleteQuarantinedRecords, quarantineRecord } from '../../db/repositories/syncState';
import type { Session } from '../../db/session';
import { groupBy } from '../../rules/collections';
import type { StoredRecord } from '../../rules/records/serialization';
import { decodeEnvelope, findUpdatedAt, getKeyId, getKeyKind } from '../../rules/sync/envelope';
import { listRemoteWinners, mergeVersions, type Merge } from '../../rules/sync/merge';
import type { SyncState } from '../../rules/sync/state';
import type { CloudRecord } from '../../types/cloud';
import type { RecordKind } from '../../types/records';
import { storeEntryMerges } from './mergeEntries';

type StoreMerges<Kind extends RecordKind> = (merges: Merge<Kind>[]) => Promise<void>;

/** Pairs each of `cloudRecords` with its local row, omitting the versions already merged. */
async function listUnseenVersions<Kind extends RecordKind>(
  session: Session,
  kind: Kind,
  cloudRecords: CloudRecord[],
  epoch: number,
): Promise<{ cloudRecord: CloudRecord; row?: RowSyncState; local?: StoredRecord<Kind> }[]> {
  const versions = cloudRecords.map(cloudRecord => ({
    cloudRecord,
    id: getKeyId(cloudRecord.key),
  }));
  const rows = await getRowSyncStates(
    session,
    kind,
    versions.map(({ id }) => id),
  );
  const unseenVersions = versions.filter(({ cloudRecord, id }) => {
    const row = rows.get(id);
    return row?.cloudTag !== cloudRecord.tag || row.cloudEpoch !== epoch;
  });
  const localIds = unseenVersions.map(({ id }) => id).filter(id => rows.has(id));
  const localRecords = await listRecordsByIds(session, kind, localIds);
  const localsById = new Map(localRecords.map(record => [record.id, record]));
  return unseenVersions.map(({ cloudRecord, id }) => ({
    cloudRecord,
    row: rows.get(id),
    local: localsById.get(id),
  }));
}

async function mergeKind<Kind extends RecordKind>(
  session: Session,
  { epoch, lastPushId }: SyncState,
  kind: Kind,
  cloudRecords: CloudRecord[],
  storeMerges: StoreMerges<Kind>,
): Promise<number> {
  const unseenVersions = await listUnseenVersions(session, kind, cloudRecords, epoch);
  if (unseenVersions.length === 0) {
    return 0;
  }
  const merges: Merge<Kind>[] = [];
  const cloudVersions: CloudVersion[] = [];
  for (const { cloudRecord, row, local } of unseenVersions) {
    const { tag, payload } = cloudRecord;
    const envelope = decodeEnvelope(kind, cloudRecord);
    if (envelope) {
      const { pushId, record: remote } = envelope;
      const isAncestor = row?.cloudTag === tag || pushId === lastPushId;
      // A version uploaded in an earlier epoch may have been purged before anyone pulled it.
      const isLocalInCloud = row?.unsent === false && row.cloudEpoch === epoch;
      const merge = mergeVersions(kind, local, remote, !isLocalInCloud && !isAncestor);
      const syncedUpdatedAt = merge.isRemoteWinner ? remote.updatedAt : null;
      merges.push(merge);
      cloudVersions.push({ id: remote.id, tag, syncedUpdatedAt });
    } else {
      await quarantineRecord(session, cloudRecord);
      // The local version replaces it, unless it is a later edit, as from a newer app version.
      if (local && local.updatedAt > (findUpdatedAt(payload) ?? -Infinity)) {
        cloudVersions.push({ id: local.id, tag, syncedUpdatedAt: null });
      }
    }
  }
  await storeMerges(merges);
  await saveCloudVersions(session, kind, cloudVersions, epoch);
  return merges.length;
}

/** Merges `cloudRecords`, whose keys are distinct. Returns the number of new, valid versions. */
export async function mergeCloudRecords(
  session: Session,
  now: number,
  state: SyncState,
  cloudRecords: CloudRecord[],
): Promise<number> {
  if (cloudRecords.length === 0) {
    return 0;
  }
  const keys = cloudRecords.map(({ key }) => key);
  await deleteQuarantinedRecords(session, keys);

  let mergedCount = 0;
  for (const [kind, records] of groupBy(cloudRecords, ({ key }) => getKeyKind(key))) {
    if (kind === undefined) {
      for (const record of records) {
        await quarantineRecord(session, record);
      }
    } else if (kind === 'entry') {
      mergedCount += await mergeKind(session, state, kind, records, merges =>
        storeEntryMerges(session, now, merges),
      );
    } else {
      mergedCount += await mergeKind(session, state, kind, records, merges =>
        upsertRecords(session, kind, listRemoteWinners(merges)),
      );
    }
  }
  return mergedCount;
}
