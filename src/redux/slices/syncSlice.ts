import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { IDLE_SYNC_STATUS } from '../../rules/sync/state';
import type { SyncStatus } from '../../types/sync';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: IDLE_SYNC_STATUS,
  reducers: { setSyncStatus: (_status, action: PayloadAction<SyncStatus>) => action.payload },
});

export const { setSyncStatus } = syncSlice.actions;
