import { getCatalog, getNextSortOrder, updateActivities } from '../../db/repositories/catalog';
import { upsertRecords } from '../../db/repositories/records';
import { applyRateChange, countRateChangeEntries } from '../../db/repositories/unbilledEntries';
import { activities } from '../../db/schema/catalog';
import {
  createActivityDraft,
  createActivityDraftSchema,
  findNameConflict,
  type ActivityDraft,
} from '../../rules/activityDraft';
import { listChildren, type Catalog } from '../../rules/catalog';
import { UserError } from '../../rules/errors';
import { parseRateInput } from '../../rules/money';
import { parseInput } from '../../rules/validation';
import type { Services } from '../context';
import { requirePro } from '../entitlement';
import { createId } from '../ids';
import { requireActivity } from './catalog';
import { setArchived } from './lifecycle';

function assertValidParent(catalog: Catalog, activityId: string, parentId: string) {
  const parent = requireActivity(catalog, parentId);
  if (
    parentId === activityId ||
    parent.parentId !== null ||
    listChildren(catalog, activityId).length > 0
  ) {
    throw new UserError('Subcategories can only be one level deep.');
  }
  if (parent.archived) {
    throw new UserError(`“${parent.name}” is archived, so it can’t take a subcategory.`);
  }
}

/** Lists `activityId` and the subcategories that inherit its rate. */
function listRateTargetIds(catalog: Catalog, activityId: string): string[] {
  const inheritingChildren = listChildren(catalog, activityId).filter(
    child => child.hourlyRateCents === null,
  );
  return [activityId, ...inheritingChildren.map(child => child.id)];
}

/** Counts the entries that `saveActivity` would change with `applyRateSince` set to `since`. */
export function countRepricedEntries(
  { database }: Services,
  activityId: string,
  rateCents: number,
  since: number,
) {
  return database.read(async session => {
    const activityIds = listRateTargetIds(await getCatalog(session), activityId);
    return countRateChangeEntries(session, { activityIds, rateCents, since });
  });
}

/**
 * Applies `changes` to the activity `activityId`, or creates one from them. The result is its id.
 * Unbilled entries that start at or after `applyRateSince` take the activity's rate.
 */
export function saveActivity(
  { database }: Services,
  changes: Partial<ActivityDraft>,
  activityId?: string,
  applyRateSince: number | null = null,
) {
  return database.write(async (session, now) => {
    const catalog = await getCatalog(session);
    const id = activityId === undefined ? createId() : requireActivity(catalog, activityId).id;
    const previous = createActivityDraft(catalog, activityId);
    const draft = parseInput(createActivityDraftSchema(previous.name), { ...previous, ...changes });
    const { name, color, icon, parentId } = draft;
    const hourlyRateCents = parseRateInput(draft.hourlyRate);

    const nameConflict = findNameConflict(catalog, draft, activityId);
    if (nameConflict) {
      throw new UserError(nameConflict);
    }
    if (parentId !== null && parentId !== previous.parentId) {
      await requirePro(session, now, 'subcategories');
      assertValidParent(catalog, id, parentId);
    }
    if (hourlyRateCents !== parseRateInput(previous.hourlyRate)) {
      await requirePro(session, now, 'rates');
    }

    const groupId = parentId === null ? draft.groupId : null;
    const fields = { name, color, icon, parentId, groupId, hourlyRateCents };
    if (activityId === undefined) {
      const sortOrder = await getNextSortOrder(session, activities);
      await upsertRecords(session, 'activity', [
        { ...fields, id, sortOrder, createdAt: now, updatedAt: now },
      ]);
    } else {
      await updateActivities(session, [id], fields);
    }
    if (draft.archived !== previous.archived) {
      await setArchived(session, now, id, draft.archived);
    }
    if (applyRateSince !== null && hourlyRateCents !== null) {
      await requirePro(session, now, 'rates');
      await applyRateChange(session, {
        activityIds: listRateTargetIds(catalog, id),
        rateCents: hourlyRateCents,
        since: applyRateSince,
      });
    }
    return id;
  });
}
