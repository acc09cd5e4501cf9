import { useCallback, useState } from 'react';
import { useDevices } from './useServices';
import { useVisibleEffect } from './useVisibleEffect';

/**
 * Returns the current time and re-renders at each multiple of `intervalMs` while the screen is
 * visible. Null disables the updates. Call it in the smallest component that displays the time.
 */
export function useNow(intervalMs: number | null): number {
  const { clock } = useDevices();
  // Starting at the current index spares a second render after mounting.
  const [, setTickIndex] = useState(() => Math.floor(clock.getTime() / (intervalMs ?? Infinity)));
  useVisibleEffect(
    useCallback(() => {
      if (intervalMs === null) {
        return undefined;
      }
      let timeout: ReturnType<typeof setTimeout>;
      const handleTick = () => {
        const now = clock.getTime();
        setTickIndex(Math.floor(now / intervalMs));
        timeout = setTimeout(handleTick, intervalMs - (now % intervalMs));
      };
      handleTick();
      return () => clearTimeout(timeout);
    }, [clock, intervalMs]),
  );
  return clock.getTime();
}
