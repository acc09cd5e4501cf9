import type { BaseRecord } from './records';

export interface Coordinate {
  lat: number;
  lng: number;
}

export interface Place extends BaseRecord, Coordinate {
  name: string;
  radiusM: number;
  activityId: string;
  stopOnLeave: boolean;
}

export type Region = Pick<Place, 'id' | 'lat' | 'lng' | 'radiusM'>;

export const LOCATION_PERMISSIONS = ['undetermined', 'denied', 'whenInUse', 'always'] as const;
export type LocationPermission = (typeof LOCATION_PERMISSIONS)[number];

export interface MonitoringStatus {
  permission: LocationPermission;
  isPrecise: boolean;
  /** False without the hardware, or with Background App Refresh turned off. */
  isAvailable: boolean;
  /** The places that iOS has refused to monitor since the last `start`. */
  failedPlaceIds: string[];
}

export interface RegionEvent {
  type: 'enter' | 'exit';
  placeId: string;
}

/** Detects arrivals and departures, also while the app is not running. */
export interface RegionMonitor {
  /** Never prompts. */
  getStatus(): Promise<MonitoringStatus>;
  /** Shows the system prompts for "Always". The answer arrives as a `status` event. */
  requestPermission(): void;
  /** Replaces the monitored regions. Unchanged ones stay registered. */
  start(places: Region[]): void;
  stop(): void;
  /**
   * An `enter` or `exit` event has already been applied to the database through the timer SQL.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: (event: RegionEvent | { type: 'status' }) => void): () => void;
}

export type PositionResult =
  | { status: 'found'; coordinate: Coordinate; accuracyM: number }
  | { status: 'denied' | 'unavailable' };

export interface Geolocation {
  /** Prompts for "While Using the App" if the permission is undetermined. */
  getCurrentPosition(): Promise<PositionResult>;
}

export interface PlaceMapProps {
  pin: Coordinate | null;
  /** The map centres on this coordinate whenever the reference changes. */
  focus: Coordinate | null;
  radiusM: number;
  /** `#RRGGBB`. */
  color: string;
  onPinChange(coordinate: Coordinate): void;
}

export interface SliderProps {
  label: string;
  value: number;
  /** `value` as a screen reader speaks it. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}
