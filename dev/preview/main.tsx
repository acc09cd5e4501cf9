import { createRoot } from 'react-dom/client';
import { createApp } from '../../App';
import { ControlPanel } from './ControlPanel';
import { createBrowserDatabaseFiles } from './databaseFiles';
import { DateTimeInput } from './DateTimeInput';
import { suppressClicksAfterDrag } from './dragClicks';
import { createGoalsPreview } from './features/goals';
import { createCsvPreview } from './features/csv';
import { createSyncPreview } from './features/sync';
import { createExtensionsPreview } from './features/extensions';
import { createInvoicesPreview } from './features/invoices';
import { createAutomationPreview } from './features/automation';
import { followColorScheme } from './colorScheme';
import { loadFontScale, simulateFontScale } from './fontScale';
import { disableHiddenViews } from './hiddenViews';

const LOCK_NAME = 'daystripe-preview';
const LOCK_MESSAGE_DELAY_MS = 1000;

const panelElement = document.getElementById('panel') as HTMLElement;
const appElement = document.getElementById('app') as HTMLElement;
const appRoot = createRoot(appElement);

function startPreview() {
  suppressClicksAfterDrag();
  disableHiddenViews(appElement);
  followColorScheme();
  simulateFontScale(Number(loadFontScale()));
  const context = {
    clock: { getTime: () => Date.now() },
    databaseFiles: createBrowserDatabaseFiles(),
  };
  const goals = createGoalsPreview(context);
  const csv = createCsvPreview(context);
  const sync = createSyncPreview(context);
  const extensions = createExtensionsPreview(context);
  const invoices = createInvoicesPreview(context);
  const automation = createAutomationPreview(context);
  const devices = {
    ...context,
    ...goals.devices,
    ...csv.devices,
    ...sync.devices,
    ...extensions.devices,
    ...invoices.devices,
    ...automation.devices,
    DateTimePicker: DateTimeInput,
  };
  const panels = [goals, csv, sync, extensions, invoices, automation].map(feature => feature.Panel);

  const { App, runtime } = createApp(devices, null);
  appRoot.render(<App />);
  createRoot(panelElement).render(
    <ControlPanel runtime={runtime} panels={panels} databaseFiles={context.databaseFiles} />,
  );
  panelElement.showPopover();
}

// The storage supports one tab: a second one would try to delete it. The lock is never released.
const lockMessageTimeout = setTimeout(
  () => appRoot.render(<p>Daystripe is open in another tab. Close that tab to continue here.</p>),
  LOCK_MESSAGE_DELAY_MS,
);
navigator.locks.request(LOCK_NAME, () => {
  clearTimeout(lockMessageTimeout);
  startPreview();
  return new Promise(() => {});
});
