import { getCatalog } from '../../db/repositories/catalog';
import { updateGoal } from '../../db/repositories/goals';
import { findLiveRecord, upsertRecords } from '../../db/repositories/records';
import { putSetting } from '../../db/repositories/settings';
import type { Session } from '../../db/session';
import { UserError } from '../../rules/errors';
import {
  createGoalDraft,
  goalDraftSchema,
  parseTargetMinutes,
  type GoalDraft,
} from '../../rules/goals/draft';
import { findGoalSubject, isAtFreeGoalLimit, listActiveGoals } from '../../rules/goals/selection';
import { PREFERRED_GOAL_IDS } from '../../rules/goals/settings';
import { parseInput } from '../../rules/validation';
import type { Goal } from '../../types/goals';
import type { Services } from '../context';
import { requirePro } from '../entitlement';
import { createId } from '../ids';
import { listResolvedGoals } from './progress';

async function requireGoal(session: Session, goalId: string): Promise<Goal> {
  const goal = await findLiveRecord(session, 'goal', goalId);
  if (!goal) {
    throw new UserError('That goal has been deleted.');
  }
  return goal;
}

/** `goal` is null without `goalId`. */
export function loadGoalForEditing({ database }: Services, goalId?: string) {
  return database.read(async session => ({
    catalog: await getCatalog(session),
    goal: goalId === undefined ? null : await requireGoal(session, goalId),
  }));
}

/** Applies `changes` to the goal `goalId`, or creates one from them. The result is its id. */
export function saveGoal({ database }: Services, changes: Partial<GoalDraft>, goalId?: string) {
  return database.write(async (session, now) => {
    const previous = goalId === undefined ? null : await requireGoal(session, goalId);
    const { duration, ...draft } = parseInput(goalDraftSchema, {
      ...createGoalDraft(previous),
      ...changes,
    });
    const subject = findGoalSubject(await getCatalog(session), draft);
    if (!subject) {
      throw new UserError(`That ${draft.targetType} has been deleted.`);
    }
    if (draft.active && subject.archived) {
      throw new UserError(`“${subject.name}” is archived. Unarchive it to use this goal.`);
    }
    const isActivation = draft.active && !previous?.active;
    if (isActivation && isAtFreeGoalLimit(await listResolvedGoals(session, now))) {
      await requirePro(session, now, 'goals');
    }

    const fields = { ...draft, targetMinutes: parseTargetMinutes(duration) };
    if (previous) {
      await updateGoal(session, previous.id, fields);
      return previous.id;
    }
    const id = createId();
    await upsertRecords(session, 'goal', [{ ...fields, id, createdAt: now, updatedAt: now }]);
    return id;
  });
}

export function deleteGoal({ database }: Services, goalId: string) {
  return database.write(session => updateGoal(session, goalId, { deleted: true }));
}

/** Makes `lockedGoalId` one of the free goals in place of `activeGoalId`. No goal is modified. */
export function swapFreeGoal({ database }: Services, lockedGoalId: string, activeGoalId: string) {
  return database.write(async (session, now) => {
    const preferredIds = listActiveGoals(await listResolvedGoals(session, now)).map(({ goal }) =>
      goal.id === activeGoalId ? lockedGoalId : goal.id,
    );
    await putSetting(session, PREFERRED_GOAL_IDS, preferredIds, now);
  });
}
