import { MAX_PINNED_ACTIVITIES } from '../../constants/limits';
import { getCatalog } from '../../db/repositories/catalog';
import { getSetting, putSetting } from '../../db/repositories/settings';
import { listUnarchivedActivities, type CatalogActivity } from '../../rules/catalog';
import { UserError } from '../../rules/errors';
import { listPinnedActivities, listWidgetActivities } from '../../rules/pins';
import { PINNED_ACTIVITY_IDS } from '../../rules/settings';
import type { Services } from '../context';

export interface PinState {
  pinned: CatalogActivity[];
  unpinned: CatalogActivity[];
  widgetActivities: CatalogActivity[];
}

export function loadPinState({ database }: Services): Promise<PinState> {
  return database.read(async session => {
    const catalog = await getCatalog(session);
    const pinnedIds = await getSetting(session, PINNED_ACTIVITY_IDS);
    const pinned = listPinnedActivities(catalog, pinnedIds);
    return {
      pinned,
      unpinned: listUnarchivedActivities(catalog).filter(activity => !pinned.includes(activity)),
      widgetActivities: listWidgetActivities(catalog, pinnedIds),
    };
  });
}

/** Applies `update` inside the transaction, because the screen may be stale. */
function updatePins({ database }: Services, update: (pinnedIds: string[]) => string[]) {
  return database.write(async (session, now) => {
    const pinned = listPinnedActivities(
      await getCatalog(session),
      await getSetting(session, PINNED_ACTIVITY_IDS),
    );
    const pinnedIds = update(pinned.map(activity => activity.id));
    if (pinnedIds.length > MAX_PINNED_ACTIVITIES) {
      throw new UserError(`The widget holds ${MAX_PINNED_ACTIVITIES} activities. Unpin one first.`);
    }
    await putSetting(session, PINNED_ACTIVITY_IDS, pinnedIds, now);
  });
}

export function pinActivity(services: Services, activityId: string) {
  return updatePins(services, pinnedIds => [...new Set([...pinnedIds, activityId])]);
}

export function unpinActivity(services: Services, activityId: string) {
  return updatePins(services, pinnedIds => pinnedIds.filter(id => id !== activityId));
}

export function movePinUp(services: Services, activityId: string) {
  return updatePins(services, pinnedIds => {
    const index = pinnedIds.indexOf(activityId);
    const previousId = pinnedIds[index - 1];
    return previousId === undefined
      ? pinnedIds
      : [...pinnedIds.slice(0, index - 1), activityId, previousId, ...pinnedIds.slice(index + 1)];
  });
}
