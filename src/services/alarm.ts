import { MINUTE_MS } from '../constants/time';
import type { Clock } from '../types/devices';

export interface Alarm {
  /** Replaces the previous time. Null cancels the alarm. */
  setTime(instant: number | null): void;
}

/** Calls `onAlarm` once `clock` reaches the set time. Rechecks each minute, since it can be changed. */
export function createAlarm(clock: Clock, onAlarm: () => void): Alarm {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  function setTime(instant: number | null) {
    clearTimeout(timeout);
    if (instant !== null) {
      timeout = setTimeout(
        () => (clock.getTime() < instant ? setTime(instant) : onAlarm()),
        Math.max(0, Math.min(instant - clock.getTime(), MINUTE_MS)),
      );
    }
  }
  return { setTime };
}
