import { FREE_GOAL_LIMIT } from '../../constants/limits';
import type { Goal } from '../../types/goals';
import { expandToActivityIds, type Catalog } from '../catalog';

/** The activity or group that a goal measures. */
export interface GoalSubject {
  name: string;
  /** A group has neither a colour nor an icon. */
  color?: string;
  icon?: string;
  archived: boolean;
  /** Every activity whose time counts. */
  activityIds: string[];
}

export interface ResolvedGoal {
  goal: Goal;
  subject: GoalSubject;
  /** A `locked` goal is switched on, but beyond the free limit. */
  state: 'active' | 'locked' | 'off';
}

export function findGoalSubject(
  catalog: Catalog,
  { targetType, targetId }: Pick<Goal, 'targetType' | 'targetId'>,
): GoalSubject | undefined {
  const activityIds = [...expandToActivityIds(catalog, [targetId])];
  if (targetType === 'group') {
    const group = catalog.groups.find(({ id }) => id === targetId);
    return group && { name: group.name, archived: false, activityIds };
  }
  const activity = catalog.activitiesById.get(targetId);
  if (!activity) {
    return undefined;
  }
  const { path, color, icon, archived } = activity;
  return { name: path, color, icon, archived, activityIds };
}

/**
 * Derives the state of `goals`, which are sorted oldest first. Without Pro, `preferredIds` and then
 * the oldest stay active. The limit is never stored, so that a phone without the entitlement cannot
 * switch goals off on another. A goal whose subject is missing is omitted.
 */
export function resolveGoals(
  goals: readonly Goal[],
  catalog: Catalog,
  { isPro, preferredIds }: { isPro: boolean; preferredIds: readonly string[] },
): ResolvedGoal[] {
  const resolvedGoals = goals.flatMap((goal): ResolvedGoal[] => {
    const subject = findGoalSubject(catalog, goal);
    if (!subject) {
      return [];
    }
    return [{ goal, subject, state: goal.active && !subject.archived ? 'active' : 'off' }];
  });
  if (isPro) {
    return resolvedGoals;
  }
  const activeIds = listActiveGoals(resolvedGoals).map(({ goal }) => goal.id);
  const lockedIds = [
    ...activeIds.filter(id => preferredIds.includes(id)),
    ...activeIds.filter(id => !preferredIds.includes(id)),
  ].slice(FREE_GOAL_LIMIT);
  return resolvedGoals.map(resolved =>
    lockedIds.includes(resolved.goal.id) ? { ...resolved, state: 'locked' } : resolved,
  );
}

export function listActiveGoals<Item extends ResolvedGoal>(goals: readonly Item[]): Item[] {
  return goals.filter(({ state }) => state === 'active');
}

/** True if one more active goal requires Pro. */
export function isAtFreeGoalLimit(goals: readonly ResolvedGoal[]): boolean {
  return listActiveGoals(goals).length >= FREE_GOAL_LIMIT;
}
