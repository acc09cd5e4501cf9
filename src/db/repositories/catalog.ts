import { eq, max, sql } from 'drizzle-orm';
import { buildCatalog, type Catalog } from '../../rules/catalog';
import { getCatalogVersion } from '../catalogVersion';
import { activities, groups } from '../schema/catalog';
import { isOneOf, type Session } from '../session';
import { selectRecords, type NewRecord } from './records';

type SortableTable = typeof activities | typeof groups;

const cachedCatalogs = new WeakMap<Session, { version: string | undefined; catalog: Catalog }>();

/** Nearly every query needs the catalog, so it is cached until it changes. Do not mutate it. */
export async function getCatalog(session: Session): Promise<Catalog> {
  const version = await getCatalogVersion(session);
  const cached = cachedCatalogs.get(session);
  if (cached && cached.version === version) {
    return cached.catalog;
  }
  const catalog = buildCatalog(
    await selectRecords(session, 'activity', sql`ORDER BY sort_order, id`),
    await selectRecords(session, 'group', sql`WHERE deleted = 0 ORDER BY sort_order, id`),
  );
  cachedCatalogs.set(session, { version, catalog });
  return catalog;
}

export async function updateActivities(
  session: Session,
  activityIds: readonly string[],
  changes: Partial<NewRecord<'activity'>>,
): Promise<void> {
  await session.update(activities).set(changes).where(isOneOf(activities.id, activityIds));
}

export async function updateGroup(
  session: Session,
  groupId: string,
  changes: Partial<NewRecord<'group'>>,
) {
  await session.update(groups).set(changes).where(eq(groups.id, groupId));
}

export async function getNextSortOrder(session: Session, table: SortableTable): Promise<number> {
  const [row] = await session.select({ highest: max(table.sortOrder) }).from(table);
  return (row?.highest ?? -1) + 1;
}

/** Sets each record's `sortOrder` to its index in `orderedIds`. */
export async function setSortOrder(session: Session, table: SortableTable, orderedIds: string[]) {
  await session.run(sql`
    UPDATE ${table} SET sort_order = ordered.key
    FROM json_each(${JSON.stringify(orderedIds)}) AS ordered WHERE ${table.id} = ordered.value`);
}

/** Returns the rate that a new entry of the activity copies: its own, or else its parent's. */
export async function getEffectiveRate(
  session: Session,
  activityId: string,
): Promise<number | null> {
  const [row] = await session.values<[number | null]>(
    sql`SELECT rate_cents FROM activity_rates WHERE id = ${activityId}`,
  );
  return row?.[0] ?? null;
}
