import { getCatalog } from '../db/repositories/catalog';
import { findRunningEntry } from '../db/repositories/entries';
import { listReminders, updateReminder } from '../db/repositories/goals';
import { findLiveRecord, upsertRecords } from '../db/repositories/records';
import { getSetting } from '../db/repositories/settings';
import type { Session } from '../db/session';
import { getActivity, type CatalogActivity } from '../rules/catalog';
import { isTicking } from '../rules/entryTiming';
import { UserError } from '../rules/errors';
import { createReminderDraft, reminderDraftSchema, type ReminderDraft } from '../rules/reminders';
import { WEEK_STARTS_ON } from '../rules/settings';
import { parseInput } from '../rules/validation';
import type { Reminder } from '../types/goals';
import { requireActivity } from './activities/catalog';
import type { Services } from './context';
import { requirePro } from './entitlement';
import { createId } from './ids';

export interface StartOffer {
  activity: CatalogActivity;
  /** The activity whose timer a start would stop. */
  interruptedActivity: CatalogActivity | null;
}

async function requireReminder(session: Session, reminderId: string): Promise<Reminder> {
  const reminder = await findLiveRecord(session, 'reminder', reminderId);
  if (!reminder) {
    throw new UserError('That reminder has been deleted.');
  }
  return reminder;
}

export function loadReminders({ database }: Services) {
  return database.read(async session => ({
    reminders: await listReminders(session),
    catalog: await getCatalog(session),
    weekStartsOn: await getSetting(session, WEEK_STARTS_ON),
  }));
}

/** `reminder` is null without `reminderId`. */
export function loadReminderForEditing({ database }: Services, reminderId?: string) {
  return database.read(async session => ({
    reminder: reminderId === undefined ? null : await requireReminder(session, reminderId),
    catalog: await getCatalog(session),
    weekStartsOn: await getSetting(session, WEEK_STARTS_ON),
  }));
}

/** Applies `changes` to the reminder `reminderId`, or creates one from them. The result is its id. */
export function saveReminder(
  { database }: Services,
  changes: Partial<ReminderDraft>,
  reminderId?: string,
) {
  return database.write(async (session, now) => {
    await requirePro(session, now, 'reminders');
    const previous = reminderId === undefined ? null : await requireReminder(session, reminderId);
    const draft = parseInput(reminderDraftSchema, { ...createReminderDraft(previous), ...changes });
    if (changes.activityId) {
      requireActivity(await getCatalog(session), changes.activityId);
    }
    if (previous) {
      await updateReminder(session, previous.id, draft);
      return previous.id;
    }
    const id = createId();
    await upsertRecords(session, 'reminder', [{ ...draft, id, updatedAt: now }]);
    return id;
  });
}

export function deleteReminder({ database }: Services, reminderId: string) {
  return database.write(session => updateReminder(session, reminderId, { deleted: true }));
}

/** Resolves to null if the reminder has no activity that can be started, or its timer is running. */
export function findStartOffer(
  { database }: Services,
  reminderId: string,
): Promise<StartOffer | null> {
  return database.read(async session => {
    const reminder = await findLiveRecord(session, 'reminder', reminderId);
    if (!reminder?.activityId) {
      return null;
    }
    const catalog = await getCatalog(session);
    const activity = getActivity(catalog, reminder.activityId);
    const running = await findRunningEntry(session);
    const isSameActivity = running?.activityId === activity.id;
    if (activity.archived || (isSameActivity && isTicking(running))) {
      return null;
    }
    const interruptedActivity =
      running && !isSameActivity ? getActivity(catalog, running.activityId) : null;
    return { activity, interruptedActivity };
  });
}
