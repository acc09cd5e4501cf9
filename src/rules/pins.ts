import { MAX_PINNED_ACTIVITIES } from '../constants/limits';
import {
  getActivity,
  listUnarchivedActivities,
  type Catalog,
  type CatalogActivity,
} from './catalog';

/** Skips pins that cannot be timed, which concurrent edits on two phones can leave. */
export function listPinnedActivities(catalog: Catalog, pinnedIds: string[]): CatalogActivity[] {
  return [...new Set(pinnedIds)]
    .map(id => getActivity(catalog, id))
    .filter(activity => !activity.archived)
    .slice(0, MAX_PINNED_ACTIVITIES);
}

/** Lists the pinned activities or, with none, the first tiles of the Track tab. */
export function listWidgetActivities(catalog: Catalog, pinnedIds: string[]): CatalogActivity[] {
  const pinned = listPinnedActivities(catalog, pinnedIds);
  if (pinned.length > 0) {
    return pinned;
  }
  return listUnarchivedActivities(catalog)
    .filter(activity => activity.parentId === null)
    .slice(0, MAX_PINNED_ACTIVITIES);
}
