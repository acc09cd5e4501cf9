import type { ComponentType } from 'react';
import type { GoalsDevices } from './slots/goals';
import type { CsvDevices } from './slots/csv';
import type { SyncDevices } from './slots/sync';
import type { ExtensionsDevices } from './slots/extensions';
import type { InvoicesDevices } from './slots/invoices';
import type { AutomationDevices, AutomationViews } from './slots/automation';
import type { DatabaseFiles } from './sql';

export interface Clock {
  /** Returns epoch milliseconds. */
  getTime(): number;
}

/** Everything outside JavaScript that the services use. An entry point hands these in. */
export interface Devices
  extends
    GoalsDevices,
    CsvDevices,
    SyncDevices,
    ExtensionsDevices,
    InvoicesDevices,
    AutomationDevices {
  clock: Clock;
  databaseFiles: DatabaseFiles;
}

export interface DateTimePickerProps {
  /** `date` keeps the time of day. `time` keeps the date and sets the seconds to zero. */
  mode: 'date' | 'time';
  label: string;
  value: number;
  onChange(instant: number): void;
}

/** The native views, which an entry point hands in with the devices. */
export interface DeviceViews extends AutomationViews {
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
