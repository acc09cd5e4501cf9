import { getCatalog, setSortOrder } from '../../db/repositories/catalog';
import { activities, groups } from '../../db/schema/catalog';
import { listSiblings, type Catalog, type CatalogActivity } from '../../rules/catalog';
import { UserError } from '../../rules/errors';
import type { Services } from '../context';

/** -1 moves towards the start of the list. */
export type MoveDirection = -1 | 1;

export function loadCatalog({ database }: Services): Promise<Catalog> {
  return database.read(getCatalog);
}

export function requireActivity(catalog: Catalog, activityId: string): CatalogActivity {
  const activity = catalog.activitiesById.get(activityId);
  if (!activity) {
    throw new UserError('That activity has been deleted.');
  }
  return activity;
}

function getIdsAfterMove(items: { id: string }[], movedId: string, direction: MoveDirection) {
  const ids = items.map(item => item.id);
  const targetIndex = Math.max(0, ids.indexOf(movedId) + direction);
  const otherIds = ids.filter(id => id !== movedId);
  return [...otherIds.slice(0, targetIndex), movedId, ...otherIds.slice(targetIndex)];
}

export function moveActivity({ database }: Services, activityId: string, direction: MoveDirection) {
  return database.write(async session => {
    const catalog = await getCatalog(session);
    const siblings = listSiblings(catalog, requireActivity(catalog, activityId));
    await setSortOrder(session, activities, getIdsAfterMove(siblings, activityId, direction));
  });
}

export function moveGroup({ database }: Services, groupId: string, direction: MoveDirection) {
  return database.write(async session => {
    const catalog = await getCatalog(session);
    await setSortOrder(session, groups, getIdsAfterMove(catalog.groups, groupId, direction));
  });
}
