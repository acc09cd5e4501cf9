import { ENTRY_ERRORS } from '../constants/entryErrors';
import { getCatalog } from '../db/repositories/catalog';
import { findRunningEntry } from '../db/repositories/entries';
import { listPlaces, updatePlace } from '../db/repositories/places';
import { findLiveRecord, upsertRecords } from '../db/repositories/records';
import type { Session } from '../db/session';
import { getActivity, type Catalog } from '../rules/catalog';
import { UserError } from '../rules/errors';
import {
  createPlaceDraft,
  getPlaceLimitError,
  parsePlaceDraft,
  type PlaceDraft,
} from '../rules/placeDraft';
import {
  getGlobalPauseReason,
  getPlaceStates,
  type GlobalPauseReason,
  type PlaceState,
} from '../rules/placeStatus';
import type { Services } from './context';
import { isProActive, requirePro } from './entitlement';
import { createId } from './ids';

export interface PlacesOverview {
  places: PlaceState[];
  globalPauseReason: GlobalPauseReason | null;
  /** The place that started the running timer. */
  runningPlaceId: string | null;
}

export interface PlaceEditorState {
  catalog: Catalog;
  draft: PlaceDraft;
}

export async function loadPlaces({ database, devices }: Services): Promise<PlacesOverview> {
  const status = await devices.regionMonitor.getStatus();
  return database.read(async (session, now) => {
    const globalPauseReason = getGlobalPauseReason(status, await isProActive(session, now));
    const places = await listPlaces(session);
    const catalog = await getCatalog(session);
    return {
      places: getPlaceStates(places, catalog, globalPauseReason, status.failedPlaceIds),
      globalPauseReason,
      runningPlaceId: (await findRunningEntry(session))?.placeId ?? null,
    };
  });
}

async function getPlaceDraft(session: Session, placeId: string | undefined): Promise<PlaceDraft> {
  if (placeId === undefined) {
    return createPlaceDraft(null);
  }
  const place = await findLiveRecord(session, 'place', placeId);
  if (!place) {
    throw new UserError('This place has been deleted.');
  }
  return createPlaceDraft(place);
}

export function loadPlaceEditor(
  { database }: Services,
  placeId: string | undefined,
): Promise<PlaceEditorState> {
  return database.read(async session => ({
    catalog: await getCatalog(session),
    draft: await getPlaceDraft(session, placeId),
  }));
}

/** Applies `changes` to the place `placeId`, or creates one from them. The result is its id. */
export function savePlace({ database }: Services, changes: Partial<PlaceDraft>, placeId?: string) {
  return database.write(async (session, now) => {
    await requirePro(session, now, 'places');
    const previous = await getPlaceDraft(session, placeId);
    const fields = parsePlaceDraft({ ...previous, ...changes });
    const activity = getActivity(await getCatalog(session), fields.activityId);
    if (activity.archived && fields.activityId !== previous.activityId) {
      throw new UserError(ENTRY_ERRORS.activityUnavailable);
    }
    if (placeId !== undefined) {
      await updatePlace(session, placeId, fields);
      return placeId;
    }

    const limitError = getPlaceLimitError((await listPlaces(session)).length);
    if (limitError) {
      throw new UserError(limitError);
    }
    const id = createId();
    await upsertRecords(session, 'place', [{ ...fields, id, updatedAt: now }]);
    return id;
  });
}

/** Needs no Pro. A timer that the place started keeps running. */
export function deletePlace({ database }: Services, placeId: string) {
  return database.write(session => updatePlace(session, placeId, { deleted: true }));
}
