import { sql } from 'drizzle-orm';
import { DATABASE_FILE_NAME } from '../../constants/database';
import { SECOND_MS } from '../../constants/time';
import { openDatabase, type Database } from '../../db/database';
import {
  createDatabaseSource,
  hasAnyActivity,
  replaceAllRecords,
} from '../../db/repositories/backups';
import { updateSyncState } from '../../db/repositories/syncState';
import type { Session } from '../../db/session';
import { createSnapshot, deleteDatabase, listSnapshots, moveDatabase } from '../../db/snapshots';
import { toDateKey } from '../../rules/calendar';
import { UserError } from '../../rules/errors';
import type { Snapshot } from '../../rules/snapshots';
import type { Devices } from '../../types/devices';
import type { Services } from '../context';
import type { Backup } from './restore';

const WORKING_COPY_NAME = 'working-copy.sqlite';
/** Most visits are a single tap, which a snapshot must not delay. */
const DAILY_SNAPSHOT_DELAY_MS = 5 * SECOND_MS;

export function loadSnapshots({ devices }: Pick<Services, 'devices'>): Promise<Snapshot[]> {
  return listSnapshots(devices.databaseFiles);
}

/** Opens a checked and migrated copy, which leaves the snapshot itself unmodified. */
async function openWorkingCopy(devices: Devices, snapshot: Snapshot): Promise<Database> {
  await deleteDatabase(devices.databaseFiles, WORKING_COPY_NAME);
  await devices.databaseFiles.copyFile(snapshot.fileName, WORKING_COPY_NAME);
  const database = await openDatabase(WORKING_COPY_NAME, devices);
  const [row] = await database.read(session => session.values(sql`PRAGMA quick_check(1)`));
  if (row?.[0] !== 'ok') {
    await database.close();
    throw new UserError('This snapshot is damaged. Try an earlier one.');
  }
  return database;
}

/** Calls `handleBackup` with the snapshot's records, which are readable until it settles. */
export async function readSnapshot<Result>(
  devices: Devices,
  snapshot: Snapshot,
  handleBackup: (backup: Backup) => Promise<Result>,
): Promise<Result> {
  const database = await openWorkingCopy(devices, snapshot);
  try {
    return await database.read(session =>
      handleBackup({ createdAt: snapshot.createdAt, source: createDatabaseSource(session) }),
    );
  } finally {
    await database.close();
    await deleteDatabase(devices.databaseFiles, WORKING_COPY_NAME);
  }
}

/** Replaces a database that will not open with the working copy. The old file is kept. */
async function promoteWorkingCopy({ databaseFiles, clock }: Devices) {
  await moveDatabase(databaseFiles, DATABASE_FILE_NAME, `unreadable-${clock.getTime()}.sqlite`);
  await moveDatabase(databaseFiles, WORKING_COPY_NAME, DATABASE_FILE_NAME);
}

/** The unreadable file held the sync switch, which the user may have turned off. */
function disableSync(session: Session, now: number) {
  return updateSyncState(session, now, { isEnabled: false });
}

/** The snapshot includes its sync token, so later changes return from iCloud once sync is on. */
export async function recoverFromSnapshot(devices: Devices, snapshot: Snapshot) {
  const database = await openWorkingCopy(devices, snapshot);
  await database.writeUntracked(disableSync).finally(database.close);
  await promoteWorkingCopy(devices);
}

/** Records keep their own `updatedAt`, so later changes return from iCloud once sync is on. */
export async function recoverFromBackup(devices: Devices, { source }: Backup) {
  await deleteDatabase(devices.databaseFiles, WORKING_COPY_NAME);
  const database = await openDatabase(WORKING_COPY_NAME, devices);
  try {
    await database.writeUntracked(async (session, now) => {
      await replaceAllRecords(session, source, 0);
      await disableSync(session, now);
    });
  } finally {
    await database.close();
  }
  await promoteWorkingCopy(devices);
}

export async function takeDailySnapshot({ database, devices }: Services) {
  const today = toDateKey(devices.clock.getTime());
  const snapshots = await loadSnapshots({ devices });
  const isDue = !snapshots.some(
    ({ reason, createdAt }) => reason === 'daily' && toDateKey(createdAt) === today,
  );
  if (isDue && (await database.read(hasAnyActivity))) {
    await devices.backgroundTasks.runTask(() =>
      database.readConcurrently((session, now) =>
        createSnapshot(session, devices.databaseFiles, 'daily', now),
      ),
    );
  }
}

export function startSnapshotWorker(services: Services): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  function scheduleSnapshot() {
    clearTimeout(timeout);
    // After a failure, such as a full disk, the next foreground or midnight tries again.
    timeout = setTimeout(
      () => takeDailySnapshot(services).catch(() => undefined),
      DAILY_SNAPSHOT_DELAY_MS,
    );
  }

  scheduleSnapshot();
  const unsubscribe = services.database.subscribe(cause => {
    if (cause === 'foreground' || cause === 'environment') {
      scheduleSnapshot();
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(timeout);
  };
}
