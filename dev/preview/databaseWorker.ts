import sqlite3InitModule, { type Database } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../src/types/sql';
import { runQuery } from '../../test/standIns/wasmQuery';

async function createHandlers() {
  const sqlite3 = await sqlite3InitModule();
  const pool = await sqlite3.installOpfsSAHPoolVfs({ initialCapacity: 32 });
  const databases = new Map<string, Database>();

  return {
    open(fileName: string) {
      const database = new pool.OpfsSAHPoolDb(`/${fileName}`);
      // This VFS never rolls back a hot journal, and supports WAL only with exclusive locking.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      databases.set(fileName, database);
    },
    query(fileName: string, sql: string, params?: SqlValue[]) {
      const database = databases.get(fileName);
      if (!database) {
        throw new Error(`Database file "${fileName}" is not open`);
      }
      return runQuery(sqlite3, database, sql, params);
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
