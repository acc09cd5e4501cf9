import type { AutomationDevices, AutomationViews } from '../../types/slots/automation';
import { calendarStore } from '../calendarStore';

export const automationDevices: AutomationDevices & AutomationViews = { calendarStore };
