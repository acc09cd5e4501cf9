import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types/cloud';

// The default reachability check requests a Google address. The app contacts nothing but iCloud.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe(listener) {
    let wasConnected: boolean | null | undefined;
    // NetInfo also calls a new listener with the current state, which is not a change.
    return NetInfo.addEventListener(({ isConnected }) => {
      if (wasConnected !== undefined && isConnected !== wasConnected) {
        listener();
      }
      wasConnected = isConnected;
    });
  },
};
