import type { CsvDevices } from '../../types/slots/csv';
import { filePicker } from '../filePicker';
import { fileSharer } from '../fileSharer';

export const csvDevices: CsvDevices = { filePicker, fileSharer };
