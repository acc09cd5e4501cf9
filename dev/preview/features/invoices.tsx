import type { PreviewContext, PanelProps } from '../panelControls';

export function createInvoicesPreview(_context: PreviewContext) {
  return { devices: {}, Panel: (_props: PanelProps) => null };
}
