import type { ComponentType } from 'react';
import type { CalendarStore } from '../calendarEvents';
import type { HealthStore } from '../health';
import type { Geolocation, PlaceMapProps, RegionMonitor, SliderProps } from '../places';
import type { SettingsApp } from '../settingsApp';

export interface AutomationDevices {
  calendarStore: CalendarStore;
  geolocation: Geolocation;
  healthStore: HealthStore;
  regionMonitor: RegionMonitor;
  settingsApp: SettingsApp;
}

export interface AutomationViews {
  PlaceMap: ComponentType<PlaceMapProps>;
  Slider: ComponentType<SliderProps>;
}

export type AutomationRoutes = {
  Places: undefined;
  PlaceEditor: { placeId?: string };
  CalendarImport: undefined;
  HealthImport: undefined;
};
