// `entries.invoice_id` is derived from `invoices.entry_ids`. Sync replaces whole records, so an
// entry that was edited on an offline phone can arrive with a stale value. These triggers correct
// it, whichever of the two records arrives first.

/** An id that matches no invoice is kept, because sync can deliver an entry before its invoice. */
function buildDerivedInvoiceId(entry: 'NEW' | 'entries'): string {
  return `coalesce(
    (SELECT min(invoice_id) FROM invoice_entries WHERE entry_id = ${entry}.id),
    iif(${entry}.invoice_id IN (SELECT id FROM invoices), NULL, ${entry}.invoice_id))`;
}

const RELINK_ENTRY = `WHEN NEW.invoice_id IS NOT ${buildDerivedInvoiceId('NEW')}
  BEGIN
    UPDATE entries SET invoice_id = ${buildDerivedInvoiceId('NEW')} WHERE rowid = NEW.rowid;
  END`;

const RELINK_INVOICE = `BEGIN
    DELETE FROM invoice_entries WHERE invoice_id = NEW.id;
    INSERT INTO invoice_entries (entry_id, invoice_id)
    SELECT DISTINCT value, NEW.id FROM json_each(NEW.entry_ids)
    WHERE NEW.voided_at IS NULL AND NEW.deleted = 0;

    DELETE FROM invoice_overlaps WHERE NEW.id IN (first_id, second_id);
    INSERT INTO invoice_overlaps (first_id, second_id)
    SELECT DISTINCT other.invoice_id, NEW.id
    FROM invoice_entries AS own JOIN invoice_entries AS other USING (entry_id)
    WHERE own.invoice_id = NEW.id AND other.invoice_id <> NEW.id;

    UPDATE entries SET invoice_id = ${buildDerivedInvoiceId('entries')}
    WHERE invoice_id = NEW.id OR id IN (SELECT value FROM json_each(NEW.entry_ids));
  END`;

export const INVOICES_ROUTINES = [
  `CREATE TRIGGER relink_inserted_entry AFTER INSERT ON entries ${RELINK_ENTRY}`,
  `CREATE TRIGGER relink_updated_entry AFTER UPDATE OF invoice_id ON entries ${RELINK_ENTRY}`,
  `CREATE TRIGGER relink_inserted_invoice AFTER INSERT ON invoices ${RELINK_INVOICE}`,
  `CREATE TRIGGER relink_updated_invoice AFTER UPDATE OF entry_ids, voided_at, deleted ON invoices
  WHEN (OLD.entry_ids, OLD.voided_at, OLD.deleted) IS NOT (NEW.entry_ids, NEW.voided_at, NEW.deleted)
  ${RELINK_INVOICE}`,
];
