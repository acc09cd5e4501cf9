import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { CalendarStore } from './calendarEvents';
import type { CloudTransport, Connectivity } from './cloud';
import type { BackgroundTasks, Extensions } from './extensions';
import type { FilePicker, FileSharer } from './files';
import type { HealthStore } from './health';
import type { Notifications } from './notifications';
import type { PdfSharer } from './pdf';
import type { Geolocation, PlaceMapProps, RegionMonitor, SliderProps } from './places';
import type { SettingsApp } from './settingsApp';
import type { DatabaseFiles } from './sql';

export interface Clock {
  /** Returns epoch milliseconds. */
  getTime(): number;
}

/** Everything outside JavaScript that the services use. An entry point hands these in. */
export interface Devices {
  clock: Clock;
  databaseFiles: DatabaseFiles;
  calendarStore: CalendarStore;
  geolocation: Geolocation;
  healthStore: HealthStore;
  regionMonitor: RegionMonitor;
  settingsApp: SettingsApp;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  backgroundTasks: BackgroundTasks;
  extensions: Extensions;
  notifications: Notifications;
  /** Without it, purchases are unavailable. */
  billing?: Billing;
  pdfSharer: PdfSharer;
  cloud: CloudTransport;
  connectivity: Connectivity;
}

export interface DateTimePickerProps {
  /** `date` keeps the time of day. `time` keeps the date and sets the seconds to zero. */
  mode: 'date' | 'time';
  label: string;
  value: number;
  onChange(instant: number): void;
}

/** The native views, which an entry point hands in with the devices. */
export interface DeviceViews {
  PlaceMap: ComponentType<PlaceMapProps>;
  Slider: ComponentType<SliderProps>;

  DateTimePicker: ComponentType<DateTimePickerProps>;
}
