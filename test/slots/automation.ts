import { createScriptedCalendarStore } from '../standIns/calendarStore';
import { createScriptedGeolocation } from '../standIns/geolocation';
import { createScriptedHealthStore } from '../standIns/healthStore';
import { createScriptedRegionMonitor } from '../standIns/regionMonitor';
import { createRecordingSettingsApp } from '../standIns/settingsApp';

export function createAutomationStandIns(_clock: { getTime(): number }) {
  return {
    calendarStore: createScriptedCalendarStore(),
    geolocation: createScriptedGeolocation(),
    healthStore: createScriptedHealthStore(),
    regionMonitor: createScriptedRegionMonitor(),
    settingsApp: createRecordingSettingsApp(),
  };
}
