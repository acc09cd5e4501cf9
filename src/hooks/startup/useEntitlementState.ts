import { useEffect } from 'react';
import { MINUTE_MS } from '../../constants/time';
import { setEntitlement } from '../../redux/slices/entitlementSlice';
import { useAppDispatch } from '../../redux/store';
import { hasProAccess } from '../../rules/pro';
import { ENTITLEMENT } from '../../rules/settings';
import { useNow } from '../useNow';
import { useSetting } from '../useSetting';

/** Mirrors the stored entitlement to the Redux store. */
export function useEntitlementState() {
  const dispatch = useAppDispatch();
  const [entitlement] = useSetting(ENTITLEMENT);
  const now = useNow(MINUTE_MS);
  useEffect(() => {
    if (entitlement) {
      dispatch(setEntitlement({ ...entitlement, isPro: hasProAccess(entitlement, now) }));
    }
  }, [dispatch, entitlement, now]);
}
