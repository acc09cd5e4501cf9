import { open } from '@op-engineering/op-sqlite';
import type { DatabaseFiles, SqlValue } from '../types/sql';

// `OPSQLite_AppGroup` in Info.plist makes the App Group container the default location.
export const databaseFiles: DatabaseFiles = {
  async open(fileName) {
    const database = open({ name: fileName });
    return {
      query: async (sql, params) =>
        (await database.executeRaw(sql, params)).rawRows as SqlValue[][],
      close: async () => database.close(),
    };
  },
};
