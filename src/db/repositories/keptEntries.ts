// Remembers which entries of "Deleted activity" came from which activity, in synced settings, so
// that restoring the activity on any phone takes them back.
import * as v from 'valibot';
import { DELETED_ACTIVITY_ID } from '../../constants/database';
import { splitIntoChunks } from '../../rules/collections';
import type { SettingDefinition } from '../../rules/settings';
import type { Activity } from '../../types/records';
import type { Session } from '../session';
import { listEntryIdsOf, updateEntries } from './entries';
import { getSetting, putSetting } from './settings';

/** Keeps each setting far below iCloud's limit of 1 MB per record. */
const IDS_PER_SETTING = 1000;

type ActivityDeletion = Pick<Activity, 'id' | 'deletedAt'>;

function defineChunkSetting(
  { id, deletedAt }: ActivityDeletion,
  chunkIndex: number,
): SettingDefinition<string[]> {
  return {
    key: `keptEntries:${id}:${deletedAt}:${chunkIndex}`,
    scope: 'synced',
    schema: v.array(v.string()),
    defaultValue: [],
  };
}

async function listChunks(session: Session, deletion: ActivityDeletion): Promise<string[][]> {
  const chunks: string[][] = [];
  let chunk = await getSetting(session, defineChunkSetting(deletion, 0));
  while (chunk.length > 0) {
    chunks.push(chunk);
    chunk = await getSetting(session, defineChunkSetting(deletion, chunks.length));
  }
  return chunks;
}

/** Moves entries of a deleted activity to "Deleted activity". */
export async function keepEntries(
  session: Session,
  now: number,
  deletion: ActivityDeletion,
  entryIds: readonly string[],
): Promise<void> {
  const firstIndex = (await listChunks(session, deletion)).length;
  for (const [index, chunk] of splitIntoChunks(entryIds, IDS_PER_SETTING).entries()) {
    await putSetting(session, defineChunkSetting(deletion, firstIndex + index), chunk, now);
  }
  await updateEntries(session, entryIds, { activityId: DELETED_ACTIVITY_ID });
}

/** Lists the kept entries that the user has not since moved or deleted. */
export async function listKeptEntryIds(
  session: Session,
  deletion: ActivityDeletion,
): Promise<string[]> {
  const keptIds = new Set((await listChunks(session, deletion)).flat());
  return keptIds.size === 0
    ? []
    : (await listEntryIdsOf(session, DELETED_ACTIVITY_ID)).filter(id => keptIds.has(id));
}
