import type { FilePicker, FileSharer } from '../files';

export interface CsvDevices {
  filePicker: FilePicker;
  fileSharer: FileSharer;
}

export type CsvRoutes = {
  CsvExport: undefined;
  CsvImport: undefined;
};
