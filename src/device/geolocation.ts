import NativeGeolocation from '@react-native-community/geolocation';
import { SECOND_MS } from '../constants/time';
import type { Geolocation } from '../types/places';

const POSITION_TIMEOUT_MS = 20 * SECOND_MS;

// The library's `requestAuthorization` never calls back once the permission is decided, so the
// position request shows the prompt instead.
export const geolocation: Geolocation = {
  getCurrentPosition() {
    NativeGeolocation.setRNConfiguration({
      skipPermissionRequests: false,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    return new Promise(resolve => {
      NativeGeolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'found',
            coordinate: { lat: coords.latitude, lng: coords.longitude },
            accuracyM: coords.accuracy,
          }),
        error =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { enableHighAccuracy: true, maximumAge: 0, timeout: POSITION_TIMEOUT_MS },
      );
    });
  },
};
