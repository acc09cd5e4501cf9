// These triggers are stored in the file, so they see the writes of every path, Swift's included.

/** A character outside ASCII takes more than one byte. */
const HAS_NON_ASCII_NOTE = 'length(NEW.note) < length(CAST(NEW.note AS BLOB))';

export const SEARCH_ROUTINES = [
  `CREATE TRIGGER folded_notes_insert AFTER INSERT ON entries WHEN ${HAS_NON_ASCII_NOTE}
   BEGIN INSERT INTO folded_notes (entry_id) VALUES (NEW.id); END`,
  `CREATE TRIGGER folded_notes_update AFTER UPDATE OF note ON entries WHEN OLD.note <> NEW.note
   BEGIN
     DELETE FROM folded_notes WHERE entry_id = NEW.id;
     INSERT INTO folded_notes (entry_id) SELECT NEW.id WHERE ${HAS_NON_ASCII_NOTE};
   END`,
  `CREATE TRIGGER folded_notes_delete AFTER DELETE ON entries
   BEGIN DELETE FROM folded_notes WHERE entry_id = OLD.id; END`,
];
