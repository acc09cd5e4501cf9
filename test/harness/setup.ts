import { runCleanups } from './cleanup';
import { setTimeZone } from './time';

afterEach(async () => {
  await runCleanups();
  jest.useRealTimers();
  setTimeZone('UTC');
});
