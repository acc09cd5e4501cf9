import { sql } from 'drizzle-orm';
import assert from 'node:assert/strict';
import { selectRecords } from '../../src/db/repositories/records';
import { groupBy } from '../../src/rules/collections';
import { RECORD_KINDS } from '../../src/rules/records/serialization';
import { loadSyncSummary } from '../../src/services/sync/controls';
import type { CloudServer } from '../standIns/cloudServer';
import type { SimulatedPhone } from './phone';

export interface EntrySnapshot {
  id: string;
  updatedAt: number;
  deleted: boolean;
  note: string;
}

/** A version that a user wrote, with the note that it replaced on their phone. */
export interface UserWrite extends EntrySnapshot {
  previousNote: string | undefined;
}

export function listEntrySnapshots(phone: SimulatedPhone): EntrySnapshot[] {
  return phone
    .inspectRows('SELECT id, updated_at, deleted, note FROM entries')
    .map(([id, updatedAt, deleted, note]) => ({
      id: String(id),
      updatedAt: Number(updatedAt),
      deleted: deleted === 1,
      note: String(note),
    }));
}

function listAllRecords({ services }: SimulatedPhone) {
  return services.database.read(async session => {
    const records = [];
    for (const kind of RECORD_KINDS) {
      records.push(...(await selectRecords(session, kind, sql`ORDER BY id`)));
    }
    return records;
  });
}

function assertEntrySurvives(entry: EntrySnapshot, writes: UserWrite[]) {
  const latestUpdatedAt = Math.max(...writes.map(write => write.updatedAt));
  assert.ok(entry.updatedAt >= latestUpdatedAt, `Entry ${entry.id} precedes its latest write`);
  assert.ok(
    !entry.deleted || writes.some(write => write.deleted && write.updatedAt === entry.updatedAt),
    `Entry ${entry.id} is deleted, but no user wrote that deletion`,
  );
}

/** Every note is current, kept in a conflict, or was replaced or deleted by a user who had it. */
function assertNotesSurvive(phone: SimulatedPhone, entry: EntrySnapshot, writes: UserWrite[]) {
  const conflictRows = phone.inspectRows(
    "SELECT losing_version ->> 'note' FROM conflicts WHERE losing_version ->> 'id' = ?",
    [entry.id],
  );
  const accountedNotes = [
    entry.note,
    ...conflictRows.flat(),
    ...writes.filter(write => write.note !== write.previousNote).map(write => write.previousNote),
    ...writes.filter(write => write.deleted).map(write => write.note),
  ];
  for (const { note } of writes) {
    assert.ok(accountedNotes.includes(note), `Entry ${entry.id} lost the note "${note}"`);
  }
}

/** Each query returns the rows in which data that triggers derive differs from its source. */
const DERIVED_DATA_CHECKS = {
  entry_rollups: `SELECT activity_id FROM (
      SELECT activity_id, duration_ms FROM entry_rollups
      UNION ALL
      SELECT activity_id, start_at + paused_ms - end_at FROM entries WHERE deleted = 0
    ) GROUP BY activity_id HAVING sum(duration_ms) <> 0`,
  folded_notes: `SELECT id FROM entries
    WHERE (note GLOB '*é*') <> (id IN (SELECT entry_id FROM folded_notes))`,
  invoice_id: `SELECT id FROM entries WHERE invoice_id IS NOT (
    SELECT min(invoices.id) FROM invoices, json_each(entry_ids)
    WHERE value = entries.id AND voided_at IS NULL AND invoices.deleted = 0)`,
};

/** Throws unless the phones, all fully synced, satisfy every invariant. */
export async function assertInvariants(
  phones: SimulatedPhone[],
  server: CloudServer,
  userWrites: UserWrite[],
) {
  const [expectedRecords = [], ...otherRecordLists] = await Promise.all(phones.map(listAllRecords));
  otherRecordLists.forEach(records => assert.deepEqual(records, expectedRecords));
  assert.equal(server.listRecords().length, expectedRecords.length, 'iCloud lacks a record');

  for (const phone of phones) {
    const { pendingCount, quarantinedCount } = await loadSyncSummary(phone.services);
    assert.equal(pendingCount, 0, 'A record is still pending');
    assert.equal(quarantinedCount, 0, 'A phone uploaded an invalid record');
    const runningRows = phone.inspectRows(
      'SELECT id FROM entries NOT INDEXED WHERE end_at IS NULL AND deleted = 0',
    );
    assert.ok(runningRows.length <= 1, `${runningRows.length} timers are running`);

    for (const [name, query] of Object.entries(DERIVED_DATA_CHECKS)) {
      assert.deepEqual(phone.inspectRows(query), [], `${name} differs from its source`);
    }

    const entries = listEntrySnapshots(phone);
    for (const [id, writes] of groupBy(userWrites, write => write.id)) {
      const entry = entries.find(candidate => candidate.id === id);
      assert.ok(entry, `Entry ${id} is missing`);
      assertEntrySurvives(entry, writes);
      assertNotesSurvive(phone, entry, writes);
    }
  }
}
