import type { CsvDevices } from '../../types/slots/csv';

export const csvDevices: CsvDevices = {};
