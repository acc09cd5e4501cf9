import { DatabasePanel } from '../DatabasePanel';
import { downloadSharer, fileInputPicker } from '../files';
import type { PreviewContext } from '../panelControls';

export function createCsvPreview(_context: PreviewContext) {
  return {
    devices: { filePicker: fileInputPicker, fileSharer: downloadSharer },
    Panel: DatabasePanel,
  };
}
