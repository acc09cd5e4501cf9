import { eq, sql } from 'drizzle-orm';
import type { Goal, Reminder } from '../../types/goals';
import { goals, reminders } from '../schema/goals';
import type { Session } from '../session';
import { selectRecords, type NewRecord } from './records';

/** Lists the live goals, oldest first. */
export function listGoals(session: Session): Promise<Goal[]> {
  return selectRecords(session, 'goal', sql`WHERE deleted = 0 ORDER BY created_at, id`);
}

export async function updateGoal(
  session: Session,
  goalId: string,
  changes: Partial<NewRecord<'goal'>>,
) {
  await session.update(goals).set(changes).where(eq(goals.id, goalId));
}

/** Lists the live reminders by time of day. */
export function listReminders(session: Session): Promise<Reminder[]> {
  return selectRecords(session, 'reminder', sql`WHERE deleted = 0 ORDER BY time, id`);
}

export async function updateReminder(
  session: Session,
  reminderId: string,
  changes: Partial<NewRecord<'reminder'>>,
) {
  await session.update(reminders).set(changes).where(eq(reminders.id, reminderId));
}
