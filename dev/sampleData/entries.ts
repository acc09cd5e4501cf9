import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import type { NewRecord } from '../../src/db/repositories/records';
import { floorToSecond, getUtcOffset } from '../../src/rules/calendar';
import { getLength, sumLengths } from '../../src/rules/intervals';
import type { Interval } from '../../src/types/time';
import { SAMPLE_ACTIVITIES, type SampleActivity } from './catalog';
import { createRandom, type Random } from './random';

export type SampleEntry = NewRecord<'entry'> & Interval & { pauses: Interval[]; note: string };

type RoutineStep = [
  activity: keyof typeof SAMPLE_ACTIVITIES,
  probability: number,
  minMinutes: number,
  maxMinutes: number,
];

// prettier-ignore
const WEEKDAY_ROUTINE: RoutineStep[] = [
  ['exercise', 0.55, 30, 50], ['commute', 0.7, 20, 45], ['client', 0.95, 130, 200], ['reading', 0.6, 15, 35],
  ['writing', 0.75, 40, 90], ['meetings', 0.5, 25, 60], ['admin', 0.6, 4, 30], ['client', 0.8, 60, 140],
  ['commute', 0.4, 20, 35], ['cooking', 0.8, 30, 60], ['reading', 0.75, 20, 55],
];

// prettier-ignore
const WEEKEND_ROUTINE: RoutineStep[] = [
  ['cooking', 0.6, 20, 45], ['reading', 0.9, 35, 110], ['exercise', 0.8, 45, 110], ['writing', 0.3, 40, 100], ['cooking', 0.8, 45, 100],
];

/** Builds a timer entry. Half of those longer than two hours get a pause, except for sleep. */
export function buildSampleEntry(
  id: string,
  activity: SampleActivity,
  span: Interval,
  random: Random,
): SampleEntry {
  const hasPause =
    activity !== SAMPLE_ACTIVITIES.sleep &&
    getLength(span) > 2 * HOUR_MS &&
    random.nextFraction() < 0.5;
  const pauseStart = floorToSecond(span.start + getLength(span) / 2);
  const pauses = hasPause
    ? [{ start: pauseStart, end: pauseStart + random.nextInteger(10, 25) * MINUTE_MS }]
    : [];
  return {
    ...span,
    id,
    activityId: activity.id,
    pauses,
    pausedMs: sumLengths(pauses),
    note: random.pickItem(activity.notes),
    source: 'timer',
    rateCentsSnapshot: activity.hourlyRateCents,
    startUtcOffset: getUtcOffset(span.start),
    endUtcOffset: getUtcOffset(span.end),
    updatedAt: span.end,
  };
}

/** Generates a freelancer's day, starting with the night before. A day always gives the same entries. */
export function generateSampleDay(day: Interval): SampleEntry[] {
  const random = createRandom(day.start / MINUTE_MS);
  const nextDuration = (minMinutes: number, maxMinutes: number) =>
    random.nextInteger(minMinutes * 60, maxMinutes * 60) * SECOND_MS;
  const isWeekend = [0, 6].includes(new Date(day.start).getDay());
  const entries: SampleEntry[] = [];
  const addEntry = (activity: SampleActivity, start: number, end: number) =>
    entries.push(
      buildSampleEntry(`sample-${day.start}-${entries.length}`, activity, { start, end }, random),
    );

  let cursor = day.start + (isWeekend ? nextDuration(440, 530) : nextDuration(380, 420));
  addEntry(SAMPLE_ACTIVITIES.sleep, day.start - nextDuration(10, 80), cursor);
  for (const [key, probability, minMinutes, maxMinutes] of isWeekend
    ? WEEKEND_ROUTINE
    : WEEKDAY_ROUTINE) {
    const start = cursor + (isWeekend ? nextDuration(30, 120) : nextDuration(2, 40));
    const end = start + nextDuration(minMinutes, maxMinutes);
    if (random.nextFraction() < probability && end < day.end - 90 * MINUTE_MS) {
      addEntry(SAMPLE_ACTIVITIES[key], start, end);
      cursor = end;
    }
  }
  return entries;
}
