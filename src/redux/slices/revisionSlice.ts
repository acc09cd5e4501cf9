import { createSlice } from '@reduxjs/toolkit';

/** Increments on every announced change. Queries rerun when it does. */
export const revisionSlice = createSlice({
  name: 'revision',
  initialState: 0,
  reducers: { incrementRevision: revision => revision + 1 },
});

export const { incrementRevision } = revisionSlice.actions;
