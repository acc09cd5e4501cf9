import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FREE_ENTITLEMENT } from '../../rules/pro';
import type { EntitlementState } from '../../types/billing';

const initialState: EntitlementState = { ...FREE_ENTITLEMENT, isPro: false };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    setEntitlement(state, action: PayloadAction<EntitlementState>) {
      // Assigning fields keeps the state's identity when nothing changed.
      Object.assign(state, action.payload);
    },
  },
});

export const { setEntitlement } = entitlementSlice.actions;
