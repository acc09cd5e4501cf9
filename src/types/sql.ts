export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** The directory that holds the app's SQLite files. */
export interface DatabaseFiles {
  /** Opens the file, creating it if it does not exist. */
  open(fileName: string): Promise<SqlConnection>;
  /** Returns the path by which SQL refers to the file. */
  getPath(fileName: string): string;
  listFiles(): Promise<string[]>;
  /** Rejects if `targetName` exists. */
  copyFile(sourceName: string, targetName: string): Promise<void>;
  /** Rejects if `targetName` exists. */
  moveFile(sourceName: string, targetName: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}
