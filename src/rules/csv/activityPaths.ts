import {
  DELETED_ACTIVITY,
  getActivity,
  PATH_SEPARATOR,
  type Catalog,
  type CatalogActivity,
} from '../catalog';
import { memoize } from '../memoize';
import { normalizeName } from '../text';

const FALLBACK_ACTIVITY_NAME = 'Imported';
const SEPARATOR_MARK = PATH_SEPARATOR.trim();
const ESCAPED_MARK = SEPARATOR_MARK.repeat(2);

/** The activity that a row is imported into. It may not exist yet. */
export type ActivityTarget = Pick<
  CatalogActivity,
  'id' | 'name' | 'path' | 'parentId' | 'archived'
>;

/** Returns "Parent › Child". A "›" inside a name is doubled, so that it is not read as a separator. */
export function encodeActivityPath(catalog: Catalog, activityId: string): string {
  const { name, parentId } = getActivity(catalog, activityId);
  const names = parentId === null ? [name] : [getActivity(catalog, parentId).name, name];
  return names.map(part => part.replaceAll(SEPARATOR_MARK, ESCAPED_MARK)).join(PATH_SEPARATOR);
}

function toSingleLine(name: string): string {
  return name.replace(/[\t\r\n]+/g, ' ');
}

function decodeName(text: string): string {
  return toSingleLine(text).replaceAll(ESCAPED_MARK, SEPARATOR_MARK).trim();
}

function buildKey(parentId: string | null, name: string): string {
  return `${parentId}/${normalizeName(toSingleLine(name))}`;
}

/** Matches activity cells to the catalog, and collects the activities that must be created. */
export function createActivityMatcher(catalog: Catalog, createId: () => string) {
  const newActivities: ActivityTarget[] = [];
  const targetsByKey = new Map<string, ActivityTarget>();
  const targetIdsByActivityId = new Map<string, string>();

  /** Returns the id that a row exported from `activityId` is imported into. */
  function getTargetId(activityId: string): string {
    return targetIdsByActivityId.get(activityId) ?? DELETED_ACTIVITY.id;
  }

  // Two phones can create the same path offline. The first one stands for both.
  for (const activity of [DELETED_ACTIVITY, ...catalog.activities]) {
    const key = buildKey(activity.parentId && getTargetId(activity.parentId), activity.name);
    const target = targetsByKey.get(key) ?? activity;
    targetsByKey.set(key, target);
    targetIdsByActivityId.set(activity.id, target.id);
  }

  function findOrAddTarget(name: string, parent: ActivityTarget | null): ActivityTarget {
    const parentId = parent?.id ?? null;
    const key = buildKey(parentId, name);
    let target = targetsByKey.get(key);
    if (!target) {
      const path = parent ? parent.name + PATH_SEPARATOR + name : name;
      target = { id: createId(), name, path, parentId, archived: parent?.archived ?? false };
      targetsByKey.set(key, target);
      newActivities.push(target);
    }
    return target;
  }

  function matchCell(cell: string): ActivityTarget {
    const path = cell.trim();
    const separatorIndex = path.indexOf(PATH_SEPARATOR);
    if (separatorIndex < 0) {
      return findOrAddTarget(decodeName(path) || FALLBACK_ACTIVITY_NAME, null);
    }
    const parent = findOrAddTarget(decodeName(path.slice(0, separatorIndex)), null);
    // "Deleted activity" has no record, so it cannot be a parent.
    return parent === DELETED_ACTIVITY
      ? findOrAddTarget(decodeName(path), null)
      : findOrAddTarget(decodeName(path.slice(separatorIndex + PATH_SEPARATOR.length)), parent);
  }

  return { matchCell: memoize(matchCell), getTargetId, newActivities };
}
