import type { Interval } from './time';

export type CalendarPermission = 'undetermined' | 'denied' | 'granted';

export interface CalendarEvent extends Interval {
  /** Shared by all occurrences of a recurring event. It can differ between phones. */
  eventId: string;
  /** The original start of this occurrence, which stays the same if the occurrence is moved. */
  occurrence: number;
  title: string;
  isAllDay: boolean;
  calendarName: string;
}

/** Read-only access to the phone's calendars. */
export interface CalendarStore {
  /** Never prompts. */
  getPermission(): Promise<CalendarPermission>;
  requestPermission(): Promise<CalendarPermission>;
  /** Lists the events that intersect `range`. Rejects without permission. */
  listEvents(range: Interval): Promise<CalendarEvent[]>;
}
