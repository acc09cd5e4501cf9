import migrations from '../../drizzle/migrations.json';
import type { SqlConnection } from '../types/sql';
import { PLACE_ROUTINES } from './routines/places';
import { INVOICES_ROUTINES } from './routines/invoices';
import { SEARCH_ROUTINES } from './routines/search';
import { SYNC_ROUTINES } from './routines/sync';
import { TIMER_ROUTINES } from './routines/timer';
import { TOTALS_ROUTINES } from './routines/totals';
import { runStatements, runTransaction } from './transaction';

export const SCHEMA_VERSION = migrations.length;

/** The views and triggers of the current version. They hold no data, so they are replaced whole. */
const ROUTINES = [
  ...TIMER_ROUTINES,
  ...PLACE_ROUTINES,
  ...TOTALS_ROUTINES,
  ...SEARCH_ROUTINES,
  ...SYNC_ROUTINES,
  ...INVOICES_ROUTINES,
];

export class NewerSchemaError extends Error {
  constructor(version: number) {
    super(`Database user_version ${version} exceeds the supported version ${SCHEMA_VERSION}`);
  }
}

/** Throws NewerSchemaError if a newer app version wrote the file. Does not modify the file. */
export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.query('PRAGMA user_version');
  const version = Number(row?.[0]);
  if (version > SCHEMA_VERSION) {
    throw new NewerSchemaError(version);
  }
  return version;
}

/** Applies the migrations after `version` and installs the routines, in one transaction. */
export async function migrateSchema(connection: SqlConnection, version: number): Promise<void> {
  const installed = await connection.query(
    "SELECT type, name, sql FROM sqlite_master WHERE type IN ('view', 'trigger')",
  );
  const areRoutinesCurrent =
    installed.length === ROUTINES.length &&
    installed.every(([, , statement]) => ROUTINES.includes(String(statement)));
  if (version === SCHEMA_VERSION && areRoutinesCurrent) {
    return;
  }
  await runTransaction(connection, () =>
    runStatements(connection, [
      ...installed.map(([type, name]) => `DROP ${type} IF EXISTS "${name}"`),
      ...migrations.slice(version).flat(),
      ...ROUTINES,
      `PRAGMA user_version = ${SCHEMA_VERSION}`,
    ]),
  );
}
