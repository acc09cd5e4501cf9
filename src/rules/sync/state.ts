import * as v from 'valibot';
import type { SyncStatus } from '../../types/sync';
import type { SettingDefinition } from '../settings';

const syncStateSchema = v.object({
  isEnabled: v.optional(v.boolean(), true),
  /** The iCloud account that this database syncs with. */
  accountId: v.nullish(v.string(), null),
  /** `purged` lasts until the user consents, even if another phone recreates the zone. */
  zone: v.optional(v.picklist(['absent', 'created', 'purged']), 'absent'),
  token: v.nullish(v.string(), null),
  /** Increments whenever `token` is discarded, after which iCloud may lack any record. */
  epoch: v.optional(v.number(), 0),
  /** The last epoch for which the records that iCloud lacks have been marked unsent. */
  reconciledEpoch: v.optional(v.number(), 0),
  /** Pulled running entries, which are applied with the last page of the pull. */
  deferredRecords: v.optional(
    v.array(v.object({ key: v.string(), tag: v.string(), payload: v.string() })),
    [],
  ),
  /** Identifies this phone's last upload, in case its response was lost. */
  lastPushId: v.nullish(v.string(), null),
  lastSyncedAt: v.nullish(v.number(), null),
});

export type SyncState = v.InferOutput<typeof syncStateSchema>;

export const SYNC_STATE: SettingDefinition<SyncState> = {
  key: 'syncState',
  scope: 'local',
  schema: syncStateSchema,
  defaultValue: v.parse(syncStateSchema, {}),
};

export const IDLE_SYNC_STATUS: SyncStatus = { isSyncing: false, pauseReason: null, progress: null };
