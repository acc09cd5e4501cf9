import { ENTRY_ERRORS } from '../../constants/entryErrors';
import { getEffectiveRate } from '../../db/repositories/catalog';
import { updateEntry, updateEntryTiming } from '../../db/repositories/entries';
import {
  findAvailableActivityId,
  listEntriesByExternalId,
  listEntriesInExternalIdRange,
} from '../../db/repositories/externalEntries';
import { upsertRecords, type NewRecord } from '../../db/repositories/records';
import { putSetting } from '../../db/repositories/settings';
import { sumTrackedTime } from '../../db/repositories/totals';
import type { Session } from '../../db/session';
import { getUtcOffset } from '../../rules/calendar';
import { splitIntoChunks, sumValues } from '../../rules/collections';
import { getDuration } from '../../rules/entryTiming';
import { UserError } from '../../rules/errors';
import {
  isMostlyCovered,
  type HealthCounts,
  type HealthItem,
  type HealthKind,
  type HealthPlan,
  type HealthUpdate,
} from '../../rules/health/plan';
import { HEALTH_ACTIVITIES } from '../../rules/health/request';
import { getSleepIdPrefix, planSleepImport } from '../../rules/health/sleep';
import { getWorkoutExternalId, planWorkoutImport } from '../../rules/health/workouts';
import type { Services } from '../context';
import { requirePro } from '../entitlement';
import { createId } from '../ids';
import type { HealthData, ProgressListener } from './readHealth';

const INSERT_BATCH_SIZE = 250;

export interface HealthImportOptions {
  /** Leaves out the items that entries of the same activity already mostly cover. */
  skipsTracked: boolean;
}

interface ActivityPlan extends HealthPlan {
  kind: HealthKind;
  activityId: string;
  skippedCount: number;
}

async function planSleep(session: Session, { nights, queryRange }: HealthData) {
  const importedEntries = await listEntriesInExternalIdRange(
    session,
    getSleepIdPrefix(queryRange.start),
    getSleepIdPrefix(queryRange.end),
  );
  return planSleepImport(nights, importedEntries);
}

async function planWorkouts(session: Session, { workouts }: HealthData) {
  const entries = await listEntriesByExternalId(session, workouts.map(getWorkoutExternalId));
  return planWorkoutImport(workouts, new Set(entries.map(entry => entry.externalId)));
}

async function listUntrackedItems(
  session: Session,
  now: number,
  items: HealthItem[],
  activityId: string,
): Promise<HealthItem[]> {
  const spans = items.map(({ timing: { start, end } }) => ({ start, end }));
  const totals = await sumTrackedTime(session, spans, now);
  return items.filter(
    ({ timing }, index) =>
      !isMostlyCovered(getDuration(timing, now), totals[index]?.[activityId] ?? 0),
  );
}

async function planImport(
  session: Session,
  now: number,
  data: HealthData,
  { skipsTracked }: HealthImportOptions,
): Promise<ActivityPlan[]> {
  const sources = [
    { kind: 'sleep', activityId: data.request.sleepActivityId, buildPlan: planSleep },
    { kind: 'workouts', activityId: data.request.workoutActivityId, buildPlan: planWorkouts },
  ] as const;

  const plans: ActivityPlan[] = [];
  for (const { kind, activityId, buildPlan } of sources) {
    if (activityId === null) {
      continue;
    }
    if (!(await findAvailableActivityId(session, activityId))) {
      throw new UserError(ENTRY_ERRORS.activityUnavailable);
    }
    const plan = await buildPlan(session, data);
    const additions = skipsTracked
      ? await listUntrackedItems(session, now, plan.additions, activityId)
      : plan.additions;
    const skippedCount = plan.additions.length - additions.length;
    plans.push({ ...plan, kind, activityId, additions, skippedCount });
  }
  return plans;
}

function countPlan(plan: ActivityPlan, now: number): HealthCounts {
  return {
    kind: plan.kind,
    addedCount: plan.additions.length,
    addedMs: sumValues(plan.additions.map(({ timing }) => getDuration(timing, now))),
    updatedCount: plan.updates.length,
    alreadyImportedCount: plan.alreadyImportedCount,
    skippedCount: plan.skippedCount,
  };
}

/** Returns the counts that importing `data` would give. */
export function previewHealthImport(
  { database }: Services,
  data: HealthData,
  options: HealthImportOptions,
): Promise<HealthCounts[]> {
  return database.read(async (session, now) =>
    (await planImport(session, now, data, options)).map(plan => countPlan(plan, now)),
  );
}

async function buildEntries(
  session: Session,
  now: number,
  { activityId, additions }: ActivityPlan,
): Promise<NewRecord<'entry'>[]> {
  const rateCentsSnapshot = await getEffectiveRate(session, activityId);
  return additions.map(({ externalId, timing, note }) => ({
    ...timing,
    id: createId(),
    activityId,
    note,
    source: 'health',
    externalId,
    rateCentsSnapshot,
    startUtcOffset: getUtcOffset(timing.start),
    endUtcOffset: getUtcOffset(timing.end),
    updatedAt: now,
  }));
}

async function applyUpdate(session: Session, { entry, item, obsoleteEntryIds }: HealthUpdate) {
  await updateEntryTiming(session, entry, item.timing);
  await updateEntry(session, entry.id, { externalId: item.externalId });
  for (const entryId of obsoleteEntryIds) {
    await updateEntry(session, entryId, { deleted: true });
  }
}

/** Imports `data` as one write, so that it is stored, and undone, as a whole. */
export function importHealthData(
  { database }: Services,
  data: HealthData,
  options: HealthImportOptions,
  onProgress?: ProgressListener,
) {
  return database.write<HealthCounts[]>(async (session, now) => {
    await requirePro(session, now, 'health');
    // The plan is made again, because entries may have changed since the preview.
    const plans = await planImport(session, now, data, options);
    const entryLists: NewRecord<'entry'>[][] = [];
    for (const plan of plans) {
      entryLists.push(await buildEntries(session, now, plan));
      for (const update of plan.updates) {
        await applyUpdate(session, update);
      }
    }

    const batches = splitIntoChunks(entryLists.flat(), INSERT_BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      await upsertRecords(session, 'entry', batch);
      onProgress?.((index + 1) / batches.length);
    }

    const { sleepActivityId, workoutActivityId } = data.request;
    await putSetting(session, HEALTH_ACTIVITIES, { sleepActivityId, workoutActivityId }, now);
    return plans.map(plan => countPlan(plan, now));
  });
}
