import type { Devices, DeviceViews } from '../types/devices';
import { databaseFiles } from './databaseFiles';
import { DateTimePicker } from './DateTimePicker';
import { goalsDevices } from './slots/goals';
import { csvDevices } from './slots/csv';
import { syncDevices } from './slots/sync';
import { extensionsDevices } from './slots/extensions';
import { invoicesDevices } from './slots/invoices';
import { automationDevices } from './slots/automation';

export const iphoneDevices: Devices & DeviceViews = {
  clock: { getTime: Date.now },
  databaseFiles,
  DateTimePicker,
  ...goalsDevices,
  ...csvDevices,
  ...syncDevices,
  ...extensionsDevices,
  ...invoicesDevices,
  ...automationDevices,
};
