import type { AutomationDevices, AutomationViews } from '../../types/slots/automation';

export const automationDevices: AutomationDevices & AutomationViews = {};
