import HealthKit from 'react-native-health';
import { SECOND_MS } from '../constants/time';
import { getRootMessage } from '../rules/errors';
import { toIsoString } from '../rules/records/fields';
import type { HealthStore, SleepSample, Workout } from '../types/health';
import type { Interval } from '../types/time';

// The library declares both results as `HealthValue[]`. These are what its native code sends.
interface NativeSleepSample {
  value: string;
  startDate: string;
  endDate: string;
}

interface NativeWorkout {
  id: string;
  activityName: string;
  start: string;
  end: string;
  /** Seconds, without pauses. Added by the patch in `patches/`. */
  duration: number;
}

const SLEEP_STATES: Record<string, SleepSample['state']> = {
  INBED: 'inBed',
  ASLEEP: 'asleep',
  CORE: 'asleep',
  DEEP: 'asleep',
  REM: 'asleep',
  AWAKE: 'awake',
};

// The library's enums exist only as types.
const { Observers, Permissions } = HealthKit.Constants;

function callHealthKit<Result>(
  invoke: (callback: (error: unknown, result: unknown) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    invoke((error, result) =>
      error ? reject(new Error(getRootMessage(error))) : resolve(result as Result),
    );
  });
}

function toQueryOptions({ start, end }: Interval) {
  return { startDate: toIsoString(start), endDate: toIsoString(end), ascending: true };
}

/** The library writes offsets as `+0100`. ECMAScript's date format requires `+01:00`. */
function parseHealthDate(text: string): number {
  return Date.parse(text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));
}

/** Turns "FunctionalStrengthTraining" into "Functional strength training". */
function formatWorkoutName(activityName: string): string {
  return activityName === 'Other'
    ? 'Workout'
    : activityName.replace(/\B[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
}

function toSleepSamples({ value, startDate, endDate }: NativeSleepSample): SleepSample[] {
  const state = SLEEP_STATES[value];
  return state ? [{ state, start: parseHealthDate(startDate), end: parseHealthDate(endDate) }] : [];
}

function toWorkout({ id, activityName, start, end, duration }: NativeWorkout): Workout {
  return {
    id,
    name: formatWorkoutName(activityName),
    start: parseHealthDate(start),
    end: parseHealthDate(end),
    durationMs: Math.round(duration * SECOND_MS),
  };
}

export const healthStore: HealthStore = {
  isAvailable: () => callHealthKit(callback => HealthKit.isAvailable(callback)),
  async requestAccess() {
    const permissions = { read: [Permissions.SleepAnalysis, Permissions.Workout], write: [] };
    await callHealthKit(callback => HealthKit.initHealthKit({ permissions }, callback));
  },
  async listSleepSamples(range) {
    const samples = await callHealthKit<NativeSleepSample[]>(callback =>
      HealthKit.getSleepSamples(toQueryOptions(range), callback),
    );
    return samples.flatMap(toSleepSamples);
  },
  // `getAnchoredWorkouts` drops the workouts that have no metadata.
  async listWorkouts(range) {
    const workouts = await callHealthKit<NativeWorkout[]>(callback =>
      HealthKit.getSamples({ ...toQueryOptions(range), type: Observers.Workout }, callback),
    );
    return workouts.map(toWorkout);
  },
};
