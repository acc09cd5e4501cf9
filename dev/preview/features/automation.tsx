import { useSyncExternalStore } from 'react';
import { DAY_MS } from '../../../src/constants/time';
import { getPeriodBounds, splitIntoPeriods } from '../../../src/rules/calendar';
import type { CalendarStore } from '../../../src/types/calendarEvents';
import type { HealthStore } from '../../../src/types/health';
import type { Interval } from '../../../src/types/time';
import { createScriptedCalendarStore } from '../../../test/standIns/calendarStore';
import { createScriptedGeolocation } from '../../../test/standIns/geolocation';
import { createScriptedHealthStore, HEALTH_STATES } from '../../../test/standIns/healthStore';
import { createScriptedRegionMonitor } from '../../../test/standIns/regionMonitor';
import { createRecordingSettingsApp } from '../../../test/standIns/settingsApp';
import { generateCalendarEvents } from '../../sampleData/calendarEvents';
import { generateSleepSamples, generateWorkouts } from '../../sampleData/health';
import { DrawnMap } from '../DrawnMap';
import {
  PanelCheckbox,
  PanelSection,
  PanelSelect,
  type PanelProps,
  type PreviewContext,
} from '../panelControls';
import { PlacesPanel } from '../PlacesPanel';
import { RangeInput } from '../RangeInput';

/** Lists the whole days of `range` and the day after it, whose night starts within `range`. */
function listDaysAround({ start, end }: Interval): Interval[] {
  const lastDay = getPeriodBounds('day', end + DAY_MS);
  return splitIntoPeriods({ start: getPeriodBounds('day', start).start, end: lastDay.end }, 'day');
}

function createCalendarPreview() {
  const { script, ...scriptedStore } = createScriptedCalendarStore();
  let hasEvents = true;
  const store: CalendarStore = {
    ...scriptedStore,
    listEvents(range) {
      script.events = hasEvents ? listDaysAround(range).flatMap(generateCalendarEvents) : [];
      return scriptedStore.listEvents(range);
    },
  };

  function Panel({ services: { database } }: PanelProps) {
    const permission = useSyncExternalStore(database.subscribe, () => script.permission);
    return (
      // On the phone, these change while the app is in the background.
      <div onChange={() => database.announceChange('foreground')}>
        <PanelSection title="Calendar">
          <PanelSelect
            key={permission}
            label="Calendar access"
            options={['undetermined', 'denied', 'granted'] as const}
            initialValue={permission}
            onChange={value => (script.permission = value)}
          />
          <PanelCheckbox
            label="Has events"
            initialValue={hasEvents}
            onChange={value => (hasEvents = value)}
          />
          <PanelCheckbox
            label="Calendar fails"
            initialValue={script.isFailing}
            onChange={value => (script.isFailing = value)}
          />
        </PanelSection>
      </div>
    );
  }

  return { store, Panel };
}

function createHealthPreview() {
  const { script, ...scriptedStore } = createScriptedHealthStore();
  let hasSamples = true;
  const store: HealthStore = {
    ...scriptedStore,
    listSleepSamples(range) {
      script.sleepSamples = hasSamples ? listDaysAround(range).flatMap(generateSleepSamples) : [];
      return scriptedStore.listSleepSamples(range);
    },
    listWorkouts(range) {
      script.workouts = hasSamples ? listDaysAround(range).flatMap(generateWorkouts) : [];
      return scriptedStore.listWorkouts(range);
    },
  };

  function Panel({ services: { database } }: PanelProps) {
    return (
      <div onChange={() => database.announceChange('foreground')}>
        <PanelSection title="Health">
          <PanelSelect
            label="Health access"
            options={HEALTH_STATES}
            initialValue={script.state}
            onChange={value => (script.state = value)}
          />
          <PanelCheckbox
            label="Has samples"
            initialValue={hasSamples}
            onChange={value => (hasSamples = value)}
          />
        </PanelSection>
      </div>
    );
  }

  return { store, Panel };
}

export function createAutomationPreview(_context: PreviewContext) {
  const regionMonitor = createScriptedRegionMonitor();
  const geolocation = createScriptedGeolocation();
  const calendar = createCalendarPreview();
  const health = createHealthPreview();

  function Panel({ services }: PanelProps) {
    return (
      <>
        <PlacesPanel services={services} regionMonitor={regionMonitor} geolocation={geolocation} />
        <calendar.Panel services={services} />
        <health.Panel services={services} />
      </>
    );
  }

  return {
    devices: {
      calendarStore: calendar.store,
      geolocation,
      healthStore: health.store,
      regionMonitor,
      settingsApp: createRecordingSettingsApp(),
      PlaceMap: DrawnMap,
      Slider: RangeInput,
    },
    Panel,
  };
}
