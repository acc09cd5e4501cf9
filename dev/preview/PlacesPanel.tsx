import { useEffect, useState } from 'react';
import { listPlaces } from '../../src/db/repositories/places';
import {
  LOCATION_PERMISSIONS,
  type MonitoringStatus,
  type Place,
  type RegionEvent,
} from '../../src/types/places';
import type { createScriptedGeolocation } from '../../test/standIns/geolocation';
import type { ScriptedRegionMonitor } from '../../test/standIns/regionMonitor';
import {
  PanelButton,
  PanelCheckbox,
  PanelSection,
  PanelSelect,
  type PanelProps,
} from './panelControls';

interface PlacesPanelProps extends PanelProps {
  regionMonitor: ScriptedRegionMonitor;
  geolocation: ReturnType<typeof createScriptedGeolocation>;
}

export function PlacesPanel({
  services: { database },
  regionMonitor,
  geolocation,
}: PlacesPanelProps) {
  const [state, setState] = useState<{ places: Place[]; status: MonitoringStatus }>();

  useEffect(() => {
    async function refreshState() {
      setState({
        places: await database.read(listPlaces),
        status: await regionMonitor.getStatus(),
      });
    }
    refreshState();
    return database.subscribe(refreshState);
  }, [database, regionMonitor]);

  function replayEvent(event: RegionEvent) {
    if (!regionMonitor.getRegions().some(region => region.id === event.placeId)) {
      throw new Error('This place is paused. Settings › Places shows why.');
    }
    return regionMonitor.replayEvents(database, [event]);
  }

  if (!state) {
    return null;
  }
  const { places, status } = state;
  return (
    <PanelSection title="Places">
      <PanelSelect
        key={status.permission}
        label="Location access"
        options={LOCATION_PERMISSIONS}
        initialValue={status.permission}
        onChange={permission => regionMonitor.setStatus({ permission })}
      />
      <PanelSelect
        label="Current position"
        options={['found', 'denied', 'unavailable'] as const}
        initialValue={geolocation.script.status}
        onChange={positionStatus => (geolocation.script.status = positionStatus)}
      />
      <PanelCheckbox
        label="Precise location"
        initialValue={status.isPrecise}
        onChange={isPrecise => regionMonitor.setStatus({ isPrecise })}
      />
      <PanelCheckbox
        label="Monitoring available"
        initialValue={status.isAvailable}
        onChange={isAvailable => regionMonitor.setStatus({ isAvailable })}
      />
      <PanelButton
        label="Fail monitoring"
        onClick={() => regionMonitor.setStatus({ failedPlaceIds: places.map(place => place.id) })}
      />
      {places.map(({ id: placeId, name }) => (
        <div key={placeId} className="controls">
          <PanelButton
            label={`Arrive at ${name}`}
            onClick={() => replayEvent({ type: 'enter', placeId })}
          />
          <PanelButton
            label={`Leave ${name}`}
            onClick={() => replayEvent({ type: 'exit', placeId })}
          />
        </div>
      ))}
    </PanelSection>
  );
}
