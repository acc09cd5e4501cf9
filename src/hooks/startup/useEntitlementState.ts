import { useEffect } from 'react';
import { setEntitlement } from '../../redux/slices/entitlementSlice';
import { useAppDispatch } from '../../redux/store';
import { loadEntitlementState } from '../../services/entitlement';
import { useQuery } from '../useQuery';

/** Mirrors the stored entitlement to the Redux store. */
export function useEntitlementState() {
  const dispatch = useAppDispatch();
  const { data: entitlement } = useQuery(loadEntitlementState);
  useEffect(() => {
    if (entitlement) {
      dispatch(setEntitlement(entitlement));
    }
  }, [dispatch, entitlement]);
}
