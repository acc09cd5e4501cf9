// Runs the adapter through Notifee's JavaScript, with only its native module replaced.
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { HOUR_MS } from '../../src/constants/time';

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createTriggerNotification: jest.fn(async () => {}),
  getNotificationSettings: jest.fn(),
};
NativeModules.NotifeeApiModule = nativeModule;
const { EventType, RepeatFrequency } = require('@notifee/react-native');
const { notifications } = require('../../src/device/notifications');

const REMINDER = {
  id: 'reminder:1:4',
  kind: 'reminder',
  sourceId: '1',
  title: 'Time to read',
  body: 'Tap to start Reading.',
  fireAt: Date.now() + HOUR_MS,
  expiresAt: Date.now() + 2 * HOUR_MS,
  repeat: 'weekly',
  utcOffset: 0,
};

async function captureNativeRequest(notification) {
  await notifications.scheduleNotification(notification);
  const [content, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { content, trigger };
}

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('authorization status %i is "%s"', async (authorizationStatus, expected) => {
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await notifications.getPermission()).toBe(expected);
});

test('a weekly reminder becomes a repeating trigger', async () => {
  const { trigger } = await captureNativeRequest(REMINDER);

  expect(trigger).toMatchObject({
    timestamp: REMINDER.fireAt,
    repeatFrequency: RepeatFrequency.WEEKLY,
  });
});

test('a time that passed during the replan is moved into the future', async () => {
  const now = Date.now();

  const { trigger } = await captureNativeRequest({ ...REMINDER, fireAt: now, repeat: null });

  expect(trigger.timestamp).toBeGreaterThan(now);
});

test('a press before the first subscription is reported to it', async () => {
  const { content } = await captureNativeRequest(REMINDER);
  const listener = jest.fn();

  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: EventType.PRESS,
    detail: { notification: content },
  });
  notifications.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[REMINDER]]);
});
