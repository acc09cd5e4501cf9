import { MAX_PLACES } from '../constants/places';
import type { MonitoringStatus, Place, Region } from '../types/places';
import { getActivity, type Catalog, type CatalogActivity } from './catalog';

/** A reason that pauses every place. */
export type GlobalPauseReason =
  'proEnded' | 'unavailable' | 'permissionUndetermined' | 'permissionNotAlways' | 'imprecise';

export type PauseReason = GlobalPauseReason | 'activityArchived' | 'overLimit' | 'monitoringFailed';

export interface PlaceState extends Place {
  activity: CatalogActivity;
  /** Null if an arrival starts the activity. */
  pauseReason: PauseReason | null;
}

export function getGlobalPauseReason(
  { permission, isPrecise, isAvailable }: MonitoringStatus,
  isPro: boolean,
): GlobalPauseReason | null {
  if (!isPro) {
    return 'proEnded';
  }
  if (permission === 'undetermined') {
    return 'permissionUndetermined';
  }
  if (permission !== 'always') {
    return 'permissionNotAlways';
  }
  if (!isPrecise) {
    return 'imprecise';
  }
  return isAvailable ? null : 'unavailable';
}

/** Sync and undo can exceed the limit on places, in which case the last ones are paused. */
export function getPlaceStates(
  places: readonly Place[],
  catalog: Catalog,
  globalPauseReason: GlobalPauseReason | null,
  failedPlaceIds: readonly string[],
): PlaceState[] {
  const usablePlaces = places.filter(place => !getActivity(catalog, place.activityId).archived);

  function getPauseReason(place: Place): PauseReason | null {
    if (!usablePlaces.includes(place)) {
      return 'activityArchived';
    }
    if (usablePlaces.indexOf(place) >= MAX_PLACES) {
      return 'overLimit';
    }
    return failedPlaceIds.includes(place.id) ? 'monitoringFailed' : null;
  }

  return places.map(place => ({
    ...place,
    activity: getActivity(catalog, place.activityId),
    pauseReason: globalPauseReason ?? getPauseReason(place),
  }));
}

/**
 * Lists the regions to hand to iOS. A failed place is included for a retry. So is the place whose
 * timer is running after Pro has ended, because its exit must still stop that timer.
 */
export function listMonitoredRegions(
  places: readonly PlaceState[],
  runningPlaceId: string | null,
): Region[] {
  return places
    .filter(
      ({ id, pauseReason }) =>
        pauseReason === null ||
        pauseReason === 'monitoringFailed' ||
        (pauseReason === 'proEnded' && id === runningPlaceId),
    )
    .map(({ id, lat, lng, radiusM }) => ({ id, lat, lng, radiusM }));
}
