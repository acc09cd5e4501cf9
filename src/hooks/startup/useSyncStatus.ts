import { useEffect } from 'react';
import { setSyncStatus } from '../../redux/slices/syncSlice';
import { useAppDispatch } from '../../redux/store';
import { useServices } from '../useServices';

/** Mirrors the sync engine's status to the Redux store. */
export function useSyncStatus() {
  const { sync } = useServices();
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(setSyncStatus(sync.getStatus()));
    return sync.subscribe(status => dispatch(setSyncStatus(status)));
  }, [sync, dispatch]);
}
