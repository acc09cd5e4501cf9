import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../../../src/constants/time';
import type { CatalogActivity } from '../../../src/rules/catalog';
import type { Services } from '../../../src/services/context';
import { loadPinState } from '../../../src/services/extensions/pins';
import { immediateBackgroundTasks } from '../../../test/standIns/backgroundTasks';
import { createExtensionsStandIn, type ExternalCommand } from '../../../test/standIns/extensions';
import { PanelButton, PanelSection, type PanelProps, type PreviewContext } from '../panelControls';

const LOGGED_MINUTES = 30;

function useWidgetActivities(services: Services): CatalogActivity[] {
  const [activities, setActivities] = useState<CatalogActivity[]>([]);
  useEffect(() => {
    async function loadActivities() {
      setActivities((await loadPinState(services)).widgetActivities);
    }
    loadActivities();
    return services.database.subscribe(loadActivities);
  }, [services]);
  return activities;
}

export function createExtensionsPreview(_context: PreviewContext) {
  const extensions = createExtensionsStandIn();

  function Panel({ services }: PanelProps) {
    const activities = useWidgetActivities(services);
    const [firstActivity] = activities;
    const runCommand = (command: ExternalCommand) =>
      extensions.runExternalCommand(services.database, command);

    return (
      <PanelSection title="Outside the app">
        {activities.map(({ id, name }) => (
          <PanelButton
            key={id}
            label={`Widget: start ${name}`}
            onClick={() => runCommand({ action: 'start', activityId: id })}
          />
        ))}
        <PanelButton label="Widget: pause" onClick={() => runCommand({ action: 'pause' })} />
        <PanelButton label="Widget: stop" onClick={() => runCommand({ action: 'stop' })} />
        {firstActivity && (
          <PanelButton
            label={`Siri: log ${LOGGED_MINUTES} min of ${firstActivity.name}`}
            onClick={() =>
              runCommand({
                action: 'log',
                activityId: firstActivity.id,
                durationMs: LOGGED_MINUTES * MINUTE_MS,
              })
            }
          />
        )}
      </PanelSection>
    );
  }

  return { devices: { backgroundTasks: immediateBackgroundTasks, extensions }, Panel };
}
