import { MINUTE_MS } from '../../constants/time';
import { useNow } from '../../hooks/useNow';
import { containsInstant } from '../../rules/intervals';
import { computeTimelineLayout } from '../../rules/timelineLayout';
import type { TimelineDay } from '../../services/timeline';
import type { Interval } from '../../types/time';

export interface DayViewProps {
  day: TimelineDay;
  onGapPress(gap: Interval): void;
}

/** Lays out `day`, again every minute if it is today. */
export function useDayLayout({ bounds, entries, loadedAt }: TimelineDay) {
  const isToday = containsInstant(bounds, loadedAt);
  const now = useNow(isToday ? MINUTE_MS : null);
  return { isToday, now, ...computeTimelineLayout(entries, bounds, now) };
}
