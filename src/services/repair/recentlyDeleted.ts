import { DELETED_ACTIVITY_ID } from '../../constants/database';
import { RESTORABLE_DAY_COUNT } from '../../constants/repair';
import { DAY_MS } from '../../constants/time';
import { getCatalog, updateActivities } from '../../db/repositories/catalog';
import {
  countDeletedEntries,
  groupDeletedEntryIds,
  listDeletedActivities,
  listDeletedEntries,
  listEntryIdsDeletedWith,
  type Deleted,
  type EntryDeletion,
} from '../../db/repositories/deletedRecords';
import { updateEntries } from '../../db/repositories/entries';
import { keepEntries, listKeptEntryIds } from '../../db/repositories/keptEntries';
import type { Session } from '../../db/session';
import type { Catalog } from '../../rules/catalog';
import { groupBy, sumValues } from '../../rules/collections';
import { findNameConflict } from '../../rules/activityDraft';
import { UserError } from '../../rules/errors';
import type { Activity, Entry } from '../../types/records';
import type { Services } from '../context';

export type DeletedRow =
  | { type: 'heading'; key: string; deletedAt: number; entryCount: number }
  | { type: 'activity'; key: string; activity: Deleted<Activity>; entryCount: number }
  | { type: 'entry'; key: string; entry: Deleted<Entry> };

export interface RecentlyDeleted {
  catalog: Catalog;
  /** A heading for each deletion, newest first, followed by what it deleted. */
  rows: DeletedRow[];
  hasMore: boolean;
}

const RESTORED = { deleted: false, deletedAt: null };
const NOT_RESTORABLE_MESSAGE = 'That is no longer in Recently deleted.';

function getRetentionStart(now: number): number {
  return now - RESTORABLE_DAY_COUNT * DAY_MS;
}

async function listReturningEntryIds(session: Session, activity: Deleted<Activity>) {
  const deletedIds = await listEntryIdsDeletedWith(session, activity);
  return deletedIds.concat(await listKeptEntryIds(session, activity));
}

/** Loads all restorable activities and the `entryLimit` entries that were deleted last. */
export function loadRecentlyDeleted(
  { database }: Services,
  entryLimit: number,
): Promise<RecentlyDeleted> {
  return database.read(async (session, now) => {
    const since = getRetentionStart(now);
    const activities = await listDeletedActivities(session, since);
    const entries = await listDeletedEntries(session, since, entryLimit);
    const entryCounts = await countDeletedEntries(session, since);
    const records = [...activities, ...entries].sort((a, b) => b.deletedAt - a.deletedAt);

    const rows: DeletedRow[] = [];
    for (const [deletedAt, group] of groupBy(records, record => record.deletedAt)) {
      const entryCount = entryCounts[deletedAt] ?? 0;
      rows.push({ type: 'heading', key: String(deletedAt), deletedAt, entryCount });
      for (const record of group) {
        if ('activityId' in record) {
          rows.push({ type: 'entry', key: record.id, entry: record });
        } else {
          const { length } = await listReturningEntryIds(session, record);
          rows.push({ type: 'activity', key: record.id, activity: record, entryCount: length });
        }
      }
    }
    const hasMore = sumValues(Object.values(entryCounts)) > entries.length;
    return { catalog: await getCatalog(session), rows, hasMore };
  });
}

/** An entry whose activity has since been deleted returns under "Deleted activity". */
export function restoreEntries({ database }: Services, deletion: EntryDeletion) {
  return database.write(async (session, now) => {
    const since = getRetentionStart(now);
    const groups = Object.entries(await groupDeletedEntryIds(session, since, deletion));
    if (groups.length === 0) {
      throw new UserError(NOT_RESTORABLE_MESSAGE);
    }
    const { activitiesById } = await getCatalog(session);
    const deletedActivities = await listDeletedActivities(session, since);
    for (const [activityId, entryIds] of groups) {
      await updateEntries(session, entryIds, {
        ...RESTORED,
        activityId: activitiesById.has(activityId) ? activityId : DELETED_ACTIVITY_ID,
      });
      const deletedActivity = deletedActivities.find(({ id }) => id === activityId);
      if (deletedActivity) {
        await keepEntries(session, now, deletedActivity, entryIds);
      }
    }
  });
}

/** Restores an activity with the entries that were kept or deleted when it was deleted. */
export function restoreActivity({ database }: Services, activityId: string) {
  return database.write(async (session, now) => {
    const deletedActivities = await listDeletedActivities(session, getRetentionStart(now));
    const activity = deletedActivities.find(({ id }) => id === activityId);
    if (!activity) {
      throw new UserError(NOT_RESTORABLE_MESSAGE);
    }
    const catalog = await getCatalog(session);
    // The former parent may have been deleted or become a subcategory itself.
    const parent = catalog.activities.find(
      ({ id, parentId }) => id === activity.parentId && parentId === null,
    );
    const parentId = parent?.id ?? null;
    const nameConflict = findNameConflict(catalog, { name: activity.name, parentId });
    if (nameConflict) {
      throw new UserError(`${nameConflict} Rename it, then restore this one.`);
    }

    const archived = activity.archived || parent?.archived === true;
    const entryIds = await listReturningEntryIds(session, activity);
    await updateActivities(session, [activityId], { ...RESTORED, parentId, archived });
    await updateEntries(session, entryIds, { ...RESTORED, activityId });
  });
}
