// Decides when to sync, and publishes the status.
import { SYNC_BATCH_SIZE, SYNC_CHANGE_DELAY_MS } from '../../constants/sync';
import { SECOND_MS } from '../../constants/time';
import type { ChangeCause, Database } from '../../db/database';
import {
  CloudError,
  getPauseReason,
  getRetryDelay,
  SyncBlockedError,
} from '../../rules/sync/failures';
import { IDLE_SYNC_STATUS } from '../../rules/sync/state';
import { createTaskQueue } from '../../rules/taskQueue';
import type { Devices } from '../../types/devices';
import type { SyncStatus } from '../../types/sync';
import { retryQuarantinedRecords } from './pull';
import type { SyncContext } from './requests';
import { runSync } from './run';

/** Each announcement reruns the visible queries, so a long pull announces at most this often. */
const ANNOUNCEMENT_INTERVAL_MS = 2 * SECOND_MS;

export interface SyncEngine {
  getStatus(): SyncStatus;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (status: SyncStatus) => void): () => void;
  /** Resolves after a run that started after this call. A failure is reported in the status. */
  requestSync(): Promise<void>;
  /** Syncs now, and then on every trigger. Returns the function that stops it. */
  start(): () => void;
}

export function createSyncEngine(database: Database, devices: Devices): SyncEngine {
  const { backgroundTasks, clock, cloud, connectivity } = devices;
  const listeners = new Set<(status: SyncStatus) => void>();
  const enqueueTask = createTaskQueue();
  let status = IDLE_SYNC_STATUS;
  let isStarted = false;
  let hasRetriedQuarantine = false;
  let isChangeSyncScheduled = false;
  let queuedRun: Promise<void> | null = null;
  let failureCount = 0;
  /** The pending retry. While `isThrottled`, iCloud has asked for no requests before it. */
  let retry: { timeout: ReturnType<typeof setTimeout>; isThrottled: boolean } | null = null;

  function updateStatus(changes: Partial<SyncStatus>) {
    status = { ...status, ...changes };
    listeners.forEach(listener => listener(status));
  }

  function cancelRetry() {
    clearTimeout(retry?.timeout);
    retry = null;
  }

  function scheduleRetry(retryAfterMs: number) {
    const timeout = setTimeout(
      () => {
        retry = null;
        requestSync();
      },
      Math.max(getRetryDelay(++failureCount), retryAfterMs),
    );
    retry = { timeout, isThrottled: retryAfterMs > 0 };
  }

  async function syncRecords() {
    let announcedAt = clock.getTime();
    let hasUnannouncedChanges = false;
    const context: SyncContext = {
      database,
      cloud,
      batchSize: SYNC_BATCH_SIZE,
      onProgress: progress => updateStatus({ progress, pauseReason: null }),
      onRecordsChanged() {
        hasUnannouncedChanges = clock.getTime() - announcedAt < ANNOUNCEMENT_INTERVAL_MS;
        if (!hasUnannouncedChanges) {
          announcedAt = clock.getTime();
          database.announceChange('sync');
        }
      },
    };
    try {
      if (!hasRetriedQuarantine) {
        await retryQuarantinedRecords(context);
        hasRetriedQuarantine = true;
      }
      await runSync(context);
    } finally {
      if (hasUnannouncedChanges) {
        database.announceChange('sync');
      }
    }
  }

  async function executeRun() {
    queuedRun = null;
    if (retry?.isThrottled) {
      return;
    }
    cancelRetry();
    updateStatus({ isSyncing: true });
    try {
      await syncRecords();
      failureCount = 0;
      updateStatus(IDLE_SYNC_STATUS);
    } catch (error) {
      updateStatus({ ...IDLE_SYNC_STATUS, pauseReason: getPauseReason(error) });
      if (isStarted && !(error instanceof SyncBlockedError)) {
        scheduleRetry(error instanceof CloudError ? error.retryAfterMs : 0);
      }
    }
  }

  function requestSync(): Promise<void> {
    queuedRun ??= backgroundTasks.runTask(() => enqueueTask(executeRun));
    return queuedRun;
  }

  /** The delay is inside a background task, because users lock the phone right after a tap. */
  function scheduleChangeSync() {
    isChangeSyncScheduled = true;
    backgroundTasks.runTask(async () => {
      await new Promise<void>(resolve => setTimeout(resolve, SYNC_CHANGE_DELAY_MS));
      isChangeSyncScheduled = false;
      if (isStarted) {
        await requestSync();
      }
    });
  }

  /** Foregrounding or a new network may have ended an outage, so the back-off starts again. */
  function restartSync() {
    failureCount = 0;
    requestSync();
  }

  function handleChange(cause: ChangeCause) {
    if (cause === 'foreground') {
      restartSync();
    } else if ((cause === 'write' || cause === 'external') && !isChangeSyncScheduled) {
      scheduleChangeSync();
    }
  }

  return {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    requestSync,
    start() {
      isStarted = true;
      const unsubscribeFromChanges = database.subscribe(handleChange);
      const unsubscribeFromConnectivity = connectivity.subscribe(restartSync);
      requestSync();
      return () => {
        isStarted = false;
        cancelRetry();
        unsubscribeFromChanges();
        unsubscribeFromConnectivity();
      };
    },
  };
}
