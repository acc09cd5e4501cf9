import { useSyncExternalStore, type ComponentType } from 'react';
import type { Runtime } from '../../src/services/runtime';
import type { DatabaseFiles } from '../../src/types/sql';
import { loadSampleData } from '../sampleData/loadSampleData';
import { EdgeCasesPanel } from './EdgeCasesPanel';
import { PanelButton, PanelSection, type PanelProps } from './panelControls';

interface ControlPanelProps {
  runtime: Runtime;
  panels: ComponentType<PanelProps>[];
  databaseFiles: DatabaseFiles;
}

export function ControlPanel({ runtime, panels, databaseFiles }: ControlPanelProps) {
  const state = useSyncExternalStore(runtime.subscribe, runtime.getState);
  const services = state.status === 'ready' ? state.services : null;

  async function resetPreview() {
    await runtime.stop();
    await Promise.all((await databaseFiles.listFiles()).map(databaseFiles.deleteFile));
    localStorage.clear();
    window.location.reload();
  }

  return (
    <>
      <PanelSection title="Sample data">
        {services && (
          <>
            <PanelButton label="Load three months" onClick={() => loadSampleData(services, 92)} />
            <PanelButton label="Load ten years" onClick={() => loadSampleData(services, 3653)} />
          </>
        )}
        <PanelButton label="Reset" onClick={resetPreview} />
      </PanelSection>
      {services && panels.map((Panel, index) => <Panel key={index} services={services} />)}
      {services && <EdgeCasesPanel services={services} runtime={runtime} />}
    </>
  );
}
