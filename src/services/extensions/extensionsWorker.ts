import type { ChangeCause } from '../../db/database';
import { createTaskQueue } from '../../rules/taskQueue';
import type { ExtensionsEvent } from '../../types/extensions';
import type { Services } from '../context';
import { createCatalogPublisher } from './catalogPublisher';

const CHANGE_CAUSES: Record<ExtensionsEvent, ChangeCause> = {
  externalWrite: 'external',
  timeZoneChange: 'environment',
};

/** Announces native events, and refreshes the widget, the Live Activity and Siri after a change. */
export function startExtensionsWorker({ database, devices }: Services): () => void {
  const publishCatalog = createCatalogPublisher(database);
  const enqueueTask = createTaskQueue();
  let isStopped = false;

  async function refreshExtensions() {
    if (!isStopped) {
      await publishCatalog();
      await devices.extensions.refresh();
    }
  }

  function reportFailure(error: unknown) {
    // Closing the database fails a refresh in progress. Otherwise the next announcement retries.
    if (!isStopped) {
      console.warn('Refreshing the extensions failed', error);
    }
  }

  function requestRefresh() {
    // The user often locks the phone right after a tap.
    devices.backgroundTasks.runTask(() => enqueueTask(refreshExtensions)).catch(reportFailure);
  }

  const unsubscribeFromChanges = database.subscribe(requestRefresh);
  const unsubscribeFromEvents = devices.extensions.subscribe(event =>
    database.announceChange(CHANGE_CAUSES[event]),
  );
  requestRefresh();

  return () => {
    isStopped = true;
    unsubscribeFromChanges();
    unsubscribeFromEvents();
  };
}
