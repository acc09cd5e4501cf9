import { saveEntitlement } from '../../../src/services/entitlement';
import { PanelButton, PanelSection, type PanelProps, type PreviewContext } from '../panelControls';

function Panel({ services }: PanelProps) {
  return (
    <PanelSection title="Pro">
      <PanelButton
        label="Grant Pro"
        onClick={() =>
          saveEntitlement(services, { status: 'lifetime', productId: 'lifetime', expiresAt: null })
        }
      />
      <PanelButton
        label="Expire Pro"
        onClick={() =>
          saveEntitlement(services, { status: 'expired', productId: null, expiresAt: null })
        }
      />
    </PanelSection>
  );
}

export function createGoalsPreview(_context: PreviewContext) {
  return { devices: {}, Panel };
}
