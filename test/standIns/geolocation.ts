import type { Coordinate, Geolocation, PositionResult } from '../../src/types/places';

interface GeolocationScript {
  status: PositionResult['status'];
  coordinate: Coordinate;
  accuracyM: number;
}

export const DEFAULT_POSITION: Coordinate = { lat: 51.5226, lng: -0.1043 };

export function createScriptedGeolocation(): Geolocation & { script: GeolocationScript } {
  const script: GeolocationScript = {
    status: 'found',
    coordinate: DEFAULT_POSITION,
    accuracyM: 10,
  };
  return {
    script,
    async getCurrentPosition() {
      const { status, coordinate, accuracyM } = script;
      return status === 'found' ? { status, coordinate: { ...coordinate }, accuracyM } : { status };
    },
  };
}
