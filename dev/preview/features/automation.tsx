import type { PreviewContext, PanelProps } from '../panelControls';

export function createAutomationPreview(_context: PreviewContext) {
  return { devices: {}, Panel: (_props: PanelProps) => null };
}
