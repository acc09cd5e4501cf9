// Batched reads and writes for any record table. Each moves its records as one JSON value.
import { sql, type SQL } from 'drizzle-orm';
import type { StoredRecord } from '../../rules/records/serialization';
import type { RecordKind } from '../../types/records';
import { listRecordFields, RECORD_TABLES, type RecordField } from '../recordTables';
import { selectJson, type Session } from '../session';

export type NewRecord<Kind extends RecordKind> = (typeof RECORD_TABLES)[Kind]['$inferInsert'];

function buildJsonMember({ field, column }: RecordField): string {
  const name = `"${column.name}"`;
  switch (column.dataType) {
    case 'boolean':
      return `'${field}', json(iif(${name}, 'true', 'false'))`;
    case 'json':
      return `'${field}', json(${name})`;
    default:
      return `'${field}', ${name}`;
  }
}

const JSON_MEMBERS = new Map(
  Object.entries(RECORD_TABLES).map(([kind, table]) => [
    kind,
    sql.raw(listRecordFields(table).map(buildJsonMember).join(', ')),
  ]),
);

/** Selects records, deleted ones included. `clauses` follows `SELECT * FROM <table>`. */
export function selectRecords<Kind extends RecordKind>(
  session: Session,
  kind: Kind,
  clauses: SQL,
): Promise<StoredRecord<Kind>[]> {
  const table = RECORD_TABLES[kind];
  const members = JSON_MEMBERS.get(kind);
  return selectJson(
    session,
    sql`SELECT json_group_array(json_object(${members})) FROM (SELECT * FROM ${table} ${clauses})`,
  );
}

export async function findLiveRecord<Kind extends RecordKind>(
  session: Session,
  kind: Kind,
  id: string,
): Promise<StoredRecord<Kind> | null> {
  const [record] = await selectRecords(session, kind, sql`WHERE id = ${id} AND deleted = 0`);
  return record ?? null;
}

function getColumnValue(record: object, { field, column }: RecordField): unknown {
  const value = (record as Record<string, unknown>)[field] ?? column.default ?? null;
  return value === null ? null : column.mapToDriverValue(value);
}

/** Inserts `records` in order, replacing any with the same id. An omitted field gets its default. */
export async function upsertRecords<Kind extends RecordKind>(
  session: Session,
  kind: Kind,
  records: readonly (NewRecord<Kind> | StoredRecord<Kind>)[],
): Promise<void> {
  const table = RECORD_TABLES[kind];
  const fields = listRecordFields(table);
  const rows = records.map(record => fields.map(field => getColumnValue(record, field)));
  const columns = fields.map(({ column }) => `"${column.name}"`);
  const values = columns.map((_, index) => `json_extract(batch.value, '$[${index}]')`);
  const assignments = columns
    .filter(name => name !== '"id"')
    .map(name => `${name} = excluded.${name}`);
  // json_each serializes `value` again at each reference, so it is materialized once per row.
  await session.run(sql`
    WITH batch AS MATERIALIZED (SELECT value FROM json_each(${JSON.stringify(rows)}))
    INSERT INTO ${table} (${sql.raw(columns.join(', '))})
    SELECT ${sql.raw(values.join(', '))} FROM batch WHERE true
    ON CONFLICT (id) DO UPDATE SET ${sql.raw(assignments.join(', '))}`);
}
