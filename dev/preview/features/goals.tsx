import { createNotificationCenter } from '../../../test/standIns/notifications';
import { BILLING_MODES, createLocalBilling } from '../../localBilling';
import { overrideEntitlement, PRO_SWITCHES } from '../../proSwitches';
import { loadStoredPermission, NotificationsPanel } from '../NotificationsPanel';
import {
  PanelButton,
  PanelSection,
  PanelSelect,
  type PanelProps,
  type PreviewContext,
} from '../panelControls';

export function createGoalsPreview(context: PreviewContext) {
  const billing = createLocalBilling(context);
  const notifications = createNotificationCenter(context.clock);
  notifications.permission = loadStoredPermission();

  function Panel({ services }: PanelProps) {
    return (
      <>
        <PanelSection title="Pro">
          {PRO_SWITCHES.map(({ label, entitlement }) => (
            <PanelButton
              key={label}
              label={label}
              onClick={() => overrideEntitlement(services, billing, entitlement)}
            />
          ))}
          <PanelSelect
            label="Billing mode"
            options={BILLING_MODES}
            initialValue={billing.mode}
            onChange={mode => {
              billing.mode = mode;
            }}
          />
        </PanelSection>
        <NotificationsPanel services={services} center={notifications} />
      </>
    );
  }

  return { devices: { billing, notifications }, Panel };
}
