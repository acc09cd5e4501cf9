import { listUnarchivedActivities, type Catalog, type CatalogActivity } from './catalog';
import { groupBy, splitIntoChunks } from './collections';
import { normalizeSearchText } from './text';

export type TrackRow =
  | { type: 'heading'; key: string; title: string }
  | { type: 'tiles'; key: string; activities: CatalogActivity[] }
  | { type: 'subcategory'; key: string; activity: CatalogActivity };

const COLUMN_COUNT = 2;

export function filterActivities(
  activities: CatalogActivity[],
  searchText: string,
): CatalogActivity[] {
  const query = normalizeSearchText(searchText);
  return query === ''
    ? activities
    : activities.filter(({ path }) => normalizeSearchText(path).includes(query));
}

/** Arranges the Track grid: a section per group, with subcategories under their parent's row. */
export function buildTrackRows(catalog: Catalog, searchText: string): TrackRow[] {
  const activities = listUnarchivedActivities(catalog);
  const matches = filterActivities(activities, searchText);
  const rootIds = new Set(matches.map(activity => activity.rootId));
  const childrenByParentId = groupBy(matches, activity => activity.parentId);
  const roots = activities.filter(activity => rootIds.has(activity.id));

  const rows: TrackRow[] = [];
  for (const [groupId, members] of groupBy(roots, activity => activity.groupId)) {
    const group = catalog.groups.find(({ id }) => id === groupId);
    if (group) {
      rows.push({ type: 'heading', key: group.id, title: group.name });
    }
    for (const tiles of splitIntoChunks(members, COLUMN_COUNT)) {
      rows.push({ type: 'tiles', key: tiles.map(({ id }) => id).join(), activities: tiles });
      for (const activity of tiles.flatMap(({ id }) => childrenByParentId.get(id) ?? [])) {
        rows.push({ type: 'subcategory', key: activity.id, activity });
      }
    }
  }
  return rows;
}
