import { DELETED_ACTIVITY, expandToActivityIds, type Catalog } from './catalog';

/** Lists every activity that an entry can belong to. */
export function listSelectableActivities(catalog: Catalog) {
  return [...catalog.activities, DELETED_ACTIVITY];
}

/** Expands a selection to activity ids, subcategories included. An empty one means all. */
export function resolveActivitySelection(catalog: Catalog, selectedIds: readonly string[]) {
  return selectedIds.length === 0
    ? new Set(listSelectableActivities(catalog).map(activity => activity.id))
    : expandToActivityIds(catalog, selectedIds);
}
