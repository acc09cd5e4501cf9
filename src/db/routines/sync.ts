import { getTableName } from 'drizzle-orm';
import { RECORD_TABLES } from '../recordTables';

/**
 * An import or a restore can rewrite a record with equal content and an earlier `updated_at`. The
 * next edit could then be stamped before the version in iCloud, and lose to it.
 */
function buildMonotonicStampTrigger(tableName: string): string {
  return `CREATE TRIGGER ${tableName}_monotonic_stamp AFTER UPDATE OF updated_at ON ${tableName}
    WHEN NEW.updated_at < OLD.updated_at
    BEGIN
      UPDATE ${tableName} SET updated_at = max(updated_at, OLD.updated_at) WHERE rowid = NEW.rowid;
    END`;
}

export const SYNC_ROUTINES = Object.values(RECORD_TABLES).map(table =>
  buildMonotonicStampTrigger(getTableName(table)),
);
