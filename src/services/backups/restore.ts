import { CONTINUE_WINDOW_MS } from '../../constants/limits';
import { replaceAllRecords, type RecordSource } from '../../db/repositories/backups';
import { findRunningEntry } from '../../db/repositories/entries';
import type { Session } from '../../db/session';
import { deleteDatabase, listSnapshots, writeSnapshot } from '../../db/snapshots';
import { createDamagedBackupError } from '../../rules/backupFormat';
import { formatSnapshotFileName, listDisplacedSnapshots } from '../../rules/snapshots';
import type { RecordKind } from '../../types/records';
import type { Interval } from '../../types/time';
import type { Services } from '../context';
import { yieldToEventLoop } from '../eventLoop';
import { stopRunningEntry } from '../timer';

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

/**
 * A timer that ran in an old backup ends when the backup was made, unless it still runs on this
 * phone. Otherwise it would count all the time since.
 */
async function applyBackup(session: Session, now: number, { source, createdAt }: Backup) {
  const previousRunning = await findRunningEntry(session);
  await replaceAllRecords(session, source, now);
  const running = await findRunningEntry(session);
  if (running?.id !== previousRunning?.id && now - createdAt >= CONTINUE_WINDOW_MS) {
    await stopRunningEntry(session, createdAt);
  }
}

/**
 * Replaces the data with `backup` in one tracked write, so that it syncs and can be undone. Only a
 * successful restore displaces older snapshots, since one of them may be the backup itself.
 */
export function restoreBackup({ database, devices }: Services, backup: Backup) {
  const { backgroundTasks, clock, databaseFiles } = devices;
  return backgroundTasks.runTask(async () => {
    const displacedSnapshots = listDisplacedSnapshots(
      await listSnapshots(databaseFiles),
      'restore',
    );
    const snapshotName = formatSnapshotFileName('restore', clock.getTime());
    await database.readConcurrently(session => writeSnapshot(session, databaseFiles, snapshotName));
    try {
      const outcome = await database.write((session, now) => applyBackup(session, now, backup));
      // The restore has committed, so a failed deletion must not be reported as its failure.
      await Promise.allSettled(
        displacedSnapshots.map(({ fileName }) => deleteDatabase(databaseFiles, fileName)),
      );
      return outcome;
    } catch (error) {
      await deleteDatabase(databaseFiles, snapshotName);
      throw error;
    }
  });
}
