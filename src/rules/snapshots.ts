export type SnapshotReason = 'daily' | 'restore' | 'migration';

export interface Snapshot {
  fileName: string;
  reason: SnapshotReason;
  createdAt: number;
}

const RETAINED_COUNTS: Record<SnapshotReason, number> = { daily: 5, restore: 3, migration: 2 };

export function formatSnapshotFileName(reason: SnapshotReason, createdAt: number): string {
  return `snapshot-${createdAt}-${reason}.sqlite`;
}

/** Returns the snapshots among `fileNames`, newest first. */
export function parseSnapshots(fileNames: string[]): Snapshot[] {
  return fileNames
    .flatMap(fileName => {
      const match = /^snapshot-(\d+)-(daily|restore|migration)\.sqlite$/.exec(fileName);
      return match
        ? [{ fileName, createdAt: Number(match[1]), reason: match[2] as SnapshotReason }]
        : [];
    })
    .sort((a, b) => b.createdAt - a.createdAt);
}

/** Returns the snapshots, of `snapshots` newest first, that one more for `reason` displaces. */
export function listDisplacedSnapshots(snapshots: Snapshot[], reason: SnapshotReason): Snapshot[] {
  return snapshots
    .filter(snapshot => snapshot.reason === reason)
    .slice(RETAINED_COUNTS[reason] - 1);
}
