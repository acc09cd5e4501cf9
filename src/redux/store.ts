import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { entitlementSlice } from './slices/entitlementSlice';
import { noticesSlice } from './slices/noticesSlice';
import { revisionSlice } from './slices/revisionSlice';
import { syncSlice } from './slices/syncSlice';

export function createAppStore() {
  return configureStore({
    reducer: combineSlices(revisionSlice, entitlementSlice, noticesSlice, syncSlice),
  });
}

type AppStore = ReturnType<typeof createAppStore>;

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<ReturnType<AppStore['getState']>>();
