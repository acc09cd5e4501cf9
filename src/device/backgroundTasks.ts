import uuid from 'react-native-uuid';
import type { BackgroundTasks } from '../types/extensions';
import NativeExtensions from './specs/NativeExtensions';

// Both native calls are one-way messages, so a write never waits for the main thread.
export const backgroundTasks: BackgroundTasks = {
  async runTask(task) {
    const taskName = uuid.v4();
    NativeExtensions.beginBackgroundTask(taskName);
    try {
      return await task();
    } finally {
      NativeExtensions.endBackgroundTask(taskName);
    }
  },
};
