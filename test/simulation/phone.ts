import type { PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { LIFETIME_ENTITLEMENT } from '../../dev/localBilling';
import type { BackupRecord } from '../../src/rules/backupFormat';
import { saveEntitlement } from '../../src/services/entitlement';
import { openServices } from '../../src/services/runtime';
import type { SqlConnection, SqlValue } from '../../src/types/sql';
import { createStandInDevices } from '../standIns/devices';

export const CRASH_MESSAGE = 'Simulated crash';

/** A schedule runs inside one transaction, so the app's own transactions become savepoints. */
const NESTED_STATEMENTS: Record<string, string[]> = {
  BEGIN: ['SAVEPOINT app'],
  'BEGIN IMMEDIATE': ['SAVEPOINT app'],
  COMMIT: ['RELEASE app'],
  ROLLBACK: ['ROLLBACK TO app', 'RELEASE app'],
};

/**
 * The real services on real SQLite. Opening a database and compiling its statements cost more than
 * a schedule does, so a phone caches statements and is reset by a rollback.
 */
export async function openSimulatedPhone(sqlite3: Sqlite3Static) {
  const database = new sqlite3.oo1.DB(':memory:');
  const statements = new Map<string, PreparedStatement>();
  let stepsUntilCrash = Infinity;
  let isInTransaction = false;

  function runCachedStatement(sql: string, params: SqlValue[] = []): SqlValue[][] {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    const rows: SqlValue[][] = [];
    try {
      params.forEach((value, index) => statement.bind(index + 1, value));
      while (statement.step()) {
        rows.push(statement.get([]) as SqlValue[]);
      }
    } finally {
      sqlite3.capi.sqlite3_reset(statement);
    }
    return rows;
  }

  function runStatement(sql: string, params?: SqlValue[]): SqlValue[][] {
    const nestedStatements = NESTED_STATEMENTS[sql];
    if (!nestedStatements) {
      return runCachedStatement(sql, params);
    }
    isInTransaction = sql.startsWith('BEGIN');
    return nestedStatements.flatMap(statement => runCachedStatement(statement));
  }

  /** A step is a statement, a request or a response. After a crash, every step fails. */
  function countStep() {
    if (stepsUntilCrash-- <= 0) {
      throw new Error(CRASH_MESSAGE);
    }
  }

  const connection: SqlConnection = {
    async query(sql, params) {
      countStep();
      return runStatement(sql, params);
    },
    close: async () => database.close(),
  };
  const devices = createStandInDevices(sqlite3, 0);
  devices.databaseFiles.open = async () => connection;
  const services = await openServices(devices);
  await saveEntitlement(services, LIFETIME_ENTITLEMENT);
  database.exec('BEGIN');

  return {
    services,
    devices,
    clockSkewMs: 0,
    lastChangeId: null as number | null,
    backupRecords: [] as BackupRecord[],
    isSyncing: false,
    countStep,
    scheduleCrash(stepCount: number) {
      stepsUntilCrash = stepCount;
    },
    /** Discards the interrupted transaction, as SQLite does when it reopens a file. */
    recoverFromCrash() {
      stepsUntilCrash = Infinity;
      if (isInTransaction) {
        runStatement('ROLLBACK');
      }
    },
    /** Reads the database without counting a step. */
    inspectRows: runCachedStatement,
    resetDatabase() {
      database.exec('ROLLBACK; BEGIN');
    },
  };
}

export type SimulatedPhone = Awaited<ReturnType<typeof openSimulatedPhone>>;
