import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { createId } from '../../src/services/ids';
import type { DatabaseFiles } from '../../src/types/sql';
import { runQuery } from './wasmQuery';

export interface MemoryDatabaseFiles extends DatabaseFiles {
  /** Runs before each statement. Throwing from it fails that statement. */
  beforeQuery?(sql: string): void;
}

/** Real SQLite files in the WebAssembly module's in-memory file system. They survive a reopen. */
export function createMemoryDatabaseFiles(sqlite3: Sqlite3Static): MemoryDatabaseFiles {
  const pathPrefix = `/${createId()}-`;
  const databaseFiles: MemoryDatabaseFiles = {
    async open(fileName) {
      const database = new sqlite3.oo1.DB(pathPrefix + fileName, 'c');
      return {
        async query(sql, params) {
          databaseFiles.beforeQuery?.(sql);
          return runQuery(sqlite3, database, sql, params);
        },
        close: async () => database.close(),
      };
    },
  };
  return databaseFiles;
}
