import { FREE_GROUP_LIMIT } from '../../constants/limits';
import {
  getCatalog,
  getNextSortOrder,
  updateActivities,
  updateGroup,
} from '../../db/repositories/catalog';
import { upsertRecords } from '../../db/repositories/records';
import { deleteGoalsOf } from '../../db/repositories/references';
import { groups } from '../../db/schema/catalog';
import type { Catalog } from '../../rules/catalog';
import { UserError } from '../../rules/errors';
import { normalizeName } from '../../rules/text';
import { nameSchema, parseInput } from '../../rules/validation';
import type { Services } from '../context';
import { requirePro } from '../entitlement';
import { createId } from '../ids';

function parseGroupName(catalog: Catalog, input: string, groupId?: string): string {
  const name = parseInput(nameSchema, input);
  const conflict = catalog.groups.find(
    group => group.id !== groupId && normalizeName(group.name) === normalizeName(name),
  );
  if (conflict) {
    throw new UserError(`You already have a group called “${conflict.name}”.`);
  }
  return name;
}

/** The result is the new group's id. */
export function createGroup({ database }: Services, input: string) {
  return database.write(async (session, now) => {
    const catalog = await getCatalog(session);
    if (catalog.groups.length >= FREE_GROUP_LIMIT) {
      await requirePro(session, now, 'groups');
    }
    const id = createId();
    const name = parseGroupName(catalog, input);
    const sortOrder = await getNextSortOrder(session, groups);
    await upsertRecords(session, 'group', [{ id, name, sortOrder, updatedAt: now }]);
    return id;
  });
}

export function renameGroup({ database }: Services, groupId: string, input: string) {
  return database.write(async session => {
    const name = parseGroupName(await getCatalog(session), input, groupId);
    await updateGroup(session, groupId, { name });
  });
}

/** The group's activities become ungrouped, and its goals are deleted. */
export function deleteGroup({ database }: Services, groupId: string) {
  return database.write(async session => {
    const members = (await getCatalog(session)).activities.filter(
      activity => activity.groupId === groupId,
    );
    await updateActivities(
      session,
      members.map(activity => activity.id),
      { groupId: null },
    );
    await deleteGoalsOf(session, [groupId]);
    await updateGroup(session, groupId, { deleted: true });
  });
}
