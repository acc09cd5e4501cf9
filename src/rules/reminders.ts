import * as v from 'valibot';
import type { Reminder } from '../types/goals';
import { formatTime, listWeekdays } from './format';
import { countCharacters } from './text';
import { toDisplayInstant } from './timeOfDay';

const MAX_TITLE_LENGTH = 60;
const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const reminderDraftSchema = v.object({
  title: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Enter a title.'),
    v.check(
      title => countCharacters(title) <= MAX_TITLE_LENGTH,
      `Use at most ${MAX_TITLE_LENGTH} characters.`,
    ),
  ),
  time: v.pipe(v.string(), v.isoTime('Choose a time.')),
  weekdays: v.pipe(
    v.array(v.number()),
    v.transform(weekdays => ALL_WEEKDAYS.filter(weekday => weekdays.includes(weekday))),
    v.nonEmpty('Choose at least one day.'),
  ),
  activityId: v.nullable(v.string()),
  enabled: v.boolean(),
});

export type ReminderDraft = v.InferOutput<typeof reminderDraftSchema>;

/** Returns the draft of an existing reminder, or the defaults for a new one. */
export function createReminderDraft(reminder: Reminder | null): ReminderDraft {
  if (reminder) {
    const { title, time, weekdays, activityId, enabled } = reminder;
    return { title, time, weekdays, activityId, enabled };
  }
  return { title: '', time: '09:00', weekdays: ALL_WEEKDAYS, activityId: null, enabled: true };
}

export function isEveryDay(weekdays: readonly number[]): boolean {
  return ALL_WEEKDAYS.every(weekday => weekdays.includes(weekday));
}

/** Formats "09:00 · Mon, Wed". */
export function describeSchedule({ time, weekdays }: Reminder, weekStartsOn: number): string {
  const days = isEveryDay(weekdays)
    ? 'Every day'
    : listWeekdays(weekStartsOn, 'short')
        .filter(({ weekday }) => weekdays.includes(weekday))
        .map(({ name }) => name)
        .join(', ');
  return `${formatTime(toDisplayInstant(time))} · ${days}`;
}
