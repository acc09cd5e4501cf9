import { listMonitoredRegions } from '../rules/placeStatus';
import { createTaskQueue } from '../rules/taskQueue';
import type { Services } from './context';
import { loadPlaces } from './places';

/** Keeps the monitored regions equal to the active places, and announces the monitor's writes. */
export function startRegionWorker(services: Services): () => void {
  const { database } = services;
  const { regionMonitor } = services.devices;
  const enqueueTask = createTaskQueue();
  let registeredJson: string | null = null;
  let isStopped = false;

  async function updateRegions() {
    const { places, runningPlaceId } = await loadPlaces(services);
    const regions = listMonitoredRegions(places, runningPlaceId);
    const regionsJson = JSON.stringify(regions);
    if (regionsJson === registeredJson) {
      return;
    }
    if (regions.length > 0) {
      regionMonitor.start(regions);
    } else {
      regionMonitor.stop();
    }
    registeredJson = regionsJson;
  }

  function scheduleUpdate() {
    // The next announcement retries a failed update.
    enqueueTask(updateRegions).catch(error => {
      if (!isStopped) {
        console.warn('Updating the monitored regions failed', error);
      }
    });
  }

  const unsubscribeFromMonitor = regionMonitor.subscribe(event =>
    database.announceChange(event.type === 'status' ? 'environment' : 'external'),
  );
  const unsubscribeFromDatabase = database.subscribe(cause => {
    if (cause === 'foreground') {
      // Registering again retries the regions that iOS refused.
      registeredJson = null;
    }
    scheduleUpdate();
  });
  scheduleUpdate();

  return () => {
    isStopped = true;
    unsubscribeFromMonitor();
    unsubscribeFromDatabase();
  };
}
