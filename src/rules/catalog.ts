import { DELETED_ACTIVITY_COLOR } from '../constants/activityColors';
import { DELETED_ACTIVITY_ID } from '../constants/database';
import type { Activity, Group } from '../types/records';
import { groupBy } from './collections';

export const PATH_SEPARATOR = ' › ';

export interface CatalogActivity extends Activity {
  /** "Parent › Child" for a subcategory, otherwise the name. */
  path: string;
  /** The parent's id for a subcategory, otherwise the activity's own. */
  rootId: string;
}

/** All live activities and groups, with references resolved. */
export interface Catalog {
  groups: Group[];
  /** In display order, archived ones included: by group, with each parent before its children. */
  activities: CatalogActivity[];
  activitiesById: Map<string, CatalogActivity>;
  /** An entry keeps such an id if the phone that deleted the activity did not have the entry. */
  deletedActivityIds: string[];
}

export const DELETED_ACTIVITY: CatalogActivity = {
  id: DELETED_ACTIVITY_ID,
  rootId: DELETED_ACTIVITY_ID,
  name: 'Deleted activity',
  path: 'Deleted activity',
  color: DELETED_ACTIVITY_COLOR,
  icon: 'archive',
  groupId: null,
  parentId: null,
  hourlyRateCents: null,
  archived: true,
  sortOrder: Number.MAX_SAFE_INTEGER,
  createdAt: 0,
  updatedAt: 0,
  deleted: false,
  deletedAt: null,
};

/**
 * Builds the catalog from records in sort order. Concurrent edits on two phones can leave a
 * dangling or nested reference: such an activity is listed as top-level or ungrouped. A
 * subcategory's `groupId` is resolved to its parent's.
 */
export function buildCatalog(allActivities: Activity[], groups: Group[]): Catalog {
  const activities = allActivities.filter(activity => !activity.deleted);
  const activityIds = new Set<string | null>(activities.map(activity => activity.id));
  const groupIds = new Set<string | null>(groups.map(group => group.id));
  const topLevelIds = new Set<string | null>(
    activities.filter(activity => !activityIds.has(activity.parentId)).map(activity => activity.id),
  );
  const byParentId = groupBy(activities, ({ parentId }) =>
    topLevelIds.has(parentId) ? parentId : null,
  );
  const rootsByGroupId = groupBy(byParentId.get(null) ?? [], ({ groupId }) =>
    groupIds.has(groupId) ? groupId : null,
  );

  const ordered: CatalogActivity[] = [];
  for (const groupId of [null, ...groupIds]) {
    for (const root of rootsByGroupId.get(groupId) ?? []) {
      ordered.push({ ...root, groupId, parentId: null, rootId: root.id, path: root.name });
      for (const child of byParentId.get(root.id) ?? []) {
        ordered.push({
          ...child,
          groupId,
          rootId: root.id,
          path: root.name + PATH_SEPARATOR + child.name,
        });
      }
    }
  }
  return {
    groups,
    activities: ordered,
    activitiesById: new Map(ordered.map(activity => [activity.id, activity])),
    deletedActivityIds: allActivities.filter(({ deleted }) => deleted).map(({ id }) => id),
  };
}

/** Falls back to "Deleted activity", which also covers an entry synced ahead of its activity. */
export function getActivity(catalog: Catalog, activityId: string): CatalogActivity {
  return catalog.activitiesById.get(activityId) ?? DELETED_ACTIVITY;
}

export function listUnarchivedActivities(catalog: Catalog): CatalogActivity[] {
  return catalog.activities.filter(activity => !activity.archived);
}

export function listChildren(catalog: Catalog, parentId: string): CatalogActivity[] {
  return catalog.activities.filter(activity => activity.parentId === parentId);
}

/** Lists the unarchived activities that `activity` can be reordered among, itself included. */
export function listSiblings(catalog: Catalog, activity: CatalogActivity): CatalogActivity[] {
  return listUnarchivedActivities(catalog).filter(
    other => other.parentId === activity.parentId && other.groupId === activity.groupId,
  );
}

/** Expands activity and group ids to the ids of all activities that count towards them. */
export function expandToActivityIds(catalog: Catalog, targetIds: readonly string[]): Set<string> {
  const targets = new Set<string | null>(targetIds);
  const members = [...catalog.activities, DELETED_ACTIVITY].filter(
    ({ id, rootId, groupId }) => targets.has(id) || targets.has(rootId) || targets.has(groupId),
  );
  return new Set(members.map(activity => activity.id));
}
