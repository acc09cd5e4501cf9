import { fireEvent, render, screen } from '@testing-library/react-native';
import { PlaceMap } from '../../src/device/PlaceMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const PIN = { lat: 51.5, lng: -0.1 };
const NATIVE_EVENT = { coordinate: { latitude: 48.8, longitude: 2.3 }, position: { x: 9, y: 9 } };

function renderMap() {
  const props = { pin: PIN, focus: PIN, radiusM: 200, color: '#2563EB', onPinChange: jest.fn() };
  const mapHandle = { animateToRegion: jest.fn() };
  render(<PlaceMap {...props} />, { createNodeMock: () => mapHandle });
  return { props, mapHandle };
}

test.each([
  ['MapView', 'press'],
  ['Marker', 'dragEnd'],
])('a %s %s event moves the pin', (componentName, eventName) => {
  const { props } = renderMap();

  fireEvent(screen.UNSAFE_getByType(componentName), eventName, { nativeEvent: NATIVE_EVENT });

  expect(props.onPinChange).toHaveBeenCalledWith({ lat: 48.8, lng: 2.3 });
});

test('the map moves for a new focus, but not for a new pin', () => {
  const { props, mapHandle } = renderMap();

  screen.rerender(<PlaceMap {...props} pin={{ lat: 1, lng: 2 }} />);
  screen.rerender(<PlaceMap {...props} focus={{ lat: 3, lng: 4 }} />);

  expect(mapHandle.animateToRegion.mock.calls).toMatchObject([[{ latitude: 3, longitude: 4 }]]);
});
