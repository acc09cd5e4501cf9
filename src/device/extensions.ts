import type { Extensions } from '../types/extensions';
import NativeExtensions from './specs/NativeExtensions';

export const extensions: Extensions = {
  refresh: () => NativeExtensions.refreshExtensions(),
  subscribe(listener) {
    const subscriptions = [
      NativeExtensions.onExternalWrite(() => listener('externalWrite')),
      NativeExtensions.onTimeZoneChange(() => listener('timeZoneChange')),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
