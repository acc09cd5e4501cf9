import { SECOND_MS } from '../constants/time';
import { useNow } from '../hooks/useNow';
import { floorToSecond } from '../rules/calendar';
import { formatDuration } from '../rules/format';

interface LiveDurationProps {
  /** The duration at the instant `measuredAt`. */
  durationMs: number;
  /** Null if no timer is adding to the duration. */
  measuredAt: number | null;
  format?(durationMs: number): string;
}

/** Renders a growing duration as bare text, for use inside AppText. A tick redraws only this. */
export function LiveDuration({
  durationMs,
  measuredAt,
  format = formatDuration,
}: LiveDurationProps) {
  const now = useNow(measuredAt === null ? null : SECOND_MS);
  const elapsedMs = measuredAt === null ? 0 : floorToSecond(now) - floorToSecond(measuredAt);
  return format(durationMs + Math.max(0, elapsedMs));
}
