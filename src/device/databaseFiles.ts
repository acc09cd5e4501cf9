import { open } from '@op-engineering/op-sqlite';
import BlobUtil from 'react-native-blob-util';
import { getRootMessage } from '../rules/errors';
import type { DatabaseFiles, SqlValue } from '../types/sql';

/** The App Group container, which op-sqlite resolves from `OPSQLite_AppGroup` in Info.plist. */
let directory: string | undefined;

function getPath(fileName: string): string {
  if (directory === undefined) {
    throw new Error(`Cannot resolve "${fileName}" before a database has been opened`);
  }
  return directory + fileName;
}

/** op-sqlite puts SQLite's message between its own context and the result codes. */
const WRAPPED_MESSAGE = /^\[op-sqlite\] [^:]+: (.*) \(code \d+, extended code \d+\)$/s;

/** A procedure's rejection is shown to the user, so the message must be SQLite's own. */
function throwSqliteError(error: unknown): never {
  throw new Error(getRootMessage(error).replace(WRAPPED_MESSAGE, '$1'));
}

export const databaseFiles: DatabaseFiles = {
  async open(fileName) {
    const database = open({ name: fileName });
    directory = database.getDbPath().slice(0, -fileName.length);
    return {
      query: (sql, params) =>
        database
          .executeRaw(sql, params)
          .then(({ rawRows }) => rawRows as SqlValue[][], throwSqliteError),
      async close() {
        // op-sqlite interrupts the connection as it closes, which cancels SQLite's final checkpoint
        // and leaves committed data only in the `-wal` file. A damaged file must still close.
        await database.executeRaw('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
        database.close();
      },
    };
  },
  getPath,
  listFiles: async () => BlobUtil.fs.ls(getPath('')),
  async copyFile(sourceName, targetName) {
    await BlobUtil.fs.cp(getPath(sourceName), getPath(targetName));
  },
  async moveFile(sourceName, targetName) {
    await BlobUtil.fs.mv(getPath(sourceName), getPath(targetName));
  },
  deleteFile: async fileName => BlobUtil.fs.unlink(getPath(fileName)),
};
