import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '../types/sql';

/** A Drizzle handle. It is valid only inside the `read` or `write` callback that received it. */
export type Session = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'run' | 'values'
>;

// drizzle-orm/op-sqlite is incompatible with op-sqlite 19, so every platform uses the proxy driver.
export function createSession(connection: SqlConnection): Session {
  return drizzle(async (statement, params, method) => {
    const rows = await connection.query(statement, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

/** Runs a query that returns one JSON value. One string reaches JavaScript faster than many rows. */
export async function selectJson<Value>(session: Session, query: SQL): Promise<Value> {
  const [row] = await session.values<[string]>(query);
  if (!row) {
    throw new Error('selectJson: the query returned 0 rows, expected 1');
  }
  return JSON.parse(row[0]);
}

/** Like `inArray`, but with one bound parameter, so the length of `values` is unlimited. */
export function isOneOf(expression: SQLWrapper, values: Iterable<string | number>): SQL {
  return sql`${expression} IN (SELECT value FROM json_each(${JSON.stringify([...values])}))`;
}

/** SQLite uses a partial index only if the query repeats its condition with a literal. */
export function isLive(table: { deleted: SQLWrapper }): SQL {
  return sql`${table.deleted} = 0`;
}
