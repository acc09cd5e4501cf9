// SQLite has no stored procedures. A view with an INSTEAD OF INSERT trigger acts as one, and lives
// in the database file, so TypeScript and Swift run the same SQL by inserting a row of arguments.

/** Precedes the user-facing message in an error that a procedure raises. */
export const REJECTION_PREFIX = 'rejected: ';

/** In `body`, each parameter is available as `NEW.<parameter>`. */
export function defineProcedure(name: string, parameters: string[], body: string): string[] {
  const columns = parameters.map(parameter => `NULL AS ${parameter}`).join(', ');
  return [
    `CREATE VIEW ${name} AS SELECT ${columns} WHERE 0`,
    `CREATE TRIGGER ${name}_body INSTEAD OF INSERT ON ${name} BEGIN ${body} END`,
  ];
}

/** Builds a statement that aborts the procedure with `message` if `condition` holds. */
export function buildRejection(message: string, condition: string): string {
  return `SELECT RAISE(ABORT, '${REJECTION_PREFIX}${message.replaceAll("'", "''")}') WHERE ${condition};`;
}
