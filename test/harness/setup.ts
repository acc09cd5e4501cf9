import { Dimensions } from 'react-native';
import { runCleanups } from './cleanup';
import { setTimeZone } from './time';

// React Native's preset reports a font scale of 2, which would select the large-text layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

afterEach(async () => {
  await runCleanups();
  jest.useRealTimers();
  setTimeZone('UTC');
});
