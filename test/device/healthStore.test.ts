// The payloads are those of RCTAppleHealthKit+Queries.m. The library's own JavaScript runs unmocked.
import { NativeModules } from 'react-native';
import { parseInterval } from '../harness/time';

const nativeMethods = {
  isAvailable: jest.fn(),
  initHealthKit: jest.fn(),
  getSleepSamples: jest.fn(),
  getSamples: jest.fn(),
};
NativeModules.AppleHealthKit = nativeMethods;
const { healthStore } = require('../../src/device/healthStore');

const RANGE = parseInterval('00:00', '12:00');
const SOURCE = { sourceName: 'Apple Watch', sourceId: 'com.apple.health' };
const NATIVE_SLEEP_SAMPLE = {
  ...SOURCE,
  id: '0B6F0C4E-5D1A-4C57-9B52-3E0A7C1D2F10',
  value: 'CORE',
  startDate: '2027-01-07T02:00:00.000+0100',
  endDate: '2027-01-07T03:00:00.500+0100',
};
const NATIVE_WORKOUT = {
  ...SOURCE,
  id: '5C9E2A70-81B4-4F0D-A6C3-9D8E7F6A5B4C',
  activityId: 20,
  activityName: 'FunctionalStrengthTraining',
  calories: 210.5,
  distance: 0,
  duration: 2700.25,
  tracked: true,
  metadata: null,
  device: '',
  start: '2027-01-07T04:30:00.000-0330',
  end: '2027-01-07T05:30:00.000-0330',
};

function mockCallback(method, ...callbackArguments) {
  method.mockImplementation((...args) => args.at(-1)(...callbackArguments));
}

test('the patch to react-native-health exposes inherited methods, as a Turbo Module has', () => {
  jest.isolateModules(() => {
    require('react-native').NativeModules.AppleHealthKit = Object.create(nativeMethods);

    expect(require('react-native-health').getSamples).toBe(nativeMethods.getSamples);
  });
});

test('a device without Health is unavailable', async () => {
  mockCallback(nativeMethods.isAvailable, null, false);

  expect(await healthStore.isAvailable()).toBe(false);
});

test('access is requested only for reading sleep and workouts', async () => {
  mockCallback(nativeMethods.initHealthKit, null, true);

  await healthStore.requestAccess();

  expect(nativeMethods.initHealthKit.mock.lastCall[0]).toEqual({
    permissions: { read: ['SleepAnalysis', 'Workout'], write: [] },
  });
});

test.each([
  ['INBED', 'inBed'],
  ['ASLEEP', 'asleep'],
  ['CORE', 'asleep'],
  ['DEEP', 'asleep'],
  ['REM', 'asleep'],
  ['AWAKE', 'awake'],
])('a sleep sample with the value %s has the state %s', async (value, state) => {
  mockCallback(nativeMethods.getSleepSamples, null, [{ ...NATIVE_SLEEP_SAMPLE, value }]);

  expect(await healthStore.listSleepSamples(RANGE)).toEqual([
    { state, ...parseInterval('01:00', '02:00:00.500') },
  ]);
});

test('a sleep sample with the value UNKNOWN is left out', async () => {
  mockCallback(nativeMethods.getSleepSamples, null, [{ ...NATIVE_SLEEP_SAMPLE, value: 'UNKNOWN' }]);

  expect(await healthStore.listSleepSamples(RANGE)).toEqual([]);
});

test('workouts are queried by type, with milliseconds in the dates', async () => {
  mockCallback(nativeMethods.getSamples, null, []);

  await healthStore.listWorkouts(RANGE);

  expect(nativeMethods.getSamples.mock.lastCall[0]).toMatchObject({
    type: 'Workout',
    startDate: '2027-01-07T00:00:00.000Z',
    endDate: '2027-01-07T12:00:00.000Z',
  });
});

test('a workout has a readable name and its duration in milliseconds', async () => {
  mockCallback(nativeMethods.getSamples, null, [NATIVE_WORKOUT]);

  expect(await healthStore.listWorkouts(RANGE)).toEqual([
    {
      ...parseInterval('08:00', '09:00'),
      id: NATIVE_WORKOUT.id,
      name: 'Functional strength training',
      durationMs: 2_700_250,
    },
  ]);
});

test.each([
  ['requestAccess', 'initHealthKit', { message: 'HealthKit data is not available' }],
  [
    'listWorkouts',
    'getSamples',
    { message: 'error getting samples:Error Domain=com.apple.healthkit Code=5' },
  ],
  [
    'listSleepSamples',
    'getSleepSamples',
    {
      code: 'ECOM.APPLE.HEALTHKIT6',
      domain: 'com.apple.healthkit',
      message: 'Protected health data is inaccessible',
      userInfo: {},
      nativeStackIOS: [],
    },
  ],
])('%s rejects with the message of a %s error', async (method, nativeMethod, error) => {
  mockCallback(nativeMethods[nativeMethod], error);

  await expect(healthStore[method](RANGE)).rejects.toThrow(error.message);
});
