import type { PreviewContext, PanelProps } from '../panelControls';

export function createSyncPreview(_context: PreviewContext) {
  return { devices: {}, Panel: (_props: PanelProps) => null };
}
