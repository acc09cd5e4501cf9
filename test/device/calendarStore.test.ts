// The payloads are those of RNCalendarEvents.m. The library's own JavaScript runs unmocked.
import { NativeModules } from 'react-native';
import { parseInterval, parseTime } from '../harness/time';

const nativeModule = {
  checkPermissions: jest.fn(),
  requestPermissions: jest.fn(),
  fetchAllEvents: jest.fn(),
};
NativeModules.RNCalendarEvents = nativeModule;
const { calendarStore } = require('../../src/device/calendarStore');

const RANGE = parseInterval('00:00', '12:00');
const NATIVE_EVENT = {
  id: '7A1C55E0-2B3D-4E5F-8A9B-0C1D2E3F4A5B',
  title: 'Stand-up',
  startDate: '2027-01-07T10:00:00.000Z',
  endDate: '2027-01-07T10:15:00.000Z',
  occurrenceDate: '2027-01-07T09:00:00.000Z',
  isDetached: true,
  allDay: false,
  location: '',
  notes: '',
  url: '',
  alarms: [],
  attendees: [],
  recurrence: 'daily',
  recurrenceRule: { frequency: 'daily', interval: 1 },
  availability: 'busy',
  timeZone: '',
  calendar: { id: 'work', title: 'Work', source: 'iCloud', color: '#1BADF8' },
};

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['undetermined', 'undetermined'],
])('the status %s is the permission %s', async (status, expected) => {
  nativeModule.checkPermissions.mockResolvedValue(status);

  expect(await calendarStore.getPermission()).toBe(expected);
});

test('a failed permission request rejects', async () => {
  nativeModule.requestPermissions.mockRejectedValue(new Error('authorization request error'));

  await expect(calendarStore.requestPermission()).rejects.toThrow('authorization request error');
});

test('the range is sent with milliseconds, for all calendars', async () => {
  nativeModule.fetchAllEvents.mockResolvedValue([]);

  await calendarStore.listEvents(RANGE);

  expect(nativeModule.fetchAllEvents).toHaveBeenLastCalledWith(
    '2027-01-07T00:00:00.000Z',
    '2027-01-07T12:00:00.000Z',
    [],
  );
});

test('a moved occurrence keeps its original date', async () => {
  nativeModule.fetchAllEvents.mockResolvedValue([NATIVE_EVENT]);

  expect(await calendarStore.listEvents(RANGE)).toEqual([
    {
      ...parseInterval('10:00', '10:15'),
      eventId: NATIVE_EVENT.id,
      occurrence: parseTime('09:00'),
      title: 'Stand-up',
      isAllDay: false,
      calendarName: 'Work',
    },
  ]);
});

test('an event with no end, occurrence or calendar gets defaults', async () => {
  nativeModule.fetchAllEvents.mockResolvedValue([
    { ...NATIVE_EVENT, endDate: '', occurrenceDate: undefined, calendar: undefined },
  ]);

  expect(await calendarStore.listEvents(RANGE)).toMatchObject([
    { end: parseTime('10:00'), occurrence: parseTime('10:00'), calendarName: '' },
  ]);
});

test('listing without access rejects', async () => {
  nativeModule.fetchAllEvents.mockRejectedValue(new Error('unauthorized to access calendar'));

  await expect(calendarStore.listEvents(RANGE)).rejects.toThrow('unauthorized');
});
