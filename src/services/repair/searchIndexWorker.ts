import { SECOND_MS } from '../../constants/time';
import type { Services } from '../context';
import { foldPendingNotes } from './search';

/** Lets the screen reload and redraw first. */
const FOLD_DELAY_MS = 2 * SECOND_MS;

/** Folds new notes after each change, so that the first search after an import does not wait. */
export function startSearchIndexWorker(services: Services): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = services.database.subscribe(() => {
    clearTimeout(timeout);
    // After a failure, the next search folds the remaining notes and reports any error.
    timeout = setTimeout(() => foldPendingNotes(services).catch(() => undefined), FOLD_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timeout);
  };
}
