import { createCloudStandIns } from '../../../test/standIns/cloud';
import { createCloudServer, type CloudServer } from '../../../test/standIns/cloudServer';
import {
  PanelButton,
  PanelCheckbox,
  PanelSection,
  PanelSelect,
  type PanelProps,
  type PreviewContext,
} from '../panelControls';
import { editRemoteEntry, startRemoteTimer } from '../secondPhone';

const ACCOUNT_NAMES = ['Signed in', 'Signed out', 'Another account'] as const;
const LATENCY_MS = 40;

export function createSyncPreview({ clock }: PreviewContext) {
  // A reload empties the server. With its zone in place, the app uploads again without asking.
  const server = createCloudServer();
  server.createZone();
  const serversByAccount = {
    'Signed in': server,
    'Signed out': null,
    'Another account': createCloudServer('account-2'),
  };
  const { cloud, connectivity } = createCloudStandIns(server);
  cloud.beforeRequest = () => new Promise(resolve => setTimeout(resolve, LATENCY_MS));

  function Panel({ services }: PanelProps) {
    function changeServer(applyChange: (server: CloudServer, now: number) => void) {
      applyChange(cloud.server ?? server, clock.getTime());
      return services.sync.requestSync();
    }

    function selectAccount(name: (typeof ACCOUNT_NAMES)[number]) {
      cloud.server = serversByAccount[name];
      services.sync.requestSync();
    }

    return (
      <>
        <PanelSection title="iCloud">
          <PanelCheckbox
            label="Airplane mode"
            initialValue={false}
            onChange={isOn => connectivity.setConnected(!isOn)}
          />
          <PanelCheckbox
            label="iCloud full"
            initialValue={false}
            onChange={isFull => changeServer(current => Object.assign(current, { isFull }))}
          />
          <PanelSelect
            label="Account"
            options={ACCOUNT_NAMES}
            initialValue="Signed in"
            onChange={selectAccount}
          />
          <PanelButton
            label="Purge iCloud data"
            onClick={() => changeServer(current => current.deleteZone())}
          />
        </PanelSection>
        <PanelSection title="Second phone">
          <PanelButton label="Start a timer there" onClick={() => changeServer(startRemoteTimer)} />
          <PanelButton
            label="Edit the latest entry"
            onClick={() => changeServer(editRemoteEntry)}
          />
        </PanelSection>
      </>
    );
  }

  return { devices: { cloud, connectivity }, Panel };
}
