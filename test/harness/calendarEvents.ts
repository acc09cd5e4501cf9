import { parseInterval } from './time';

/** Builds a timed event. Events with the same title are occurrences of one recurring event. */
export function buildCalendarEvent(title, start, end, fields = {}) {
  const interval = parseInterval(start, end);
  return {
    ...interval,
    eventId: `event-${title}`,
    occurrence: interval.start,
    title,
    isAllDay: false,
    calendarName: 'Work',
    ...fields,
  };
}
