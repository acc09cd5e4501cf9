import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import type { WriteResult } from '../db/database';
import { dismissToast, showToast } from '../redux/slices/noticesSlice';
import { useAppDispatch } from '../redux/store';
import { getRootMessage, ProRequiredError, UserError } from '../rules/errors';
import type { Services } from '../services/context';
import { useServices } from './useServices';

/** Returns the text that tells the user why a write failed. */
export function describeWriteError(error: unknown): string {
  if (error instanceof UserError) {
    return error.message;
  }
  return getRootMessage(error).includes('disk is full')
    ? 'Couldn’t save: your iPhone is out of storage. Nothing was changed.'
    : 'Couldn’t save. Nothing was changed, so please try again.';
}

/** Returns a function that reports an error: the Paywall for a Pro feature, otherwise a toast. */
export function useErrorReporter() {
  const dispatch = useAppDispatch();
  const navigation = useContext(NavigationContainerRefContext);
  return useCallback(
    (error: unknown) => {
      if (error instanceof ProRequiredError) {
        navigation?.navigate('Paywall', { feature: error.feature });
      } else {
        dispatch(showToast({ message: describeWriteError(error), isError: true }));
      }
    },
    [dispatch, navigation],
  );
}

/**
 * Returns a function that runs a write and reports its failure, in which case it resolves to null.
 * With `undoMessage`, a write that changed something shows a toast with Undo.
 */
export function useAction() {
  const services = useServices();
  const dispatch = useAppDispatch();
  const reportError = useErrorReporter();
  return useCallback(
    async <Result>(
      write: (services: Services) => Promise<WriteResult<Result>>,
      undoMessage?: string | ((result: Result) => string | undefined),
    ): Promise<WriteResult<Result> | null> => {
      try {
        const outcome = await write(services);
        const message =
          typeof undoMessage === 'function' ? undoMessage(outcome.result) : undoMessage;
        if (message && outcome.changeId !== null) {
          dispatch(showToast({ message, changeId: outcome.changeId }));
        } else if (outcome.changeId !== null) {
          // The visible toast describes an earlier write.
          dispatch(dismissToast());
        }
        return outcome;
      } catch (error) {
        reportError(error);
        return null;
      }
    },
    [services, dispatch, reportError],
  );
}
