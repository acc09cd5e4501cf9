import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode, RefObject } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';
import { useToastClearance } from '../hooks/useToastClearance';
import { CompactText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { layout } from './layout.styles';
import { useStyles } from './StackScreen.styles';

interface StackScreenProps {
  title: string;
  headerActions?: ReactNode;
  headerContent?: ReactNode;
  /** A PeriodStepper, which overlaps the header. */
  stepper?: ReactNode;
  /** Stays visible above the keyboard. Holds the main action, such as Save. */
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  children?: ReactNode;
}

function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gap;
  const handleLayout = useToastClearance();
  return (
    <View onLayout={handleLayout} style={[styles.footer, { paddingBottom }]}>
      <CompactText>{children}</CompactText>
    </View>
  );
}

/** The frame of every pushed screen: a header with Back, the content and an optional footer. */
export function StackScreen({
  title,
  headerActions,
  headerContent,
  stepper,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}: StackScreenProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.screen };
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
        isOverlapped={Boolean(stepper)}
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
      {stepper}
      {isScrollable ? (
        <FormScrollView
          ref={scrollRef}
          contentContainerStyle={[layout.screenContent, !footer && bottomPadding]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}
