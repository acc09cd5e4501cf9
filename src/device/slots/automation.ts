import type { AutomationDevices, AutomationViews } from '../../types/slots/automation';
import { calendarStore } from '../calendarStore';
import { geolocation } from '../geolocation';
import { healthStore } from '../healthStore';
import { PlaceMap } from '../PlaceMap';
import { regionMonitor } from '../regionMonitor';
import { settingsApp } from '../settingsApp';
import { Slider } from '../Slider';

export const automationDevices: AutomationDevices & AutomationViews = {
  calendarStore,
  geolocation,
  healthStore,
  regionMonitor,
  settingsApp,
  PlaceMap,
  Slider,
};
