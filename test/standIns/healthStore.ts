import { containsInstant } from '../../src/rules/intervals';
import type { HealthStore, SleepSample, Workout } from '../../src/types/health';
import type { Interval } from '../../src/types/time';

export const HEALTH_STATES = ['granted', 'denied', 'failing', 'unavailable'] as const;

interface HealthScript {
  state: (typeof HEALTH_STATES)[number];
  hasPrompted: boolean;
  sleepSamples: SleepSample[];
  workouts: Workout[];
}

export function createScriptedHealthStore(): HealthStore & { script: HealthScript } {
  const script: HealthScript = {
    state: 'granted',
    hasPrompted: false,
    sleepSamples: [],
    workouts: [],
  };

  /** Like HealthKit, it fails before the prompt, matches by start, and hides a refusal. */
  function querySamples<Sample extends Interval>(samples: Sample[], range: Interval): Sample[] {
    if (script.state === 'failing' || !script.hasPrompted) {
      throw new Error(
        `Query failed with state "${script.state}", hasPrompted ${script.hasPrompted}`,
      );
    }
    return script.state === 'granted'
      ? samples.filter(sample => containsInstant(range, sample.start))
      : [];
  }

  return {
    script,
    isAvailable: async () => script.state !== 'unavailable',
    async requestAccess() {
      script.hasPrompted = true;
    },
    listSleepSamples: async range => querySamples(script.sleepSamples, range),
    listWorkouts: async range => querySamples(script.workouts, range),
  };
}
