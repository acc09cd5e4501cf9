import NetInfo from '@react-native-community/netinfo';
import { cloud } from '../../src/device/cloud';
import { connectivity } from '../../src/device/connectivity';
import NativeCloudSync from '../../src/device/specs/NativeCloudSync';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('../../src/device/specs/NativeCloudSync', () => ({ fetchChanges: jest.fn() }));

test('a native rejection keeps its code and retry-after time', async () => {
  const userInfo = { code: 'quotaExceeded', retryAfterMs: 300_000 };
  NativeCloudSync.fetchChanges.mockRejectedValue(Object.assign(new Error(), { userInfo }));

  await expect(cloud.fetchChanges(null, 200)).rejects.toMatchObject(userInfo);
});

test('an unrecognized native rejection is transient', async () => {
  NativeCloudSync.fetchChanges.mockRejectedValue(new Error());

  await expect(cloud.fetchChanges(null, 200)).rejects.toMatchObject({ code: 'unavailable' });
});

test('the reachability request is disabled', () => {
  const [[configuration]] = NetInfo.configure.mock.calls;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('only changes of isConnected are reported', () => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  const [[emitState]] = NetInfo.addEventListener.mock.calls;
  [true, true, false, false, true].forEach(isConnected => emitState({ isConnected }));

  expect(listener).toHaveBeenCalledTimes(2);
});
