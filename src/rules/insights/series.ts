// Decides which series, if any, an activity's time is drawn in.
import { ACTIVITY_COLORS, DELETED_ACTIVITY_COLOR } from '../../constants/activityColors';
import type { ActivityTotals, Grouping } from '../../types/insights';
import { DELETED_ACTIVITY, expandToActivityIds, getActivity, type Catalog } from '../catalog';

export interface SeriesLabel {
  id: string;
  name: string;
  color: string;
}

const NO_GROUP: SeriesLabel = { id: 'no-group', name: 'No group', color: DELETED_ACTIVITY_COLOR };

/** A group takes a colour by its index, from the second on: the first two are alike when stacked. */
function listGroupLabels(catalog: Catalog): SeriesLabel[] {
  return catalog.groups.map(({ id, name }, index) => ({
    id,
    name,
    color: ACTIVITY_COLORS[(index + 1) % ACTIVITY_COLORS.length]?.value ?? NO_GROUP.color,
  }));
}

function getActivityLabel(catalog: Catalog, activityId: string): SeriesLabel {
  const { id, path, color } = getActivity(catalog, activityId);
  return { id, name: path, color };
}

/** Maps each activity that `filterIds` includes to its series. An empty filter includes all. */
export function mapActivitiesToSeries(
  catalog: Catalog,
  filterIds: readonly string[],
  grouping: Grouping,
): Map<string, SeriesLabel> {
  const includedIds = expandToActivityIds(catalog, filterIds);
  const groupLabels = listGroupLabels(catalog);
  return new Map(
    [...catalog.activities, DELETED_ACTIVITY]
      .filter(({ id }) => filterIds.length === 0 || includedIds.has(id))
      .map(({ id, rootId, groupId }) => [
        id,
        grouping === 'group'
          ? (groupLabels.find(group => group.id === groupId) ?? NO_GROUP)
          : getActivityLabel(catalog, grouping === 'parent' ? rootId : id),
      ]),
  );
}

/** Lists the groupings that can differ from each other in `catalog`. */
export function listGroupings({ activities }: Catalog): Grouping[] {
  const groupings: Grouping[] = ['activity'];
  if (activities.some(activity => activity.parentId !== null)) {
    groupings.push('parent');
  }
  if (activities.some(activity => activity.groupId !== null)) {
    groupings.push('group');
  }
  return groupings;
}

/** Lists the activities to filter by. An archived one is listed if it has time or is selected. */
export function listFilterActivities(
  catalog: Catalog,
  totals: readonly ActivityTotals[],
  filterIds: readonly string[],
): SeriesLabel[] {
  const trackedIds = new Set(totals.flatMap(Object.keys).map(id => getActivity(catalog, id).id));
  return [...catalog.activities, DELETED_ACTIVITY]
    .filter(({ id, archived }) => !archived || trackedIds.has(id) || filterIds.includes(id))
    .map(({ id }) => getActivityLabel(catalog, id));
}

/** Removes the ids of activities and groups that no longer exist. */
export function removeStaleFilterIds(catalog: Catalog, filterIds: readonly string[]): string[] {
  const targets = [...catalog.groups, ...catalog.activities, DELETED_ACTIVITY];
  return filterIds.filter(id => targets.some(target => target.id === id));
}
