// A token that changes whenever this connection modifies an activity or a group. Swift modifies
// neither. It is random, not a counter, so a rolled-back value is never reused.
import { sql } from 'drizzle-orm';
import type { SqlConnection } from '../types/sql';
import type { Session } from './session';
import { runStatements } from './transaction';

const NEW_TOKEN = 'hex(randomblob(8))';

export function installCatalogVersion(connection: SqlConnection): Promise<void> {
  const triggers = ['activities', 'activity_groups'].flatMap(table =>
    ['INSERT', 'UPDATE'].map(
      event => `CREATE TEMP TRIGGER catalog_version_${table}_${event} AFTER ${event} ON main.${table}
        BEGIN UPDATE catalog_version SET token = ${NEW_TOKEN}; END`,
    ),
  );
  return runStatements(connection, [
    `CREATE TEMP TABLE catalog_version AS SELECT ${NEW_TOKEN} AS token`,
    ...triggers,
  ]);
}

export async function getCatalogVersion(session: Session): Promise<string | undefined> {
  const [row] = await session.values<[string]>(sql`SELECT token FROM catalog_version`);
  return row?.[0];
}
