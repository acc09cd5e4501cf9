import { downloadSharer, fileInputPicker } from '../files';
import type { PreviewContext, PanelProps } from '../panelControls';

export function createCsvPreview(_context: PreviewContext) {
  return {
    devices: { filePicker: fileInputPicker, fileSharer: downloadSharer },
    Panel: (_props: PanelProps) => null,
  };
}
