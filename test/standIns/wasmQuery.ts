import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../src/types/sql';

const INT32_LIMIT = 2 ** 31;
const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

/** Runs one statement on the WebAssembly build of SQLite, converting values as op-sqlite does. */
export function runQuery(
  { capi, wasm }: Sqlite3Static,
  database: Database,
  sql: string,
  params: SqlValue[] = [],
): SqlValue[][] {
  const statement = database.prepare(sql);
  const pointer = statement.pointer as number;

  /** `capi.sqlite3_column_text` would find the length by scanning the bytes in JavaScript. */
  function readText(index: number): string {
    const start = capi.sqlite3_column_blob(pointer, index);
    const end = start + capi.sqlite3_column_bytes(pointer, index);
    return textDecoder.decode(wasm.heap8u().subarray(start, end));
  }

  function readColumn(index: number): SqlValue {
    const type = capi.sqlite3_column_type(pointer, index);
    if (type === capi.SQLITE_NULL) {
      return null;
    }
    return type === capi.SQLITE_TEXT ? readText(index) : capi.sqlite3_column_double(pointer, index);
  }

  try {
    params.forEach((value, index) => {
      // op-sqlite binds a number outside the 32-bit range as REAL, which affects division.
      if (typeof value === 'number' && Math.abs(value) >= INT32_LIMIT) {
        capi.sqlite3_bind_double(pointer, index + 1, value);
      } else {
        statement.bind(index + 1, value);
      }
    });
    const columnIndexes = Array.from({ length: statement.columnCount }, (_, index) => index);
    const rows: SqlValue[][] = [];
    while (statement.step()) {
      rows.push(columnIndexes.map(readColumn));
    }
    return rows;
  } finally {
    statement.finalize();
  }
}
