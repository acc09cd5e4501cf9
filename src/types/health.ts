import type { Interval } from './time';

export interface SleepSample extends Interval {
  /** `asleep` covers every sleep stage. */
  state: 'inBed' | 'asleep' | 'awake';
}

export interface Workout extends Interval {
  id: string;
  /** The kind of workout, such as "Running". */
  name: string;
  /** The time from `start` to `end` without pauses. */
  durationMs: number;
}

/** Read-only access to Health. Queries return the samples that start within `range`. */
export interface HealthStore {
  isAvailable(): Promise<boolean>;
  /** Prompts once. iOS does not reveal the answer: after a refusal, queries return no samples. */
  requestAccess(): Promise<void>;
  listSleepSamples(range: Interval): Promise<SleepSample[]>;
  listWorkouts(range: Interval): Promise<Workout[]>;
}
