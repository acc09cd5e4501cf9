import { getLength } from '../../src/rules/intervals';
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
