import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, CompactText } from './AppText';
import { useStyles } from './Header.styles';
import { layout } from './layout.styles';

interface HeaderProps {
  title: string;
  /** The line above the title: text, or a component that renders text. */
  caption?: ReactNode;
  backButton?: ReactNode;
  /** IconButtons with the `header` variant. */
  actions?: ReactNode;
  /** Leaves room for a PeriodStepper that overlaps the bottom edge. */
  isOverlapped?: boolean;
  children?: ReactNode;
}

export function Header({
  title,
  caption,
  backButton,
  actions,
  isOverlapped,
  children,
}: HeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.header, isOverlapped && styles.overlapped, { paddingTop: insets.top + 14 }]}
    >
      <CompactText>
        <View style={layout.row}>
          {backButton}
          <View style={layout.fill}>
            {caption !== undefined && (
              <AppText variant="captionMedium" color="onPrimary">
                {caption}
              </AppText>
            )}
            <AppText
              role="heading"
              variant={backButton ? 'heading' : 'title'}
              color="onPrimary"
              numberOfLines={2}
            >
              {title}
            </AppText>
          </View>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
        {children}
      </CompactText>
    </View>
  );
}

export function HeaderPanel({ children }: { children: ReactNode }) {
  return <View style={useStyles().panel}>{children}</View>;
}

export function HeaderFigures({
  figures,
}: {
  figures: { label: string; value: string | number }[];
}) {
  const styles = useStyles();
  return (
    <HeaderPanel>
      {figures.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.figure, index > 0 && styles.figureDivider]}>
          <AppText variant="heading" color="onPrimary" tabular centered>
            {value}
          </AppText>
          <AppText variant="footnote" color="onPrimary" centered>
            {label}
          </AppText>
        </View>
      ))}
    </HeaderPanel>
  );
}
