import { createScriptedCalendarStore } from '../standIns/calendarStore';

export function createAutomationStandIns(_clock: { getTime(): number }) {
  return { calendarStore: createScriptedCalendarStore() };
}
