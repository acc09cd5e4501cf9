import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, which is 0 until it is laid out, and its `onLayout` handler. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  const handleLayout = (event: LayoutChangeEvent) => setWidth(event.nativeEvent.layout.width);
  return [width, handleLayout] as const;
}
