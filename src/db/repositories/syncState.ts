import { asc, count, gt } from 'drizzle-orm';
import { SYNC_STATE, type SyncState } from '../../rules/sync/state';
import type { CloudRecord } from '../../types/cloud';
import { quarantinedRecords } from '../schema/sync';
import { isOneOf, type Session } from '../session';
import { getSetting, putSetting } from './settings';

export function getSyncState(session: Session): Promise<SyncState> {
  return getSetting(session, SYNC_STATE);
}

export async function updateSyncState(session: Session, now: number, changes: Partial<SyncState>) {
  await putSetting(session, SYNC_STATE, { ...(await getSyncState(session)), ...changes }, now);
}

/** Makes the next pull fetch every record, and then upload those that iCloud lacks. */
export async function beginSyncEpoch(session: Session, now: number) {
  const { epoch } = await getSyncState(session);
  await updateSyncState(session, now, { token: null, epoch: epoch + 1, deferredRecords: [] });
  await session.delete(quarantinedRecords);
}

export async function quarantineRecord(session: Session, record: CloudRecord) {
  await session.insert(quarantinedRecords).values(record);
}

export async function deleteQuarantinedRecords(session: Session, keys: string[]) {
  await session.delete(quarantinedRecords).where(isOneOf(quarantinedRecords.key, keys));
}

export function listQuarantinedRecords(session: Session, afterKey: string, limit: number) {
  return session
    .select()
    .from(quarantinedRecords)
    .where(gt(quarantinedRecords.key, afterKey))
    .orderBy(asc(quarantinedRecords.key))
    .limit(limit);
}

export async function countQuarantinedRecords(session: Session): Promise<number> {
  const [row] = await session.select({ total: count() }).from(quarantinedRecords);
  return row?.total ?? 0;
}
