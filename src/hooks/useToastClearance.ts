import { useCallback, useId, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { releaseBottomSpace, reserveBottomSpace } from '../redux/slices/noticesSlice';
import { useAppDispatch } from '../redux/store';
import { useVisibleEffect } from './useVisibleEffect';

/** Returns the `onLayout` handler of a view at the bottom edge that the toast must not cover. */
export function useToastClearance() {
  const id = useId();
  const dispatch = useAppDispatch();
  const [height, setHeight] = useState(0);

  useVisibleEffect(
    useCallback(() => {
      dispatch(reserveBottomSpace({ id, height }));
      return () => dispatch(releaseBottomSpace(id));
    }, [dispatch, id, height]),
  );

  return (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height);
}
