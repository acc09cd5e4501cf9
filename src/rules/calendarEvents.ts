import * as v from 'valibot';
import { MAX_NOTE_LENGTH } from '../constants/limits';
import type { CalendarEvent } from '../types/calendarEvents';
import type { Entry } from '../types/records';
import { floorToSecond } from './calendar';
import type { SettingDefinition } from './settings';

export const EVENT_ID_PREFIX = 'calendar:';

/** The activity for a title that has not been logged before. */
export const CALENDAR_ACTIVITY_ID: SettingDefinition<string | null> = {
  key: 'calendarActivityId',
  scope: 'local',
  schema: v.nullable(v.string()),
  defaultValue: null,
};

export function getEventExternalId({ eventId, occurrence }: CalendarEvent): string {
  return `${EVENT_ID_PREFIX}${eventId}:${occurrence}`;
}

/** Returns the title as a note. A title over the note limit ends in an ellipsis. */
export function getEventNote({ title }: CalendarEvent): string {
  const characters = Array.from(title.trim());
  return characters.length > MAX_NOTE_LENGTH
    ? `${characters.slice(0, MAX_NOTE_LENGTH - 1).join('')}…`
    : characters.join('');
}

/** Returns why `event` cannot be logged, in the user's words, or null if it can. */
export function getUnloggableReason(event: CalendarEvent, now: number): string | null {
  if (event.isAllDay) {
    return 'All-day events have no times to log.';
  }
  if (floorToSecond(event.end) <= floorToSecond(event.start)) {
    return 'This event has no duration to log.';
  }
  return event.end > now ? 'You can log this once it has ended.' : null;
}

/** Event ids differ between phones, so an entry that another phone logged is matched by content. */
export function matchesEventContent(entry: Entry, event: CalendarEvent): boolean {
  return (
    entry.source === 'calendar' &&
    entry.start === floorToSecond(event.start) &&
    entry.end === floorToSecond(event.end) &&
    entry.note === getEventNote(event)
  );
}

/** Orders all-day events first, then by start. */
export function compareEvents(first: CalendarEvent, second: CalendarEvent): number {
  return Number(second.isAllDay) - Number(first.isAllDay) || first.start - second.start;
}
