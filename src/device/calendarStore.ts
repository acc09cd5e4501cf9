import CalendarEvents, {
  type AuthorizationStatus,
  type CalendarEventReadable,
} from 'react-native-calendar-events';
import type { CalendarEvent, CalendarPermission, CalendarStore } from '../types/calendarEvents';

// Write-only access is reported as `undetermined`, and a request can upgrade it.
const PERMISSIONS: Record<AuthorizationStatus, CalendarPermission> = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  undetermined: 'undetermined',
};

function toCalendarEvent(event: CalendarEventReadable): CalendarEvent {
  return {
    eventId: event.id,
    occurrence: Date.parse(event.occurrenceDate ?? event.startDate),
    title: event.title,
    start: Date.parse(event.startDate),
    // The library sends an empty string for a missing end.
    end: Date.parse(event.endDate || event.startDate),
    isAllDay: event.allDay ?? false,
    calendarName: event.calendar?.title ?? '',
  };
}

export const calendarStore: CalendarStore = {
  getPermission: async () => PERMISSIONS[await CalendarEvents.checkPermissions()],
  requestPermission: async () => PERMISSIONS[await CalendarEvents.requestPermissions()],
  async listEvents({ start, end }) {
    const events = await CalendarEvents.fetchAllEvents(
      new Date(start).toISOString(),
      new Date(end).toISOString(),
    );
    return events.map(toCalendarEvent);
  },
};
