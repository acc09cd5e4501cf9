import { getCatalog, getEffectiveRate } from '../db/repositories/catalog';
import {
  listEntriesInRange,
  softDeleteEntries,
  updateEntry,
  updateEntryTiming,
} from '../db/repositories/entries';
import { callProcedure } from '../db/repositories/procedures';
import { findLiveRecord } from '../db/repositories/records';
import type { Session } from '../db/session';
import { getPeriodBounds, getUtcOffset } from '../rules/calendar';
import { listUnarchivedActivities, type Catalog } from '../rules/catalog';
import {
  getDraftTiming,
  suggestLogInterval,
  validateEntryDraft,
  type EntryDraft,
} from '../rules/entryDraft';
import { getSegments } from '../rules/entryTiming';
import { UserError } from '../rules/errors';
import { findOverlaps, subtractOverlaps, type Overlap } from '../rules/overlaps';
import type { Entry, EntryTiming } from '../types/records';
import type { Interval } from '../types/time';
import type { Services } from './context';
import { createId } from './ids';

export type OverlapResolution = 'allow' | 'trimOthers' | 'trimThis';

export interface EntryEditorState {
  catalog: Catalog;
  /** Null for a new entry. */
  entry: Entry | null;
  draft: EntryDraft;
}

export interface OverlapPreview {
  overlaps: Overlap[];
  /** The edited entry's timing under `trimThis`, or null if nothing would remain. */
  trimmed: EntryTiming | null;
}

export async function requireEntry(session: Session, entryId: string): Promise<Entry> {
  const entry = await findLiveRecord(session, 'entry', entryId);
  if (!entry) {
    throw new UserError('This entry has been deleted.');
  }
  return entry;
}

/** Inserts a finished entry through the timer SQL and returns its id. */
export async function insertLoggedEntry(
  session: Session,
  now: number,
  fields: Interval & Pick<Entry, 'activityId' | 'note' | 'source' | 'externalId'>,
): Promise<string> {
  const entryId = createId();
  await callProcedure(session, 'timer_log', {
    now,
    entry_id: entryId,
    activity_id: fields.activityId,
    start_at: fields.start,
    end_at: fields.end,
    start_utc_offset: getUtcOffset(fields.start),
    end_utc_offset: getUtcOffset(fields.end),
    note: fields.note,
    source: fields.source,
    external_id: fields.externalId,
  });
  return entryId;
}

/** Loads the entry `entryId`, or a suggested new entry on the day that contains `day`. */
export function loadEntryEditor(
  { database }: Services,
  { entryId, day }: { entryId?: string; day?: number },
): Promise<EntryEditorState> {
  return database.read(async (session, now) => {
    const catalog = await getCatalog(session);
    if (entryId !== undefined) {
      const entry = await requireEntry(session, entryId);
      const { activityId, start, end, note } = entry;
      return { catalog, entry, draft: { activityId, start, end, note } };
    }
    const bounds = getPeriodBounds('day', day ?? now);
    const segments = (await listEntriesInRange(session, bounds)).flatMap(entry =>
      getSegments(entry, now),
    );
    const [firstActivity, ...otherActivities] = listUnarchivedActivities(catalog);
    const activityId = firstActivity && otherActivities.length === 0 ? firstActivity.id : '';
    return {
      catalog,
      entry: null,
      draft: { activityId, note: '', ...suggestLogInterval(bounds, segments, now) },
    };
  });
}

async function getOverlapPreview(
  session: Session,
  now: number,
  timing: EntryTiming,
  entryId?: string,
): Promise<OverlapPreview> {
  const neighbors = await listEntriesInRange(session, {
    start: timing.start,
    end: timing.end ?? now,
  });
  const overlaps = findOverlaps(
    timing,
    neighbors.filter(entry => entry.id !== entryId),
    now,
  );
  return { overlaps, trimmed: subtractOverlaps(timing, overlaps, now) };
}

export function previewOverlaps({ database }: Services, draft: EntryDraft, entry: Entry | null) {
  return database.read((session, now) =>
    getOverlapPreview(session, now, getDraftTiming(draft, entry), entry?.id),
  );
}

/** Applies `resolution` between the stored `entry` and the entries that overlap it. */
export async function resolveOverlaps(
  session: Session,
  now: number,
  entry: EntryTiming & { id: string },
  resolution: OverlapResolution,
): Promise<void> {
  if (resolution === 'allow') {
    return;
  }
  const { overlaps, trimmed } = await getOverlapPreview(session, now, entry, entry.id);
  if (resolution === 'trimThis') {
    if (!trimmed) {
      throw new UserError('Other entries cover all of this time, so trimming would leave nothing.');
    }
    await updateEntryTiming(session, entry, trimmed);
    return;
  }
  if (overlaps.some(overlap => overlap.entry.invoiceId !== null)) {
    throw new UserError('An entry that has been billed can’t be trimmed.');
  }
  for (const overlap of overlaps) {
    if (overlap.trimmed) {
      await updateEntryTiming(session, overlap.entry, overlap.trimmed);
    } else {
      await softDeleteEntries(session, [overlap.entry.id], now);
    }
  }
}

function assertValidDraft(draft: EntryDraft, original: Entry | null, now: number) {
  const [message] = Object.values(validateEntryDraft(draft, original, now));
  if (message) {
    throw new UserError(message);
  }
}

/** Logs a finished entry. The result is its id. */
export function logEntry(
  { database }: Services,
  draft: EntryDraft,
  resolution: OverlapResolution = 'allow',
) {
  return database.write(async (session, now) => {
    const fields = { ...draft, end: draft.end ?? now };
    assertValidDraft(fields, null, now);
    const id = await insertLoggedEntry(session, now, {
      ...fields,
      source: 'manual',
      externalId: null,
    });
    await resolveOverlaps(session, now, { ...getDraftTiming(fields, null), id }, resolution);
    return id;
  });
}

/** An entry keeps its rate, unless it is unbilled and moves to another activity. */
async function getRateAfterSave(session: Session, entry: Entry | null, activityId: string) {
  const keepsRate = entry && (entry.activityId === activityId || entry.invoiceId !== null);
  return keepsRate ? entry.rateCentsSnapshot : getEffectiveRate(session, activityId);
}

/** Returns the rate that `entry` (null for a new one) would have if saved under `activityId`. */
export function previewRate({ database }: Services, entry: Entry | null, activityId: string) {
  return database.read(session => getRateAfterSave(session, entry, activityId));
}

/** Applies only `changes`, so that a stop or a sync during editing is not overwritten. */
export function editEntry(
  { database }: Services,
  entryId: string,
  changes: Partial<EntryDraft>,
  resolution: OverlapResolution = 'allow',
) {
  return database.write(async (session, now) => {
    const entry = await requireEntry(session, entryId);
    const draft = { ...entry, ...changes };
    assertValidDraft(draft, entry, now);

    await updateEntry(session, entryId, {
      activityId: draft.activityId,
      note: draft.note,
      rateCentsSnapshot: await getRateAfterSave(session, entry, draft.activityId),
    });
    const timing = getDraftTiming(draft, entry);
    await updateEntryTiming(session, entry, timing);
    await resolveOverlaps(session, now, { ...timing, id: entryId }, resolution);
  });
}

export function deleteEntries({ database }: Services, entryIds: string[]) {
  return database.write((session, now) => softDeleteEntries(session, entryIds, now));
}
