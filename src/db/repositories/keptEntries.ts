// Remembers which entries of "Deleted activity" came from which activity, in synced settings, so
// that restoring the activity on any phone takes them back.
import { sql } from 'drizzle-orm';
import * as v from 'valibot';
import { DELETED_ACTIVITY_ID } from '../../constants/database';
import { HEALTH_SETTING_PREFIX } from '../../constants/sync';
import { splitIntoChunks } from '../../rules/collections';
import type { SettingDefinition } from '../../rules/settings';
import type { Activity } from '../../types/records';
import { isOneOf, type Session } from '../session';
import { listEntryIdsOf, selectEntryIds, updateEntries } from './entries';
import { getSetting, putSetting } from './settings';

/** Keeps each setting far below iCloud's limit of 1 MB per record. */
const IDS_PER_SETTING = 1000;

type ActivityDeletion = Pick<Activity, 'id' | 'deletedAt'>;

function getListKey({ id, deletedAt }: ActivityDeletion): string {
  return `keptEntries:${id}:${deletedAt}`;
}

function defineChunkSetting(listKey: string, chunkIndex: number): SettingDefinition<string[]> {
  return {
    key: `${listKey}:${chunkIndex}`,
    scope: 'synced',
    schema: v.array(v.string()),
    defaultValue: [],
  };
}

async function listChunks(session: Session, listKey: string): Promise<string[][]> {
  const chunks: string[][] = [];
  let chunk = await getSetting(session, defineChunkSetting(listKey, 0));
  while (chunk.length > 0) {
    chunks.push(chunk);
    chunk = await getSetting(session, defineChunkSetting(listKey, chunks.length));
  }
  return chunks;
}

async function appendIds(session: Session, now: number, listKey: string, ids: readonly string[]) {
  const firstIndex = (await listChunks(session, listKey)).length;
  for (const [index, chunk] of splitIntoChunks(ids, IDS_PER_SETTING).entries()) {
    await putSetting(session, defineChunkSetting(listKey, firstIndex + index), chunk, now);
  }
}

/** Moves entries of a deleted activity to "Deleted activity". */
export async function keepEntries(
  session: Session,
  now: number,
  deletion: ActivityDeletion,
  entryIds: readonly string[],
): Promise<void> {
  const listKey = getListKey(deletion);
  const isKept = isOneOf(sql`id`, entryIds);
  const healthIds = await selectEntryIds(session, sql`${isKept} AND source = 'health'`);
  const otherIds = await selectEntryIds(session, sql`${isKept} AND source <> 'health'`);
  await appendIds(session, now, HEALTH_SETTING_PREFIX + listKey, healthIds);
  await appendIds(session, now, listKey, otherIds);
  await updateEntries(session, entryIds, { activityId: DELETED_ACTIVITY_ID });
}

/** Lists the kept entries that the user has not since moved or deleted. */
export async function listKeptEntryIds(
  session: Session,
  deletion: ActivityDeletion,
): Promise<string[]> {
  const listKey = getListKey(deletion);
  const healthChunks = await listChunks(session, HEALTH_SETTING_PREFIX + listKey);
  const keptIds = new Set([...healthChunks, ...(await listChunks(session, listKey))].flat());
  return keptIds.size === 0
    ? []
    : (await listEntryIdsOf(session, DELETED_ACTIVITY_ID)).filter(id => keptIds.has(id));
}
