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

export interface LocalePreferences {
  /** A BCP 47 tag with the app's language and the phone's region. */
  locale: string;
  /** The phone's languages as BCP 47 tags, most preferred first. */
  languages: string[];
  uses24HourClock: boolean;
}

/** Everything outside JavaScript that the services use. An entry point hands these in. */
export interface Devices {
  clock: Clock;
  /** Without them, formats follow the JavaScript engine's default locale. */
  localePreferences?: LocalePreferences;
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
