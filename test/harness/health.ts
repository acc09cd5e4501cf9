import { getLength } from '../../src/rules/intervals';
import { importHealthData } from '../../src/services/health/importHealth';
import { readHealthData } from '../../src/services/health/readHealth';
import { parseInterval } from './time';

/** A time from 18:00 onwards is on the evening before the test date. */
export function parseNightInterval(start, end) {
  return parseInterval(
    ...[start, end].map(time => (time >= '18:00' ? `2027-01-06 ${time}` : time)),
  );
}

export function buildSleepSample(state, start, end) {
  return { state, ...parseNightInterval(start, end) };
}

export function buildWorkout(id, start, end, fields = {}) {
  const interval = parseInterval(start, end);
  return { ...interval, id, name: 'Running', durationMs: getLength(interval), ...fields };
}

/** Imports a night from 23:00 to 07:00 on the test date. */
export async function importNight(services, sleepActivityId) {
  services.devices.healthStore.script.sleepSamples = [buildSleepSample('asleep', '23:00', '07:00')];
  const range = parseInterval('00:00', '2027-01-08 00:00');
  const data = await readHealthData(services, { sleepActivityId, workoutActivityId: null, range });
  return importHealthData(services, data, { skipsTracked: false });
}
