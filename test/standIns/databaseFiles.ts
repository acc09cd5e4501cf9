import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { createId } from '../../src/services/ids';
import type { DatabaseFiles } from '../../src/types/sql';
import { runQuery } from './wasmQuery';

export interface MemoryDatabaseFiles extends DatabaseFiles {
  /** Runs before each statement. Throwing from it fails that statement. */
  beforeQuery?(sql: string): void;
  /** Replaces a file's content, for example to corrupt it. */
  writeFile(fileName: string, bytes: Uint8Array): void;
}

/** Real SQLite files in the WebAssembly module's in-memory file system. They survive a reopen. */
export function createMemoryDatabaseFiles(sqlite3: Sqlite3Static): MemoryDatabaseFiles {
  // The module exposes no directory operations, so this map is the directory.
  const pathsByName = new Map<string, string>();

  function getPath(fileName: string): string {
    const path = pathsByName.get(fileName) ?? `/${createId()}`;
    pathsByName.set(fileName, path);
    return path;
  }

  const databaseFiles: MemoryDatabaseFiles = {
    async open(fileName) {
      const database = new sqlite3.oo1.DB(getPath(fileName), 'c');
      return {
        async query(sql, params) {
          databaseFiles.beforeQuery?.(sql);
          return runQuery(sqlite3, database, sql, params);
        },
        close: async () => database.close(),
      };
    },
    getPath,
    listFiles: async () => [...pathsByName.keys()],
    async copyFile(sourceName, targetName) {
      const source = new sqlite3.oo1.DB(getPath(sourceName), 'w');
      runQuery(sqlite3, source, 'VACUUM INTO ?', [getPath(targetName)]);
      source.close();
    },
    async moveFile(sourceName, targetName) {
      if (pathsByName.has(targetName)) {
        throw new Error(`moveFile: targetName "${targetName}" already exists`);
      }
      pathsByName.set(targetName, getPath(sourceName));
      pathsByName.delete(sourceName);
    },
    async deleteFile(fileName) {
      pathsByName.delete(fileName);
    },
    writeFile(fileName, bytes) {
      // The library refuses an array from Jest's realm, so the bytes pass through its heap.
      const pointer = sqlite3.wasm.alloc(bytes.length);
      const heapBytes = sqlite3.wasm.heap8u().subarray(pointer, pointer + bytes.length);
      heapBytes.set(bytes);
      sqlite3.capi.sqlite3_js_posix_create_file(getPath(fileName), heapBytes.slice());
      sqlite3.wasm.dealloc(pointer);
    },
  };
  return databaseFiles;
}
