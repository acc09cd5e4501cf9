// Change tracking. Temporary triggers stamp each modified record, mark it unsent and save its
// previous content, so that every statement in a tracked write is synced and can be undone.
import { getTableName, sql } from 'drizzle-orm';
import type { SqlConnection } from '../types/sql';
import { listRecordFields, RECORD_TABLES, type RecordTable } from './recordTables';
import type { Session } from './session';
import { runStatements } from './transaction';

const RETAINED_CHANGE_COUNT = 100;

function listContentColumns(table: RecordTable): string[] {
  return listRecordFields(table)
    .filter(({ field }) => field !== 'id' && field !== 'updatedAt')
    .map(({ column }) => `"${column.name}"`);
}

function buildTriggers(table: RecordTable): string[] {
  const name = getTableName(table);
  const columns = listContentColumns(table);
  const oldValues = columns.map(column => `OLD.${column}`).join(', ');
  const newValues = columns.map(column => `NEW.${column}`).join(', ');
  // An edit must sort after the version that it replaces, even if this phone's clock is behind.
  const stamp = '(SELECT max(now, OLD.updated_at + 1) FROM current_change)';
  return [
    `CREATE TEMP TRIGGER journal_${name}_insert AFTER INSERT ON main.${name}
     BEGIN
       INSERT INTO journal SELECT id, '${name}', NEW.rowid, NULL, NEW.updated_at FROM current_change;
     END`,
    `CREATE TEMP TRIGGER journal_${name}_update AFTER UPDATE OF ${columns.join(', ')} ON main.${name}
     WHEN EXISTS (SELECT 1 FROM current_change) AND (${oldValues}) IS NOT (${newValues})
     BEGIN
       INSERT INTO journal
       VALUES ((SELECT id FROM current_change), '${name}', NEW.rowid, json_array(${oldValues}), ${stamp})
       ON CONFLICT DO UPDATE SET stamp = excluded.stamp;
       UPDATE ${name} SET updated_at = ${stamp}, unsent = 1 WHERE rowid = NEW.rowid;
     END`,
  ];
}

export function installJournal(connection: SqlConnection): Promise<void> {
  return runStatements(connection, [
    'CREATE TEMP TABLE current_change (id INTEGER NOT NULL, now INTEGER NOT NULL)',
    // `content` is NULL for an inserted record. Records are only soft-deleted, so rowids are stable.
    `CREATE TEMP TABLE journal (
       change_id INTEGER, table_name TEXT, record_rowid INTEGER, content TEXT, stamp INTEGER,
       PRIMARY KEY (change_id, table_name, record_rowid)
     ) WITHOUT ROWID`,
    `CREATE TEMP TRIGGER journal_prune AFTER INSERT ON current_change
     BEGIN DELETE FROM journal WHERE change_id < NEW.id - ${RETAINED_CHANGE_COUNT}; END`,
    ...Object.values(RECORD_TABLES).flatMap(buildTriggers),
  ]);
}

export async function beginChange(connection: SqlConnection, changeId: number, now: number) {
  await connection.query('INSERT INTO current_change VALUES (?, ?)', [changeId, now]);
}

/** Returns true if the change modified any record. */
export async function endChange(connection: SqlConnection, changeId: number): Promise<boolean> {
  const [row] = await connection.query(
    'DELETE FROM current_change RETURNING EXISTS (SELECT 1 FROM journal WHERE change_id = ?)',
    [changeId],
  );
  return row?.[0] === 1;
}

function matchJournalRows(table: RecordTable, changeId: number) {
  return sql`journal.change_id = ${changeId} AND journal.table_name = ${getTableName(table)}
    AND ${table}.rowid = journal.record_rowid`;
}

/** Returns the tables that the change modified. Empty once the change has been pruned. */
export async function listChangedTables(
  session: Session,
  changeId: number,
): Promise<RecordTable[]> {
  const rows = await session.values<[string]>(
    sql`SELECT DISTINCT table_name FROM journal WHERE change_id = ${changeId}`,
  );
  return Object.values(RECORD_TABLES).filter(table => rows.flat().includes(getTableName(table)));
}

/** True if a record of the change has been modified again since. */
export async function hasLaterEdits(session: Session, table: RecordTable, changeId: number) {
  const rows = await session.values(sql`
    SELECT 1 FROM journal CROSS JOIN ${table}
    WHERE ${matchJournalRows(table, changeId)} AND updated_at <> journal.stamp LIMIT 1`);
  return rows.length > 0;
}

/** Restores the previous content of the change's records, and soft-deletes those it inserted. */
export async function revertRecords(session: Session, table: RecordTable, changeId: number) {
  const condition = matchJournalRows(table, changeId);
  const assignments = listContentColumns(table).map(
    (column, index) => `${column} = json_extract(journal.content, '$[${index}]')`,
  );
  // Deleting all first keeps the single-running index satisfied in any row order.
  await session.run(sql`UPDATE ${table} SET deleted = 1 FROM journal WHERE ${condition}`);
  await session.run(sql`
    UPDATE ${table} SET ${sql.raw(assignments.join(', '))}
    FROM journal WHERE ${condition} AND journal.content IS NOT NULL`);
}

/** True if the change modified a deleted activity that still has live entries. */
export async function hasOrphanedEntries(session: Session, changeId: number): Promise<boolean> {
  const isOrphaned = sql`entries.activity_id = activities.id AND entries.deleted = 0 AND activities.deleted = 1`;
  const rows = await session.values(sql`
    SELECT 1 FROM journal CROSS JOIN activities CROSS JOIN entries
    WHERE ${matchJournalRows(RECORD_TABLES.activity, changeId)} AND ${isOrphaned}
    LIMIT 1`);
  return rows.length > 0;
}

/** True if an entry of the change has since been put on an invoice, which does not stamp it. */
export async function hasNewlyInvoicedEntries(session: Session, changeId: number) {
  const invoiceIdPath = `$[${listContentColumns(RECORD_TABLES.entry).indexOf('"invoice_id"')}]`;
  const rows = await session.values(sql`
    SELECT 1 FROM journal CROSS JOIN entries
    WHERE ${matchJournalRows(RECORD_TABLES.entry, changeId)} AND invoice_id IS NOT NULL
      AND invoice_id IS NOT json_extract(journal.content, ${invoiceIdPath})
      AND invoice_id NOT IN (
        SELECT invoices.id FROM journal CROSS JOIN invoices
        WHERE ${matchJournalRows(RECORD_TABLES.invoice, changeId)})
    LIMIT 1`);
  return rows.length > 0;
}
