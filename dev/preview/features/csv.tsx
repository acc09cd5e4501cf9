import type { PreviewContext, PanelProps } from '../panelControls';

export function createCsvPreview(_context: PreviewContext) {
  return { devices: {}, Panel: (_props: PanelProps) => null };
}
