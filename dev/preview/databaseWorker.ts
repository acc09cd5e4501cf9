import sqlite3InitModule, { type Database } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../src/types/sql';
import { runQuery } from '../../test/standIns/wasmQuery';

async function createHandlers() {
  const sqlite3 = await sqlite3InitModule();
  const pool = await sqlite3.installOpfsSAHPoolVfs({ initialCapacity: 32 });
  const databases = new Map<string, Database>();

  return {
    open(fileName: string) {
      databases.set(fileName, new pool.OpfsSAHPoolDb(`/${fileName}`));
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
    deleteAllFiles() {
      pool.getFileNames().forEach(path => pool.unlink(path));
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
