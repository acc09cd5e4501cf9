import sqlite3InitModule, { type Database } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../src/types/sql';
import { runQuery } from '../../test/standIns/wasmQuery';

const TRANSACTION_POLL_INTERVAL_MS = 10;

/** After a reload, the previous page's worker can outlive its page and still hold the files. */
function acquireFileLock(): Promise<void> {
  return new Promise(resolve =>
    navigator.locks.request('daystripe-database', () => {
      resolve();
      // The lock is held until this worker exits.
      return new Promise(() => {});
    }),
  );
}

async function createHandlers() {
  const sqlite3 = await sqlite3InitModule();
  await acquireFileLock();
  const pool = await sqlite3.installOpfsSAHPoolVfs({ initialCapacity: 32 });
  const databases = new Map<string, Database>();

  function getDatabase(fileName: string): Database {
    const database = databases.get(fileName);
    if (!database) {
      throw new Error(`Database file "${fileName}" is not open`);
    }
    return database;
  }

  return {
    /** Returns false if the file is already open. */
    open(fileName: string) {
      if (databases.has(fileName)) {
        return false;
      }
      const database = new pool.OpfsSAHPoolDb(`/${fileName}`);
      // This VFS never rolls back a hot journal, and supports WAL only with exclusive locking.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      databases.set(fileName, database);
      return true;
    },
    query(fileName: string, sql: string, params?: SqlValue[]) {
      return runQuery(sqlite3, getDatabase(fileName), sql, params);
    },
    /** Waits until no transaction is open, so that it reads what a second connection would. */
    async queryCommitted(fileName: string, sql: string, params?: SqlValue[]) {
      const { capi } = sqlite3;
      while (capi.sqlite3_txn_state(getDatabase(fileName), 'main') !== capi.SQLITE_TXN_NONE) {
        await new Promise(resolve => setTimeout(resolve, TRANSACTION_POLL_INTERVAL_MS));
      }
      return runQuery(sqlite3, getDatabase(fileName), sql, params);
    },
    close(fileName: string) {
      databases.get(fileName)?.close();
      databases.delete(fileName);
    },
    listFiles: () => pool.getFileNames().map(path => path.slice(1)),
    async copyFile(sourceName: string, targetName: string) {
      await pool.importDb(`/${targetName}`, await pool.exportFile(`/${sourceName}`));
    },
    deleteFile(fileName: string) {
      pool.unlink(`/${fileName}`);
    },
  };
}

export type WorkerHandlers = Awaited<ReturnType<typeof createHandlers>>;

const handlersPromise = createHandlers();

self.onmessage = async ({ data: { requestId, method, args } }) => {
  try {
    const handlers: Record<string, CallableFunction> = await handlersPromise;
    self.postMessage({ requestId, result: await handlers[method]?.(...args) });
  } catch (error) {
    self.postMessage({
      requestId,
      errorMessage: error instanceof Error ? error.message : String(error),
    });
  }
};
