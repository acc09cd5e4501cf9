import { MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import type { CalendarEvent } from '../../src/types/calendarEvents';
import type { Interval } from '../../src/types/time';

const WORKDAYS = [1, 2, 3, 4, 5];
const THURSDAY = 4;

// prettier-ignore
const WEEKLY_EVENTS = [
  { title: 'Stand-up', calendarName: 'Work', weekdays: WORKDAYS, hour: 9, minutes: 15 },
  { title: 'Design review', calendarName: 'Work', weekdays: [2, 4, 5], hour: 10, minutes: 45 },
  { title: 'Lunch walk', calendarName: 'Home', weekdays: [1, 3, 4], hour: 12, minutes: 40 },
  { title: 'Roadmap workshop', calendarName: 'Work', weekdays: [1, 4, 5], hour: 15, minutes: 90 },
  { title: 'Farmers’ market', calendarName: 'Home', weekdays: [0, 6], hour: 9, minutes: 75 },
  { title: 'Book club', calendarName: 'Home', weekdays: [0, 3], hour: 19, minutes: 120 },
];

export function generateCalendarEvents(day: Interval): CalendarEvent[] {
  const weekday = new Date(day.start).getDay();
  const events = WEEKLY_EVENTS.filter(event => event.weekdays.includes(weekday)).map(
    ({ title, calendarName, hour, minutes }) => {
      const start = new Date(day.start).setHours(hour);
      return { title, calendarName, start, end: start + minutes * MINUTE_MS, isAllDay: false };
    },
  );
  if (weekday === THURSDAY) {
    // EventKit ends an all-day event one second before midnight.
    const span = { start: day.start, end: day.end - SECOND_MS };
    events.push({ ...span, title: 'Recycling day', calendarName: 'Home', isAllDay: true });
  }
  return events.map(event => ({ ...event, eventId: event.title, occurrence: event.start }));
}
