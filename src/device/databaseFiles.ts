import { open } from '@op-engineering/op-sqlite';
import BlobUtil from 'react-native-blob-util';
import type { DatabaseFiles, SqlValue } from '../types/sql';

/** The App Group container, which op-sqlite resolves from `OPSQLite_AppGroup` in Info.plist. */
let directory: string | undefined;

function getPath(fileName: string): string {
  if (directory === undefined) {
    throw new Error(`Cannot resolve "${fileName}" before a database has been opened`);
  }
  return directory + fileName;
}

export const databaseFiles: DatabaseFiles = {
  async open(fileName) {
    const database = open({ name: fileName });
    directory = database.getDbPath().slice(0, -fileName.length);
    return {
      query: async (sql, params) =>
        (await database.executeRaw(sql, params)).rawRows as SqlValue[][],
      close: async () => database.close(),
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
