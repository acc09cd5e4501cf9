import { getCatalog, updateActivities } from '../../db/repositories/catalog';
import {
  countEntriesOf,
  findRunningEntry,
  listEntryIdsOf,
  partitionByInvoice,
  softDeleteEntries,
} from '../../db/repositories/entries';
import { keepEntries } from '../../db/repositories/keptEntries';
import {
  deactivateGoalsOf,
  deleteGoalsOf,
  deletePlacesOf,
  unlinkReminders,
  unpinActivities,
} from '../../db/repositories/references';
import type { Session } from '../../db/session';
import { listChildren } from '../../rules/catalog';
import type { Services } from '../context';
import { stopRunningEntry } from '../timer';
import { requireActivity } from './catalog';

/** Stops the timer of activities that can no longer be timed, and removes shortcuts to them. */
async function detachActivities(session: Session, now: number, activityIds: string[]) {
  const running = await findRunningEntry(session);
  if (running && activityIds.includes(running.activityId)) {
    await stopRunningEntry(session, now);
  }
  await unlinkReminders(session, activityIds);
  await unpinActivities(session, activityIds, now);
}

/** Archiving includes the subcategories. Unarchiving a subcategory includes its parent. */
export async function setArchived(
  session: Session,
  now: number,
  activityId: string,
  archived: boolean,
) {
  const catalog = await getCatalog(session);
  const { rootId } = requireActivity(catalog, activityId);
  const activityIds = [activityId, ...listChildren(catalog, activityId).map(child => child.id)];
  if (archived) {
    await detachActivities(session, now, activityIds);
    await deactivateGoalsOf(session, activityIds);
  }
  await updateActivities(session, archived ? activityIds : [rootId, ...activityIds], { archived });
}

export function unarchiveActivity({ database }: Services, activityId: string) {
  return database.write((session, now) => setArchived(session, now, activityId, false));
}

export function countActivityEntries({ database }: Services, activityId: string) {
  return database.read(session => countEntriesOf(session, [activityId]));
}

/**
 * Subcategories become top-level activities, with the group and rate that they inherited. Invoiced
 * entries are kept under either `entryPolicy`.
 */
export function deleteActivity(
  { database }: Services,
  activityId: string,
  entryPolicy: 'keepEntries' | 'deleteEntries',
) {
  return database.write(async (session, now) => {
    const catalog = await getCatalog(session);
    const activity = requireActivity(catalog, activityId);
    await detachActivities(session, now, [activityId]);
    await deleteGoalsOf(session, [activityId]);
    await deletePlacesOf(session, [activityId]);
    for (const child of listChildren(catalog, activityId)) {
      await updateActivities(session, [child.id], {
        parentId: null,
        groupId: activity.groupId,
        hourlyRateCents: child.hourlyRateCents ?? activity.hourlyRateCents,
      });
    }
    if (entryPolicy === 'deleteEntries') {
      const entryIds = await listEntryIdsOf(session, activityId);
      const { uninvoicedIds } = await partitionByInvoice(session, entryIds);
      await softDeleteEntries(session, uninvoicedIds, now);
    }
    const keptIds = await listEntryIdsOf(session, activityId);
    await keepEntries(session, now, { id: activityId, deletedAt: now }, keptIds);
    await updateActivities(session, [activityId], { deleted: true, deletedAt: now });
  });
}
