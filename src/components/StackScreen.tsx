import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { layout } from './layout.styles';
import { useStyles } from './StackScreen.styles';

interface StackScreenProps {
  title: string;
  headerActions?: ReactNode;
  headerContent?: ReactNode;
  /** Stays visible above the keyboard. Holds the main action, such as Save. */
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The frame of every pushed screen: a header with Back, the content and an optional footer. */
export function StackScreen({
  title,
  headerActions,
  headerContent,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}: StackScreenProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.gap };
  return (
    // The keyboard covers the home indicator, so the footer's inset is subtracted.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={layout.fill}
    >
      <Header
        title={title}
        actions={headerActions}
        backButton={
          <IconButton
            icon={ChevronLeft}
            label="Back"
            variant="header"
            onPress={navigation.goBack}
          />
        }
      >
        {headerContent}
      </Header>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[layout.screenContent, !footer && bottomPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, bottomPadding]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}
