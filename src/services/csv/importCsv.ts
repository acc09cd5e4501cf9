import { ACTIVITY_COLORS } from '../../constants/activityColors';
import { DEFAULT_ACTIVITY_ICON } from '../../constants/activityIcons';
import { getCatalog, getEffectiveRate, getNextSortOrder } from '../../db/repositories/catalog';
import { listEntriesEndingAt } from '../../db/repositories/csv';
import { upsertRecords, type NewRecord } from '../../db/repositories/records';
import { activities } from '../../db/schema/catalog';
import type { Session } from '../../db/session';
import { splitIntoChunks } from '../../rules/collections';
import { createActivityMatcher, type ActivityTarget } from '../../rules/csv/activityPaths';
import { columnsFormSchema } from '../../rules/csv/columns';
import { createDuplicateIndex } from '../../rules/csv/duplicates';
import { parseInput } from '../../rules/validation';
import type { CsvDocument, CsvEntry, DateOrderQuestion } from '../../types/csv';
import type { Interval } from '../../types/time';
import type { Services } from '../context';
import { createId, createIdSequence } from '../ids';
import { createPhaseReporter, type ProgressOptions, type ReportProgress } from './progress';
import { parseCsvDocument, type ParsedCsv } from './readCsv';

const BATCH_SIZE = 1000;

/** Describes the entries that an import adds. */
export interface ImportSummary {
  entryCount: number;
  totalMs: number;
  range: Interval | null;
  newActivityPaths: string[];
  duplicateCount: number;
}

export interface ImportPreview extends ParsedCsv {
  summary: ImportSummary;
}

/** Separates `entries` into new ones and duplicates, and matches their activities. */
async function planImport(session: Session, entries: CsvEntry[], reportProgress: ReportProgress) {
  const matcher = createActivityMatcher(await getCatalog(session), createId);
  const duplicateIndex = createDuplicateIndex();
  const indexedEnds = new Set<number>();
  const newEntries: CsvEntry[] = [];
  const range = { start: Infinity, end: -Infinity };
  let totalMs = 0;

  const batches = splitIntoChunks(entries, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    const ends = batch.map(entry => entry.end).filter(end => !indexedEnds.has(end));
    for (const existing of await listEntriesEndingAt(session, ends)) {
      indexedEnds.add(existing.end);
      duplicateIndex.addEntry(matcher.getTargetId(existing.activityId), existing);
    }
    for (const entry of batch) {
      if (!duplicateIndex.consumeMatch(matcher.matchCell(entry.activity).id, entry)) {
        newEntries.push(entry);
        range.start = Math.min(range.start, entry.start);
        range.end = Math.max(range.end, entry.end);
        totalMs += entry.end - entry.start - entry.pausedMs;
      }
    }
    reportProgress((index + 1) / batches.length);
  }

  const summary: ImportSummary = {
    entryCount: newEntries.length,
    totalMs,
    range: newEntries.length > 0 ? range : null,
    newActivityPaths: matcher.newActivities.map(activity => activity.path),
    duplicateCount: entries.length - newEntries.length,
  };
  return { matcher, newEntries, summary };
}

/** Writes nothing. Resolves to a question if the order of day and month is ambiguous. */
export async function previewImport(
  { database, devices }: Services,
  document: CsvDocument,
  options: ProgressOptions = {},
): Promise<ImportPreview | { question: DateOrderQuestion }> {
  parseInput(columnsFormSchema, document);
  const now = devices.clock.getTime();
  const parsed = await parseCsvDocument(document, now, createPhaseReporter(options, 0, 0.8));
  if ('question' in parsed) {
    return parsed;
  }
  const { summary } = await database.read(session =>
    planImport(session, parsed.entries, createPhaseReporter(options, 0.8, 1)),
  );
  return { ...parsed, summary };
}

/** Import is free and loses nothing, so it creates subcategories without Pro too. */
async function insertActivities(session: Session, targets: ActivityTarget[], now: number) {
  const firstSortOrder = await getNextSortOrder(session, activities);
  const records = targets.map(({ id, name, parentId, archived }, index) => {
    const sortOrder = firstSortOrder + index;
    const color = ACTIVITY_COLORS[sortOrder % ACTIVITY_COLORS.length] ?? ACTIVITY_COLORS[0];
    const appearance = { color: color.value, icon: DEFAULT_ACTIVITY_ICON };
    return {
      ...appearance,
      id,
      name,
      parentId,
      archived,
      sortOrder,
      createdAt: now,
      updatedAt: now,
    };
  });
  await upsertRecords(session, 'activity', records);
}

function buildEntryRecord(
  id: string,
  { start, end, pausedMs, note, startUtcOffset, endUtcOffset }: CsvEntry,
  activityId: string,
  rateCentsSnapshot: number | null,
  now: number,
): NewRecord<'entry'> {
  return {
    id,
    activityId,
    start,
    end,
    // A pause with no known position lies at the end.
    pauses: pausedMs > 0 ? [{ start: end - pausedMs, end }] : [],
    pausedMs,
    note,
    source: 'import',
    rateCentsSnapshot,
    startUtcOffset,
    endUtcOffset,
    updatedAt: now,
  };
}

/**
 * Adds the previewed `entries` in one transaction. They are planned again inside it, because sync
 * can have changed the history since the preview.
 */
export function commitImport(
  { database }: Services,
  entries: CsvEntry[],
  options: ProgressOptions = {},
) {
  options.onProgress?.(0);
  return database.write(async (session, now) => {
    const plan = await planImport(session, entries, createPhaseReporter(options, 0, 0.1));
    await insertActivities(session, plan.matcher.newActivities, now);

    const reportProgress = createPhaseReporter(options, 0.1, 1);
    const createEntryId = createIdSequence();
    const ratesByActivityId = new Map<string, number | null>();
    const batches = splitIntoChunks(plan.newEntries, BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      const records: NewRecord<'entry'>[] = [];
      for (const entry of batch) {
        const { id } = plan.matcher.matchCell(entry.activity);
        if (!ratesByActivityId.has(id)) {
          ratesByActivityId.set(id, await getEffectiveRate(session, id));
        }
        const rateCents = ratesByActivityId.get(id) ?? null;
        records.push(buildEntryRecord(createEntryId(), entry, id, rateCents, now));
      }
      await upsertRecords(session, 'entry', records);
      reportProgress((index + 1) / batches.length);
    }
    return plan.summary;
  });
}
