import { DELETED_ACTIVITY, expandToActivityIds, type Catalog } from './catalog';

/** Lists every activity that an entry can belong to. */
export function listSelectableActivities(catalog: Catalog) {
  return [...catalog.activities, DELETED_ACTIVITY];
}

/** Lists the values of `Entry.activityId` that are shown as the activity `activityId`. */
export function listStoredActivityIds(catalog: Catalog, activityId: string): string[] {
  return activityId === DELETED_ACTIVITY.id
    ? [activityId, ...catalog.deletedActivityIds]
    : [activityId];
}

/** Expands a selection to stored activity ids, subcategories included. An empty one means all. */
export function resolveActivitySelection(catalog: Catalog, selectedIds: readonly string[]) {
  const activityIds =
    selectedIds.length === 0
      ? listSelectableActivities(catalog).map(activity => activity.id)
      : [...expandToActivityIds(catalog, selectedIds)];
  return new Set(activityIds.flatMap(id => listStoredActivityIds(catalog, id)));
}
