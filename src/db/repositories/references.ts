// Clears the references that other records hold to activities and groups.
import { and } from 'drizzle-orm';
import { PINNED_ACTIVITY_IDS } from '../../rules/settings';
import { goals, reminders } from '../schema/goals';
import { places } from '../schema/places';
import { isLive, isOneOf, type Session } from '../session';
import { getSetting, putSetting } from './settings';

function matchGoals(targetIds: string[]) {
  return and(isLive(goals), isOneOf(goals.targetId, targetIds));
}

export async function deleteGoalsOf(session: Session, targetIds: string[]) {
  await session.update(goals).set({ deleted: true }).where(matchGoals(targetIds));
}

export async function deactivateGoalsOf(session: Session, targetIds: string[]) {
  await session.update(goals).set({ active: false }).where(matchGoals(targetIds));
}

export async function deletePlacesOf(session: Session, activityIds: string[]) {
  await session
    .update(places)
    .set({ deleted: true })
    .where(isOneOf(places.activityId, activityIds));
}

export async function unlinkReminders(session: Session, activityIds: string[]) {
  await session
    .update(reminders)
    .set({ activityId: null })
    .where(and(isLive(reminders), isOneOf(reminders.activityId, activityIds)));
}

export async function unpinActivities(session: Session, activityIds: string[], now: number) {
  const pinnedIds = await getSetting(session, PINNED_ACTIVITY_IDS);
  const remainingIds = pinnedIds.filter(id => !activityIds.includes(id));
  if (remainingIds.length < pinnedIds.length) {
    await putSetting(session, PINNED_ACTIVITY_IDS, remainingIds, now);
  }
}
