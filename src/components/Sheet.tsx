import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetDismissal } from '../hooks/useSheetDismissal';
import { AppText, COMPACT_FONT_SCALE, MAX_FONT_SCALE, MaxFontScaleContext } from './AppText';
import { FormScrollView, InputFocusContext } from './FormScrollView';
import { IconButton } from './IconButton';
import { layout } from './layout.styles';
import { useStyles } from './Sheet.styles';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Pass false when `children` holds a list that scrolls by itself. The sheet is then tall. */
  isScrollable?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet, visible while it is mounted. It covers toasts, so close it first or show errors
 * inside it. iOS presents one sibling modal at a time: nest a second sheet in the first.
 */
export function Sheet({ title, onClose, isScrollable = true, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useSheetDismissal(onClose);
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.backdrop}
      >
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            !isScrollable && styles.fullHeight,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View style={[layout.row, styles.titleRow]}>
            <AppText
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={layout.fill}
            >
              {title}
            </AppText>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          {/* A sheet can be rendered from a bar or a form, whose contexts do not apply to it. */}
          <MaxFontScaleContext value={MAX_FONT_SCALE}>
            <InputFocusContext value={null}>
              {isScrollable ? (
                <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                  {children}
                </FormScrollView>
              ) : (
                <View style={[layout.fill, styles.content]}>{children}</View>
              )}
            </InputFocusContext>
          </MaxFontScaleContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
