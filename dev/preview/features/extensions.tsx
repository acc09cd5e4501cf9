import type { PreviewContext, PanelProps } from '../panelControls';

export function createExtensionsPreview(_context: PreviewContext) {
  return {
    devices: { backgroundTasks: { runTask: <Result,>(task: () => Promise<Result>) => task() } },
    Panel: (_props: PanelProps) => null,
  };
}
