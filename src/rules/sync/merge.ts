import type { RecordKind } from '../../types/records';
import { serializeRecord, type StoredRecord } from '../records/serialization';

export interface Merge<Kind extends RecordKind> {
  winner: StoredRecord<Kind>;
  isRemoteWinner: boolean;
  /** The losing version, if each version was written unaware of the other. */
  concurrentLoser: StoredRecord<Kind> | null;
}

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
  );
}

/** Omits `invoiceId`, which each phone derives itself, so it can differ within one version. */
function getTieBreakKey<Kind extends RecordKind>(kind: Kind, record: StoredRecord<Kind>): string {
  return JSON.stringify({ ...serializeRecord(kind, record), invoiceId: undefined }, sortKeys);
}

/**
 * The later `updatedAt` wins. A tie goes to a live record over a deleted one, and then to the
 * greater content, so every phone picks the same version. Equal versions return `remote`.
 */
function selectWinner<Kind extends RecordKind>(
  kind: Kind,
  local: StoredRecord<Kind>,
  remote: StoredRecord<Kind>,
): StoredRecord<Kind> {
  if (local.updatedAt !== remote.updatedAt) {
    return local.updatedAt > remote.updatedAt ? local : remote;
  }
  if (local.deleted !== remote.deleted) {
    return remote.deleted ? local : remote;
  }
  return getTieBreakKey(kind, local) > getTieBreakKey(kind, remote) ? local : remote;
}

export function mergeVersions<Kind extends RecordKind>(
  kind: Kind,
  local: StoredRecord<Kind> | undefined,
  remote: StoredRecord<Kind>,
  isConcurrent: boolean,
): Merge<Kind> {
  if (!local) {
    return { winner: remote, isRemoteWinner: true, concurrentLoser: null };
  }
  const winner = selectWinner(kind, local, remote);
  const isRemoteWinner = winner === remote;
  const loser = isRemoteWinner ? local : remote;
  return { winner, isRemoteWinner, concurrentLoser: isConcurrent ? loser : null };
}

export function listRemoteWinners<Kind extends RecordKind>(merges: Merge<Kind>[]) {
  return merges.filter(merge => merge.isRemoteWinner).map(merge => merge.winner);
}
