import { useWindowDimensions } from 'react-native';

/** Lies between the largest standard text size, 1.353, and the first accessibility size, 1.786. */
const LARGE_TEXT_THRESHOLD = 1.5;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_THRESHOLD;
}
