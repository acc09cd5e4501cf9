import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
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
 * A bottom sheet, visible while it is mounted. It covers toasts and dialogs, so close it first or
 * show errors inside it. iOS presents one sibling modal at a time: nest a second sheet in the first.
 */
export function Sheet({ title, onClose, isScrollable = true, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.backdrop}
      >
        <Pressable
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
            <AppText role="heading" variant="heading" style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[layout.fill, styles.content]}>{children}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
