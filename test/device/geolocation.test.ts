// The payloads are those of RNCGeolocation.mm. The library's own JavaScript runs unmocked.
import { NativeModules } from 'react-native';

const nativeModule = {
  setConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCGeolocation = nativeModule;
const { geolocation } = require('../../src/device/geolocation');

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const NATIVE_POSITION = {
  coords: {
    latitude: 51.5,
    longitude: -0.1,
    altitude: 21,
    accuracy: 35,
    altitudeAccuracy: 10,
    heading: -1,
    speed: -1,
  },
  timestamp: 1799330400000,
};

beforeEach(() => {
  nativeModule.getCurrentPosition.mockImplementation((_options, onPosition) =>
    onPosition(NATIVE_POSITION),
  );
});

test('a position has its coordinate and accuracy', async () => {
  expect(await geolocation.getCurrentPosition()).toEqual({
    status: 'found',
    coordinate: { lat: 51.5, lng: -0.1 },
    accuracyM: 35,
  });
});

test('the request asks only for access while the app is in use', async () => {
  await geolocation.getCurrentPosition();

  expect(nativeModule.setConfiguration.mock.lastCall[0]).toMatchObject({
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});

test.each([
  [1, 'User denied access to location services.', 'denied'],
  [2, 'Unable to retrieve location.', 'unavailable'],
  [3, 'The location request timed out.', 'unavailable'],
])('error %d, "%s", is the status %s', async (code, message, status) => {
  nativeModule.getCurrentPosition.mockImplementation((_options, _onPosition, onError) =>
    onError({ ...ERROR_CODES, code, message }),
  );

  expect(await geolocation.getCurrentPosition()).toEqual({ status });
});
