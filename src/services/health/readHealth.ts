import { DAY_MS } from '../../constants/time';
import { getCatalog } from '../../db/repositories/catalog';
import { findAvailableActivityId } from '../../db/repositories/externalEntries';
import { getSetting } from '../../db/repositories/settings';
import { splitIntoPeriods } from '../../rules/calendar';
import type { Catalog } from '../../rules/catalog';
import { UserError } from '../../rules/errors';
import {
  HAS_REQUESTED_HEALTH_ACCESS,
  HEALTH_ACTIVITIES,
  healthRequestSchema,
  type HealthActivities,
  type HealthRequest,
} from '../../rules/health/request';
import { buildNights, type Night } from '../../rules/health/sleep';
import { containsInstant } from '../../rules/intervals';
import { parseInput } from '../../rules/validation';
import type { HealthStore, SleepSample, Workout } from '../../types/health';
import type { Interval } from '../../types/time';
import type { Services } from '../context';
import { requirePro } from '../entitlement';
import { saveSetting } from '../settings';

/** Health matches samples by their start, so the nights at a range's bounds need a wider query. */
const QUERY_MARGIN_MS = 7 * DAY_MS;

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface HealthSetup {
  isAvailable: boolean;
  hasRequestedAccess: boolean;
  catalog: Catalog;
  lastActivities: HealthActivities;
}

/** What Health holds for a request. */
export interface HealthData {
  request: HealthRequest;
  queryRange: Interval;
  /** The nights that end within the requested range. */
  nights: Night[];
  /** The workouts that start within the requested range. */
  workouts: Workout[];
}

export async function loadHealthSetup({ database, devices }: Services): Promise<HealthSetup> {
  const isAvailable = await devices.healthStore.isAvailable();
  return database.read(async session => {
    const { sleepActivityId, workoutActivityId } = await getSetting(session, HEALTH_ACTIVITIES);
    return {
      isAvailable,
      hasRequestedAccess: await getSetting(session, HAS_REQUESTED_HEALTH_ACCESS),
      catalog: await getCatalog(session),
      lastActivities: {
        sleepActivityId: await findAvailableActivityId(session, sleepActivityId),
        workoutActivityId: await findAvailableActivityId(session, workoutActivityId),
      },
    };
  });
}

export async function requestHealthAccess(services: Services) {
  try {
    await services.devices.healthStore.requestAccess();
  } catch {
    throw new UserError('Health access couldn’t be requested. Please try again.');
  }
  return saveSetting(services, HAS_REQUESTED_HEALTH_ACCESS, true);
}

/** Reads a month at a time, which bounds the size of each native payload. */
async function readSamples(
  healthStore: HealthStore,
  { sleepActivityId, workoutActivityId }: HealthActivities,
  range: Interval,
  onProgress?: ProgressListener,
) {
  const months = splitIntoPeriods(range, 'month');
  const sleepBatches: SleepSample[][] = [];
  const workoutBatches: Workout[][] = [];
  try {
    // A restored phone keeps the app's data but not its Health permission.
    await healthStore.requestAccess();
    for (const [index, month] of months.entries()) {
      if (sleepActivityId !== null) {
        sleepBatches.push(await healthStore.listSleepSamples(month));
      }
      if (workoutActivityId !== null) {
        workoutBatches.push(await healthStore.listWorkouts(month));
      }
      onProgress?.((index + 1) / months.length);
    }
  } catch {
    throw new UserError('Health couldn’t be read. Keep your iPhone unlocked and try again.');
  }
  return { sleepSamples: sleepBatches.flat(), workouts: workoutBatches.flat() };
}

/** Reads the finished nights and workouts for `input`. Writes nothing. */
export async function readHealthData(
  { database, devices }: Services,
  input: HealthRequest,
  onProgress?: ProgressListener,
): Promise<HealthData> {
  await database.read((session, now) => requirePro(session, now, 'health'));
  const request = parseInput(healthRequestSchema, input);
  const { range } = request;
  const now = devices.clock.getTime();
  const queryRange = {
    start: range.start - QUERY_MARGIN_MS,
    end: Math.min(range.end + QUERY_MARGIN_MS, now),
  };
  const samples = await readSamples(devices.healthStore, request, queryRange, onProgress);
  return {
    request,
    queryRange,
    nights: buildNights(samples.sleepSamples).filter(
      ({ timing }) => containsInstant(range, timing.end) && timing.end <= now,
    ),
    workouts: samples.workouts.filter(
      workout => containsInstant(range, workout.start) && workout.end <= now,
    ),
  };
}
