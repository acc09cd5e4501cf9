import { CloudError } from '../../src/rules/sync/failures';
import { createId } from '../../src/services/ids';
import type {
  CloudChanges,
  CloudErrorCode,
  CloudRecord,
  CloudSaveResult,
  CloudUpload,
} from '../../src/types/cloud';

/** One account's private database, in memory, with CloudKit's paging, tags and failures. */
export function createCloudServer(accountId = 'account-1') {
  /** The change feed. A record's tag is its index, and a superseded version is null. */
  const feed: (CloudRecord | null)[] = [];
  const recordsByKey = new Map<string, CloudRecord>();
  let zoneError: CloudErrorCode | null = 'zoneMissing';
  let tokenPrefix = createId();

  function assertZoneExists() {
    if (zoneError) {
      throw new CloudError(zoneError);
    }
  }

  function putRecord(key: string, payload: string): CloudRecord {
    const previous = recordsByKey.get(key);
    if (previous) {
      feed[Number(previous.tag)] = null;
    }
    const record = { key, tag: String(feed.length), payload };
    feed.push(record);
    recordsByKey.set(key, record);
    return record;
  }

  function getSaveFailure(key: string): CloudErrorCode | null {
    if (zoneError) {
      return zoneError;
    }
    if (server.isFull) {
      return 'quotaExceeded';
    }
    return server.shouldReject(key) ? 'rejected' : null;
  }

  function saveRecord({ key, expectedTag, payload }: CloudUpload): CloudSaveResult {
    const code = getSaveFailure(key);
    if (code) {
      return { status: 'failed', failure: { code, retryAfterMs: 0 } };
    }
    const serverRecord = recordsByKey.get(key);
    return serverRecord && serverRecord.tag !== expectedTag
      ? { status: 'conflict', serverRecord }
      : { status: 'saved', tag: putRecord(key, payload).tag };
  }

  function parseToken(token: string): number {
    const [prefix, feedIndex] = token.split(':');
    if (prefix !== tokenPrefix) {
      throw new CloudError('tokenExpired');
    }
    return Number(feedIndex);
  }

  const server = {
    accountId,
    isFull: false,
    /** Larger saves fail with `limitExceeded`, and pages are no larger. */
    maxRequestSize: 400,
    shouldReject: (_key: string) => false,
    /** Stores a record unconditionally, as a scripted remote change. */
    putRecord,
    listRecords: () => [...recordsByKey.values()],
    expireTokens() {
      tokenPrefix = createId();
    },
    createZone() {
      if (zoneError === 'zoneMissing') {
        zoneError = null;
      }
    },
    deleteZone(cause: 'zoneMissing' | 'encryptionReset' = 'zoneMissing') {
      zoneError = cause;
      feed.fill(null);
      recordsByKey.clear();
      server.expireTokens();
    },
    fetchChanges(token: string | null, limit: number): CloudChanges {
      assertZoneExists();
      const pageSize = Math.min(limit, server.maxRequestSize);
      const records: CloudRecord[] = [];
      let feedIndex = token === null ? 0 : parseToken(token);
      while (feedIndex < feed.length && records.length < pageSize) {
        const record = feed[feedIndex++];
        if (record) {
          records.push(record);
        }
      }
      return { records, token: `${tokenPrefix}:${feedIndex}`, hasMore: feedIndex < feed.length };
    },
    saveRecords(uploads: CloudUpload[]): CloudSaveResult[] {
      if (uploads.length > server.maxRequestSize) {
        throw new CloudError('limitExceeded');
      }
      return uploads.map(saveRecord);
    },
  };
  return server;
}

export type CloudServer = ReturnType<typeof createCloudServer>;
