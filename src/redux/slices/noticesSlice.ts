import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ToastNotice {
  message: string;
  isError?: boolean;
  /** The write that the toast offers to undo. */
  changeId?: number | null;
}

const initialState: { toast: ToastNotice | null } = { toast: null };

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
  },
});

export const { showToast, dismissToast } = noticesSlice.actions;
