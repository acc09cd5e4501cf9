import { DeviceEventEmitter } from 'react-native';
import { regionMonitor } from '../../src/device/regionMonitor';

jest.mock('../../src/device/specs/NativeRegionMonitor', () => {
  const emitter = require('react-native').DeviceEventEmitter;
  return {
    onEnter: listener => emitter.addListener('onEnter', listener),
    onExit: listener => emitter.addListener('onExit', listener),
    onStatusChange: listener => emitter.addListener('onStatusChange', listener),
  };
});

function emitAllEvents() {
  DeviceEventEmitter.emit('onEnter', 'office');
  DeviceEventEmitter.emit('onExit', 'gym');
  DeviceEventEmitter.emit('onStatusChange');
}

test('a listener receives each native event', () => {
  const listener = jest.fn();
  regionMonitor.subscribe(listener);

  emitAllEvents();

  expect(listener.mock.calls.flat()).toEqual([
    { type: 'enter', placeId: 'office' },
    { type: 'exit', placeId: 'gym' },
    { type: 'status' },
  ]);
});

test('an unsubscribed listener receives nothing', () => {
  const listener = jest.fn();
  const unsubscribe = regionMonitor.subscribe(listener);
  unsubscribe();

  emitAllEvents();

  expect(listener).not.toHaveBeenCalled();
});
