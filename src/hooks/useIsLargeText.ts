import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** The narrowest screen, at a font scale of 1, that fits an icon, a name and a figure in a row. */
const MIN_ROW_LAYOUT_WIDTH = 280;

/** True at every accessibility text size, and at the largest standard sizes on a narrow iPhone. */
export function useIsLargeText(): boolean {
  const { fontScale } = useWindowDimensions();
  const { width } = useSafeAreaFrame();
  return width < MIN_ROW_LAYOUT_WIDTH * fontScale;
}
