import type { Database } from '../../src/db/database';
import { callProcedure } from '../../src/db/repositories/procedures';
import { createId } from '../../src/services/ids';
import { getZonedTime } from '../../src/services/timer';
import type { MonitoringStatus, Region, RegionEvent, RegionMonitor } from '../../src/types/places';

type Listener = Parameters<RegionMonitor['subscribe']>[0];

export interface ScriptedRegionMonitor extends RegionMonitor {
  getRegions(): Region[];
  setStatus(changes: Partial<MonitoringStatus>): void;
  /** Does what the Swift module does with each event of a monitored region: writes, then emits. */
  replayEvents(database: Database, events: RegionEvent[]): Promise<void>;
}

function applyEvent(database: Database, { type, placeId }: RegionEvent): Promise<void> {
  return database.writeUntracked((session, now) => {
    const args = { ...getZonedTime(now), place_id: placeId };
    return type === 'enter'
      ? callProcedure(session, 'timer_arrive', { ...args, entry_id: createId() })
      : callProcedure(session, 'timer_leave', args);
  });
}

export function createScriptedRegionMonitor(): ScriptedRegionMonitor {
  const listeners = new Set<Listener>();
  let regions: Region[] = [];
  let status: MonitoringStatus = {
    permission: 'undetermined',
    isPrecise: true,
    isAvailable: true,
    failedPlaceIds: [],
  };

  function setStatus(changes: Partial<MonitoringStatus>) {
    status = { ...status, ...changes };
    listeners.forEach(listener => listener({ type: 'status' }));
  }

  return {
    getStatus: async () => status,
    requestPermission() {
      if (status.permission === 'undetermined') {
        setStatus({ permission: 'always' });
      }
    },
    start(places) {
      regions = places;
      if (status.failedPlaceIds.length > 0) {
        setStatus({ failedPlaceIds: [] });
      }
    },
    stop() {
      regions = [];
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getRegions: () => regions,
    setStatus,
    async replayEvents(database, events) {
      for (const event of events) {
        if (regions.some(region => region.id === event.placeId)) {
          await applyEvent(database, event);
          listeners.forEach(listener => listener(event));
        }
      }
    },
  };
}
