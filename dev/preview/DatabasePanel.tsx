import { sql } from 'drizzle-orm';
import { useState } from 'react';
import { PanelButton, PanelSection, type PanelProps } from './panelControls';

/** Runs SQLite's integrity check and counts the live entries. */
export function DatabasePanel({ services }: PanelProps) {
  const [report, setReport] = useState('');

  async function checkDatabase() {
    const [[integrity, entryCount] = []] = await services.database.read(session =>
      session.values<[string, number]>(sql`SELECT
        (SELECT group_concat(integrity_check) FROM pragma_integrity_check),
        (SELECT count(*) FROM entries WHERE deleted = 0)`),
    );
    setReport(`Integrity: ${integrity}. Entries: ${entryCount}`);
  }

  return (
    <PanelSection title="Database">
      <PanelButton label="Check integrity" onClick={checkDatabase} />
      <span>{report}</span>
    </PanelSection>
  );
}
