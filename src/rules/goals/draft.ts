import * as v from 'valibot';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { GOAL_DIRECTIONS, GOAL_PERIODS, GOAL_TARGET_TYPES, type Goal } from '../../types/goals';
import { parseDurationInput } from '../durationInput';
import { getTargetMs } from './progress';
import { formatGoalDuration } from './text';

const MAX_TARGETS_MS = { day: DAY_MS, week: 7 * DAY_MS, month: 31 * DAY_MS };

/** Returns 0 if `text` is not a duration of whole minutes. */
export function parseTargetMinutes(text: string): number {
  const minutes = (parseDurationInput(text) ?? 0) / MINUTE_MS;
  return Number.isInteger(minutes) ? minutes : 0;
}

export const goalDraftSchema = v.pipe(
  v.object({
    targetType: v.picklist(GOAL_TARGET_TYPES),
    targetId: v.pipe(v.string(), v.nonEmpty('Choose what this goal is for.')),
    period: v.picklist(GOAL_PERIODS),
    direction: v.picklist(GOAL_DIRECTIONS),
    /** As typed. */
    duration: v.pipe(
      v.string(),
      v.check(
        text => parseTargetMinutes(text) > 0,
        'Enter a time of one minute or more, such as 45m or 1h 30m.',
      ),
    ),
    active: v.boolean(),
  }),
  v.forward(
    v.check(
      ({ duration, period }) => parseTargetMinutes(duration) * MINUTE_MS <= MAX_TARGETS_MS[period],
      ({ input: { period } }) =>
        `A ${period} has only ${formatGoalDuration(MAX_TARGETS_MS[period])}. Enter a shorter time.`,
    ),
    ['duration'],
  ),
);

export type GoalDraft = v.InferOutput<typeof goalDraftSchema>;

/** Returns the draft of an existing goal, or the defaults for a new one. */
export function createGoalDraft(goal: Goal | null): GoalDraft {
  if (goal) {
    const { targetType, targetId, period, direction, active } = goal;
    const duration = formatGoalDuration(getTargetMs(goal));
    return { targetType, targetId, period, direction, duration, active };
  }
  return {
    targetType: 'activity',
    targetId: '',
    period: 'day',
    direction: 'atLeast',
    duration: '30m',
    active: true,
  };
}
