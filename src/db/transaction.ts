import { sql } from 'drizzle-orm';
import type { SqlConnection } from '../types/sql';
import type { Session } from './session';

/** A deferred transaction would fail with BUSY_SNAPSHOT after a write from Swift's connection. */
export async function runTransaction<Result>(
  connection: SqlConnection,
  body: () => Promise<Result>,
): Promise<Result> {
  await connection.query('BEGIN IMMEDIATE');
  try {
    const result = await body();
    await connection.query('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    await connection.query('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Gives several queries one consistent view, without blocking other connections' writes. */
export async function runReadTransaction<Result>(
  session: Session,
  body: () => Promise<Result>,
): Promise<Result> {
  await session.run(sql`BEGIN`);
  try {
    return await body();
  } finally {
    await session.run(sql`ROLLBACK`);
  }
}

export async function runStatements(connection: SqlConnection, statements: readonly string[]) {
  for (const statement of statements) {
    await connection.query(statement);
  }
}
