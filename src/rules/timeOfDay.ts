import dayjs from 'dayjs';

/** A date with no clock change in any zone, so that every time of day exists on it. */
const REFERENCE_DAY = Date.UTC(2024, 0, 15, 12);

/** Returns the instant at which the local clock shows `HH:mm` on the day that contains `day`. */
export function getInstantOnDay(day: number, timeOfDay: string): number {
  const [hours = 0, minutes = 0] = timeOfDay.split(':').map(Number);
  return new Date(day).setHours(hours, minutes, 0, 0);
}

/** Returns an instant that shows as `HH:mm` in a time picker or a time format. */
export function toDisplayInstant(timeOfDay: string): number {
  return getInstantOnDay(REFERENCE_DAY, timeOfDay);
}

/** Returns the local time of `instant` as `HH:mm`. */
export function toTimeOfDay(instant: number): string {
  return dayjs(instant).format('HH:mm');
}
