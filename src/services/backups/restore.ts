import { replaceAllRecords, type RecordSource } from '../../db/repositories/backups';
import { createSnapshot } from '../../db/snapshots';
import { createDamagedBackupError } from '../../rules/backupFormat';
import type { SnapshotReason } from '../../rules/snapshots';
import type { RecordKind } from '../../types/records';
import type { Interval } from '../../types/time';
import type { Services } from '../context';
import { yieldToEventLoop } from '../eventLoop';

/** A backup file or a snapshot. */
export interface Backup {
  createdAt: number;
  source: RecordSource;
}

export interface BackupSummary {
  /** Live records only. */
  counts: Partial<Record<RecordKind, number>>;
  /** Covers the starts of the live entries. Null if there are none. */
  entryRange: Interval | null;
}

/** Reads and validates all of `backup` without changing anything. */
export async function summarizeBackup({ source }: Backup): Promise<BackupSummary> {
  const summary: BackupSummary = { counts: {}, entryRange: null };
  let runningCount = 0;
  await source(async batch => {
    for (const { kind, record } of batch.filter(item => !item.record.deleted)) {
      summary.counts[kind] = (summary.counts[kind] ?? 0) + 1;
      if ('pauses' in record) {
        runningCount += record.end === null ? 1 : 0;
        summary.entryRange = {
          start: Math.min(record.start, summary.entryRange?.start ?? Infinity),
          end: Math.max(record.start + 1, summary.entryRange?.end ?? -Infinity),
        };
      }
    }
    await yieldToEventLoop();
  });
  if (runningCount > 1) {
    throw createDamagedBackupError(`It holds ${runningCount} running timers.`);
  }
  return summary;
}

export function takeSnapshot({ database, devices }: Services, reason: SnapshotReason) {
  return devices.backgroundTasks.runTask(() =>
    database.read((session, now) => createSnapshot(session, devices.databaseFiles, reason, now)),
  );
}

/** Replaces the data with `backup` in one tracked write, so that it syncs and can be undone. */
export async function restoreBackup(services: Services, { source }: Backup) {
  await takeSnapshot(services, 'restore');
  return services.database.write((session, now) => replaceAllRecords(session, source, now));
}
