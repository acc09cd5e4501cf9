import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { getUtcOffset } from '../calendar';
import { memoize } from '../memoize';

/**
 * Returns a function that finds the phone's UTC offset for a wall-clock time. In a repeated hour it
 * takes the first occurrence that is not before the instant `earliest`. Time zone lookups are slow,
 * so they are cached by day.
 */
export function createOffsetResolver() {
  const getDayOffset = memoize((dayIndex: number) => getUtcOffset(dayIndex * DAY_MS));

  return function resolveOffset(wallClock: number, earliest: number): number {
    const dayIndex = Math.floor(wallClock / DAY_MS);
    const offsetBefore = getDayOffset(dayIndex - 1);
    const offsetAfter = getDayOffset(dayIndex + 2);
    if (offsetBefore === offsetAfter) {
      return offsetBefore;
    }
    // Two offsets match a repeated time, and none matches a skipped one.
    const matchingOffsets = [offsetBefore, offsetAfter].filter(
      offset => getUtcOffset(wallClock - offset * MINUTE_MS) === offset,
    );
    return (
      matchingOffsets.find(offset => wallClock - offset * MINUTE_MS >= earliest) ??
      matchingOffsets[0] ??
      offsetBefore
    );
  };
}
