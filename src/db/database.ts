import { DATABASE_FILE_NAME } from '../constants/database';
import { createTaskQueue } from '../rules/taskQueue';
import type { Devices } from '../types/devices';
import type { SqlConnection } from '../types/sql';
import { installCatalogVersion } from './catalogVersion';
import { beginChange, endChange, installJournal } from './journal';
import { migrateSchema, readSchemaVersion, SCHEMA_VERSION } from './migrate';
import { createSession, type Session } from './session';
import { createSnapshot } from './snapshots';
import { runStatements, runTransaction } from './transaction';

/**
 * Why query results may be stale: a tracked write, a write from Swift, records pulled from iCloud,
 * a return to the foreground, or a change of environment (midnight, time zone, entitlement).
 */
export type ChangeCause = 'write' | 'external' | 'sync' | 'foreground' | 'environment';

/** `now` is read once, when the operation is requested. */
export type Operation<Result> = (session: Session, now: number) => Promise<Result>;

export interface WriteResult<Result = void> {
  result: Result;
  /** Identifies the change for `undoChange`. Null if no record was modified. */
  changeId: number | null;
}

/** Operations run one at a time. Awaiting one from inside another deadlocks: pass `session` on. */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /**
   * A long read on its own connection, so that it delays no `read` or `write`. It sees every write
   * that was requested before it. Such reads have their own queue.
   */
  readConcurrently<Result>(operation: Operation<Result>): Promise<Result>;
  /** The write path: one transaction that stamps, journals and announces what it modifies. */
  write<Result>(operation: Operation<Result>): Promise<WriteResult<Result>>;
  /** A transaction with no stamping, undo or announcement, for pulled records and local state. */
  writeUntracked<Result>(operation: Operation<Result>): Promise<Result>;
  announceChange(cause: ChangeCause): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (cause: ChangeCause) => void): () => void;
  close(): Promise<void>;
}

type DatabaseDevices = Pick<Devices, 'clock' | 'backgroundTasks' | 'databaseFiles'>;

/** Opens and migrates the file. If that fails, it is closed with its data unchanged. */
async function openConnection(
  fileName: string,
  { clock, databaseFiles }: DatabaseDevices,
): Promise<SqlConnection> {
  const connection = await databaseFiles.open(fileName);
  try {
    await connection.query('PRAGMA busy_timeout = 5000');
    const version = await readSchemaVersion(connection);
    if (fileName === DATABASE_FILE_NAME && version > 0 && version < SCHEMA_VERSION) {
      await createSnapshot(createSession(connection), databaseFiles, 'migration', clock.getTime());
    }
    await runStatements(connection, ['PRAGMA journal_mode = WAL', 'PRAGMA synchronous = FULL']);
    await migrateSchema(connection, version);
    await installJournal(connection);
    await installCatalogVersion(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export async function openDatabase(fileName: string, devices: DatabaseDevices): Promise<Database> {
  const { clock, backgroundTasks, databaseFiles } = devices;
  const connection = await backgroundTasks.runTask(() => openConnection(fileName, devices));
  const session = createSession(connection);
  const enqueueTask = createTaskQueue();
  const enqueueConcurrentRead = createTaskQueue();
  const listeners = new Set<(cause: ChangeCause) => void>();
  let lastChangeId = 0;

  function announceChange(cause: ChangeCause) {
    listeners.forEach(listener => listener(cause));
  }

  function writeUntracked<Result>(operation: Operation<Result>): Promise<Result> {
    const now = clock.getTime();
    // iOS terminates an app that is suspended while it holds a lock in the App Group.
    return backgroundTasks.runTask(() =>
      enqueueTask(() => runTransaction(connection, () => operation(session, now))),
    );
  }

  return {
    read(operation) {
      const now = clock.getTime();
      return enqueueTask(() => operation(session, now));
    },
    readConcurrently(operation) {
      const now = clock.getTime();
      const earlierOperations = enqueueTask(async () => undefined);
      return enqueueConcurrentRead(async () => {
        await earlierOperations;
        const readConnection = await databaseFiles.open(fileName);
        try {
          return await operation(createSession(readConnection), now);
        } finally {
          await readConnection.close();
        }
      });
    },
    async write(operation) {
      const changeId = ++lastChangeId;
      const outcome = await writeUntracked(async (_session, now) => {
        await beginChange(connection, changeId, now);
        const result = await operation(session, now);
        const hasChanges = await endChange(connection, changeId);
        return { result, changeId: hasChanges ? changeId : null };
      });
      announceChange('write');
      return outcome;
    },
    writeUntracked,
    announceChange,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueueConcurrentRead(() => enqueueTask(() => connection.close())),
  };
}
