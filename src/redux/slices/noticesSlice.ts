import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ToastNotice {
  message: string;
  isError?: boolean;
  /** The write that the toast offers to undo. */
  changeId?: number | null;
}

interface NoticesState {
  toast: ToastNotice | null;
  /** The heights, by id, of the stacked views at the bottom edge that the toast must clear. */
  reservedHeights: Record<string, number>;
}

const initialState: NoticesState = { toast: null, reservedHeights: {} };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    showToast(state, action: PayloadAction<ToastNotice>) {
      state.toast = action.payload;
    },
    dismissToast(state) {
      state.toast = null;
    },
    reserveBottomSpace(state, action: PayloadAction<{ id: string; height: number }>) {
      state.reservedHeights[action.payload.id] = action.payload.height;
    },
    releaseBottomSpace(state, action: PayloadAction<string>) {
      delete state.reservedHeights[action.payload];
    },
  },
});

export const { showToast, dismissToast, reserveBottomSpace, releaseBottomSpace } =
  noticesSlice.actions;
