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
}
