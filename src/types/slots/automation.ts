import type { CalendarStore } from '../calendarEvents';

export interface AutomationDevices {
  calendarStore: CalendarStore;
}

export interface AutomationViews {}

export type AutomationRoutes = {};
