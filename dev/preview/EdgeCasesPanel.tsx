import { DATABASE_FILE_NAME } from '../../src/constants/database';
import type { Runtime } from '../../src/services/runtime';
import { addNumberedActivities, lengthenNames } from '../sampleData/edgeCases';
import { FONT_SCALES, loadFontScale, saveFontScale } from './fontScale';
import { PanelButton, PanelSection, PanelSelect, type PanelProps } from './panelControls';

export function EdgeCasesPanel({ services, runtime }: PanelProps & { runtime: Runtime }) {
  async function corruptDatabase() {
    await runtime.stop();
    const connection = await services.devices.databaseFiles.open(DATABASE_FILE_NAME);
    await connection.query('PRAGMA writable_schema = ON');
    await connection.query("UPDATE sqlite_master SET sql = 'CREATE' WHERE name = 'entries'");
    await connection.close();
    await runtime.start();
  }

  return (
    <PanelSection title="Edge cases">
      <PanelButton label="Use long names" onClick={() => lengthenNames(services)} />
      <PanelButton
        label="Add 300 activities"
        onClick={() => addNumberedActivities(services, 300)}
      />
      <PanelButton label="Corrupt the database" onClick={corruptDatabase} />
      <PanelSelect
        label="Text size"
        options={FONT_SCALES}
        initialValue={loadFontScale()}
        onChange={saveFontScale}
      />
    </PanelSection>
  );
}
