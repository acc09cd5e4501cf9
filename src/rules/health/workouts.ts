import { SECOND_MS } from '../../constants/time';
import type { Workout } from '../../types/health';
import { floorToSecond } from '../calendar';
import { clipIntervals, getLength, sumLengths } from '../intervals';
import { isMostlyCovered, type HealthItem, type HealthPlan } from './plan';

/** One workout as recorded by one or more apps. */
interface WorkoutGroup {
  longest: Workout;
  externalIds: string[];
}

export function getWorkoutExternalId(workout: Workout): string {
  return `workout/${workout.id}`;
}

function isSameSession(first: Workout, second: Workout): boolean {
  const shorterMs = Math.min(getLength(first), getLength(second));
  return isMostlyCovered(shorterMs, sumLengths(clipIntervals([first], second)));
}

function groupWorkouts(workouts: readonly Workout[]): WorkoutGroup[] {
  const groups: WorkoutGroup[] = [];
  for (const workout of [...workouts].sort((a, b) => a.start - b.start)) {
    const group = groups.at(-1);
    if (group && isSameSession(group.longest, workout)) {
      group.externalIds.push(getWorkoutExternalId(workout));
      group.longest = getLength(workout) > getLength(group.longest) ? workout : group.longest;
    } else {
      groups.push({ longest: workout, externalIds: [getWorkoutExternalId(workout)] });
    }
  }
  return groups;
}

/** The positions of a workout's pauses are unknown, so they become one pause at the end. */
function toHealthItem(workout: Workout): HealthItem {
  const start = floorToSecond(workout.start);
  const end = floorToSecond(workout.end);
  const pausedMs = Math.max(0, floorToSecond(getLength(workout) - workout.durationMs));
  const pauses = pausedMs > 0 ? [{ start: end - pausedMs, end }] : [];
  return {
    externalId: getWorkoutExternalId(workout),
    timing: { start, end, pauses, pausedMs, pauseStartedAt: null },
    note: workout.name,
  };
}

/** A workout that two apps recorded makes one entry, also if the second recording arrives later. */
export function planWorkoutImport(
  workouts: readonly Workout[],
  importedIds: ReadonlySet<string | null>,
): HealthPlan {
  const groups = groupWorkouts(
    workouts.filter(workout => Math.min(workout.durationMs, getLength(workout)) >= SECOND_MS),
  );
  const additions = groups
    .filter(group => !group.externalIds.some(externalId => importedIds.has(externalId)))
    .map(group => toHealthItem(group.longest));
  return { additions, updates: [], alreadyImportedCount: groups.length - additions.length };
}
