import type { Devices, DeviceViews } from '../types/devices';
import { backgroundTasks } from './backgroundTasks';
import { calendarStore } from './calendarStore';
import { cloud } from './cloud';
import { connectivity } from './connectivity';
import { databaseFiles } from './databaseFiles';
import { DateTimePicker } from './DateTimePicker';
import { extensions } from './extensions';
import { filePicker } from './filePicker';
import { fileSharer } from './fileSharer';
import { geolocation } from './geolocation';
import { healthStore } from './healthStore';
import { notifications } from './notifications';
import { pdfSharer } from './pdfSharer';
import { PlaceMap } from './PlaceMap';
import { regionMonitor } from './regionMonitor';
import { settingsApp } from './settingsApp';
import { Slider } from './Slider';
import NativeExtensions from './specs/NativeExtensions';

export const iphoneDevices: Devices & DeviceViews = {
  clock: { getTime: Date.now },
  localePreferences: NativeExtensions.getLocalePreferences(),
  databaseFiles,
  backgroundTasks,
  calendarStore,
  cloud,
  connectivity,
  extensions,
  filePicker,
  fileSharer,
  geolocation,
  healthStore,
  notifications,
  pdfSharer,
  regionMonitor,
  settingsApp,
  DateTimePicker,
  PlaceMap,
  Slider,
};
