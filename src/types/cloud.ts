/** A record in the user's private iCloud database. `payload` is opaque to the transport. */
export interface CloudRecord {
  key: string;
  /** Assigned by the server on every save. */
  tag: string;
  payload: string;
}

export interface CloudUpload {
  key: string;
  /** The save fails with `conflict` if the server holds a version with any other tag. */
  expectedTag: string | null;
  payload: string;
}

export interface CloudChanges {
  records: CloudRecord[];
  token: string;
  hasMore: boolean;
}

export const CLOUD_ERROR_CODES = [
  'offline',
  'signedOut',
  'restricted',
  'quotaExceeded',
  /** A transient failure: throttling, an outage or a timeout. */
  'unavailable',
  'limitExceeded',
  'tokenExpired',
  /** The zone does not exist, typically because the user deleted the app's iCloud data. */
  'zoneMissing',
  /** The zone cannot be decrypted, because the user reset their iCloud Keychain. */
  'encryptionReset',
  'rejected',
] as const;

export type CloudErrorCode = (typeof CLOUD_ERROR_CODES)[number];

export interface CloudFailure {
  code: CloudErrorCode;
  retryAfterMs: number;
}

export type CloudSaveResult =
  | { status: 'saved'; tag: string }
  | { status: 'conflict'; serverRecord: CloudRecord }
  | { status: 'failed'; failure: CloudFailure };

/** Moves records to and from the app's zone. A failed request rejects with a `CloudError`. */
export interface CloudTransport {
  getAccountId(): Promise<string>;
  /** Does nothing if the zone exists. */
  createZone(): Promise<void>;
  deleteZone(): Promise<void>;
  /** Returns the current version of records changed since `token`, or of all records for null. */
  fetchChanges(token: string | null, limit: number): Promise<CloudChanges>;
  /** Returns one result per upload, in the same order. Not atomic. */
  saveRecords(uploads: CloudUpload[]): Promise<CloudSaveResult[]>;
}

export interface Connectivity {
  /** Calls `listener` when the network changes. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
