import { sql } from 'drizzle-orm';
import {
  formatSnapshotFileName,
  listDisplacedSnapshots,
  parseSnapshots,
  type Snapshot,
  type SnapshotReason,
} from '../rules/snapshots';
import type { DatabaseFiles } from '../types/sql';
import type { Session } from './session';

const PARTIAL_FILE_NAME = 'partial-snapshot.sqlite';

export async function listSnapshots(files: DatabaseFiles): Promise<Snapshot[]> {
  return parseSnapshots(await files.listFiles());
}

/** Lists `fileName` and its `-wal`, `-shm` and `-journal` files, as far as they exist. */
async function listDatabaseParts(files: DatabaseFiles, fileName: string): Promise<string[]> {
  return (await files.listFiles()).filter(name => name.startsWith(fileName));
}

export async function deleteDatabase(files: DatabaseFiles, fileName: string) {
  for (const name of await listDatabaseParts(files, fileName)) {
    await files.deleteFile(name);
  }
}

export async function moveDatabase(files: DatabaseFiles, sourceName: string, targetName: string) {
  await deleteDatabase(files, targetName);
  for (const name of await listDatabaseParts(files, sourceName)) {
    await files.moveFile(name, name.replace(sourceName, targetName));
  }
}

/** Copies the database to `fileName`. SQLite refuses this inside a transaction. */
export async function writeSnapshot(session: Session, files: DatabaseFiles, fileName: string) {
  await deleteDatabase(files, PARTIAL_FILE_NAME);
  try {
    // The file gets its name only once it is complete, so an interrupted copy is never listed.
    await session.run(sql`VACUUM INTO ${files.getPath(PARTIAL_FILE_NAME)}`);
    await moveDatabase(files, PARTIAL_FILE_NAME, fileName);
  } finally {
    await deleteDatabase(files, PARTIAL_FILE_NAME);
  }
}

/** Writes a new snapshot file, and deletes the older ones that it displaces. */
export async function createSnapshot(
  session: Session,
  files: DatabaseFiles,
  reason: SnapshotReason,
  now: number,
) {
  const displacedSnapshots = listDisplacedSnapshots(await listSnapshots(files), reason);
  await writeSnapshot(session, files, formatSnapshotFileName(reason, now));
  for (const { fileName } of displacedSnapshots) {
    await deleteDatabase(files, fileName);
  }
}
