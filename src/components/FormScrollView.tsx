import { createContext, useCallback, useRef, type RefObject } from 'react';
import { ScrollView, View, type HostInstance, type ScrollViewProps } from 'react-native';
import { getRevealOffset } from '../rules/scrolling';

/** A text field passes its input when it gains the focus, and null when it loses it. */
export const InputFocusContext = createContext<((input: HostInstance | null) => void) | null>(null);

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'alwaysBounceVertical' | 'contentContainerStyle' | 'children'
> {
  ref?: RefObject<ScrollView | null>;
}

/**
 * Keeps the focused text field visible. iOS scrolls to a field when it gains the focus, which is
 * before KeyboardAvoidingView shrinks this view. `automaticallyAdjustKeyboardInsets` is no
 * substitute, because it scrolls the field to the keyboard's edge, where the footer covers it.
 */
export function FormScrollView({
  ref,
  alwaysBounceVertical,
  contentContainerStyle,
  children,
}: FormScrollViewProps) {
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownScrollRef;
  const contentRef = useRef<View>(null);
  const focusedInput = useRef<HostInstance | null>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const revealFocusedInput = useCallback(() => {
    if (!contentRef.current || viewport.current.height === 0) {
      return;
    }
    focusedInput.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = getRevealOffset({ top, height }, viewport.current);
      if (offset !== viewport.current.top) {
        scrollRef.current?.scrollTo({ y: offset });
      }
    });
  }, [scrollRef]);

  const setFocusedInput = useCallback(
    (input: HostInstance | null) => {
      focusedInput.current = input;
      revealFocusedInput();
    },
    [revealFocusedInput],
  );

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={alwaysBounceVertical}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        revealFocusedInput();
      }}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <InputFocusContext value={setFocusedInput}>{children}</InputFocusContext>
      </View>
    </ScrollView>
  );
}
