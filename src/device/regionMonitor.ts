import type { RegionMonitor } from '../types/places';
import NativeRegionMonitor from './specs/NativeRegionMonitor';

export const regionMonitor: RegionMonitor = {
  getStatus: () => NativeRegionMonitor.getStatus(),
  requestPermission: () => NativeRegionMonitor.requestPermission(),
  start: places => NativeRegionMonitor.start(places),
  stop: () => NativeRegionMonitor.stop(),
  subscribe(listener) {
    const subscriptions = [
      NativeRegionMonitor.onEnter(placeId => listener({ type: 'enter', placeId })),
      NativeRegionMonitor.onExit(placeId => listener({ type: 'exit', placeId })),
      NativeRegionMonitor.onStatusChange(() => listener({ type: 'status' })),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
