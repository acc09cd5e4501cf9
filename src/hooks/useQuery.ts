import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useAppStore } from '../redux/store';
import type { Services } from '../services/context';
import { useServices } from './useServices';
import { useVisibleEffect } from './useVisibleEffect';

export interface QueryState<Data> {
  /** The latest result. It is kept while a newer one loads, also when `args` change. */
  data?: Data;
  error?: unknown;
}

/**
 * Runs `loadData(services, ...args)` when the screen is shown, when the JSON of `args` changes and
 * after each announced change. `loadData` must be a stable reference.
 */
export function useQuery<Args extends unknown[], Data>(
  loadData: (services: Services, ...args: Args) => Promise<Data>,
  ...args: Args
): QueryState<Data> {
  const services = useServices();
  const store = useAppStore();
  const [state, setState] = useState<QueryState<Data>>({});
  const stableArgs = useStableValue(args);

  useVisibleEffect(
    useCallback(() => {
      let requestedRevision: number | null = null;
      let hasResult = false;

      /** A superseded result is dropped, unless the screen is still waiting for its first. */
      function handleData(revision: number, data: Data) {
        if (revision === requestedRevision || (requestedRevision !== null && !hasResult)) {
          hasResult = true;
          setState({ data });
        }
      }

      function handleError(revision: number, error: unknown) {
        if (revision === requestedRevision) {
          hasResult = true;
          setState(({ data }) => ({ data, error }));
        }
      }

      function refreshData() {
        const { revision } = store.getState();
        if (revision === requestedRevision) {
          return;
        }
        requestedRevision = revision;
        loadData(services, ...stableArgs).then(
          data => handleData(revision, data),
          error => handleError(revision, error),
        );
      }

      refreshData();
      const unsubscribe = store.subscribe(refreshData);
      return () => {
        requestedRevision = null;
        unsubscribe();
      };
    }, [services, store, loadData, stableArgs]),
  );
  return state;
}

/** Returns the previous reference for as long as `value` serializes to the same JSON. */
function useStableValue<Value>(value: Value): Value {
  const previous = useRef(value);
  const stableValue =
    JSON.stringify(previous.current) === JSON.stringify(value) ? previous.current : value;
  useLayoutEffect(() => {
    previous.current = stableValue;
  });
  return stableValue;
}
