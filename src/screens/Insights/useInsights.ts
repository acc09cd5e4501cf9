import { useCallback } from 'react';
import { MINUTE_MS } from '../../constants/time';
import { useEarningsCurrency } from '../../hooks/useEarningsCurrency';
import { useQuery } from '../../hooks/useQuery';
import { useVisibleEffect } from '../../hooks/useVisibleEffect';
import { incrementRevision } from '../../redux/slices/revisionSlice';
import { useAppDispatch } from '../../redux/store';
import { loadInsights } from '../../services/insights';
import type { InsightsPeriod } from '../../types/insights';

/** An unfinished period reloads every minute, since a running timer and its comparison both grow. */
export function useInsights(period: InsightsPeriod) {
  const dispatch = useAppDispatch();
  const query = useQuery(loadInsights, period, useEarningsCurrency());
  const isUnfinished = query.data?.isUnfinished;
  useVisibleEffect(
    useCallback(() => {
      if (!isUnfinished) {
        return undefined;
      }
      const interval = setInterval(() => dispatch(incrementRevision()), MINUTE_MS);
      return () => clearInterval(interval);
    }, [dispatch, isUnfinished]),
  );
  return query;
}
