import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import type { SleepSample, Workout } from '../../src/types/health';
import type { Interval } from '../../src/types/time';
import { createRandom, type Random } from './random';

const WORKOUT_NAMES = ['Running', 'Cycling', 'Yoga', 'Functional strength training'];

function generateStages(inBed: Interval, random: Random): SleepSample[] {
  const stages: SleepSample[] = [];
  let start = inBed.start + random.nextInteger(5, 25) * MINUTE_MS;
  while (start < inBed.end) {
    const isAwake = random.nextFraction() < 0.2;
    const minutes = isAwake ? random.nextInteger(2, 15) : random.nextInteger(5, 30);
    const end = Math.min(start + minutes * MINUTE_MS, inBed.end);
    stages.push({ state: isAwake ? 'awake' : 'asleep', start, end });
    start = end;
  }
  return stages;
}

/** Generates the night that ends on `day`: the phone's time in bed, and stages from two sources. */
export function generateSleepSamples(day: Interval): SleepSample[] {
  const random = createRandom(day.start / MINUTE_MS);
  const inBed: SleepSample = {
    state: 'inBed',
    start: day.start - random.nextInteger(30, 100) * MINUTE_MS,
    end: day.start + random.nextInteger(370, 440) * MINUTE_MS,
  };
  return [inBed, ...generateStages(inBed, random), ...generateStages(inBed, random)];
}

export function generateWorkouts(day: Interval): Workout[] {
  const random = createRandom(day.start / MINUTE_MS + 1);
  const start = day.start + 18 * HOUR_MS + random.nextInteger(0, 60) * MINUTE_MS;
  const durationMs = random.nextInteger(25, 70) * MINUTE_MS;
  const name = random.pickItem(WORKOUT_NAMES);
  return random.nextFraction() < 0.5
    ? [{ id: `sample-${day.start}`, name, start, end: start + durationMs, durationMs }]
    : [];
}
