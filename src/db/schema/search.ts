import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * SQLite ignores case only in ASCII, so each entry with any other note has a row here. Triggers
 * maintain the rows, and JavaScript fills in `folded` after a change and before a search. The
 * table is not synced.
 */
export const foldedNotes = sqliteTable(
  'folded_notes',
  {
    entryId: text('entry_id').primaryKey(),
    /** The note without case and accents. Null until it has been folded. */
    folded: text('folded'),
  },
  table => [
    index('folded_notes_pending')
      .on(table.entryId)
      .where(sql`folded IS NULL`),
  ],
);
