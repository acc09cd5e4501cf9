import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Devices } from '../../src/types/devices';
import { immediateBackgroundTasks } from './backgroundTasks';
import { createScriptedCalendarStore } from './calendarStore';
import { createManualClock } from './clock';
import { createCloudStandIns } from './cloud';
import { createMemoryDatabaseFiles } from './databaseFiles';
import { createExtensionsStandIn } from './extensions';
import { createRecordingFileSharer, createScriptedFilePicker } from './files';
import { createScriptedGeolocation } from './geolocation';
import { createScriptedHealthStore } from './healthStore';
import { createNotificationCenter } from './notifications';
import { createRecordingPdfSharer } from './pdfSharer';
import { createScriptedRegionMonitor } from './regionMonitor';
import { createRecordingSettingsApp } from './settingsApp';

/** The devices of one simulated phone. They run in plain Node, without React Native. */
export function createStandInDevices(sqlite3: Sqlite3Static, now: number) {
  const clock = createManualClock(now);
  return {
    clock,
    databaseFiles: createMemoryDatabaseFiles(sqlite3),
    calendarStore: createScriptedCalendarStore(),
    geolocation: createScriptedGeolocation(),
    healthStore: createScriptedHealthStore(),
    regionMonitor: createScriptedRegionMonitor(),
    settingsApp: createRecordingSettingsApp(),
    filePicker: createScriptedFilePicker(),
    fileSharer: createRecordingFileSharer(),
    backgroundTasks: immediateBackgroundTasks,
    extensions: createExtensionsStandIn(),
    notifications: createNotificationCenter(clock),
    pdfSharer: createRecordingPdfSharer(),
    ...createCloudStandIns(),
  } satisfies Devices;
}
