import { getCatalog } from '../../db/repositories/catalog';
import { findRunningEntry } from '../../db/repositories/entries';
import { listGoals } from '../../db/repositories/goals';
import { getSetting } from '../../db/repositories/settings';
import { sumTrackedTime } from '../../db/repositories/totals';
import type { Session } from '../../db/session';
import { floorToSecond, getPeriodBounds } from '../../rules/calendar';
import { isTicking } from '../../rules/entryTiming';
import { sumSubjectTime, type GoalProgress } from '../../rules/goals/progress';
import { resolveGoals, type ResolvedGoal } from '../../rules/goals/selection';
import { PREFERRED_GOAL_IDS } from '../../rules/goals/settings';
import { WEEK_STARTS_ON } from '../../rules/settings';
import type { Services } from '../context';
import { isProActive } from '../entitlement';

export async function listResolvedGoals(session: Session, now: number): Promise<ResolvedGoal[]> {
  return resolveGoals(await listGoals(session), await getCatalog(session), {
    isPro: await isProActive(session, now),
    preferredIds: await getSetting(session, PREFERRED_GOAL_IDS),
  });
}

/** Returns every goal with its progress in the current period, oldest goal first. */
export async function listGoalProgress(session: Session, now: number): Promise<GoalProgress[]> {
  const goals = await listResolvedGoals(session, now);
  const weekStartsOn = await getSetting(session, WEEK_STARTS_ON);
  const running = await findRunningEntry(session);
  const units = [...new Set(goals.map(({ goal }) => goal.period))];
  const totalsPerUnit = await sumTrackedTime(
    session,
    units.map(unit => getPeriodBounds(unit, now, { weekStartsOn })),
    now,
  );
  return goals.map(({ goal, subject, state }) => {
    const isTimed =
      running && isTicking(running) && subject.activityIds.includes(running.activityId);
    return {
      goal,
      subject,
      state,
      bounds: getPeriodBounds(goal.period, now, { weekStartsOn }),
      trackedMs: sumSubjectTime(subject, totalsPerUnit[units.indexOf(goal.period)] ?? {}),
      tickingFrom: isTimed ? Math.max(floorToSecond(now), running.start) : null,
    };
  });
}

export function loadGoalProgress({ database }: Services): Promise<GoalProgress[]> {
  return database.read(listGoalProgress);
}
