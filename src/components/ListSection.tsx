import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { IconSquare } from './ActivityIcon';
import { AdaptiveRow } from './AdaptiveRow';
import { AppText } from './AppText';
import { ProBadge } from './Badge';
import { layout } from './layout.styles';
import { useStyles } from './ListSection.styles';
import { SectionHeading } from './SectionHeading';
import { Touchable } from './Touchable';

interface ListSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A grouped card of ListRows and SwitchRows, as in Settings. */
export function ListSection({ title, footnote, children }: ListSectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionHeading style={styles.title}>{title}</SectionHeading>}
      <View style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footnote !== undefined && (
        <AppText variant="caption" color="muted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  value?: string;
  /** Shown if there is no `value`. */
  trailing?: ReactNode;
  isLocked?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  isLocked,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const valueText = value !== undefined && <AppText color="muted">{value}</AppText>;
  const content = (
    <AdaptiveRow
      icon={icon ? <IconSquare icon={icon} size={34} /> : leading}
      trailing={isLocked ? <ProBadge /> : valueText || trailing}
      style={layout.fill}
    >
      <AppText variant="bodyStrong">{title}</AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
      )}
    </AdaptiveRow>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const label = [title, subtitle, value, isLocked && 'requires Pro'].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
      {content}
      <ChevronRight size={18} color={colors.muted} />
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function ThemedSwitch({
  title,
  value,
  onChange,
}: Pick<SwitchRowProps, 'title' | 'value' | 'onChange'>) {
  const styles = useStyles();
  const { colors } = useTheme();
  // On iOS, Switch ignores `aria-label`.
  return (
    <Switch
      accessibilityLabel={title}
      style={styles.switch}
      value={value}
      onValueChange={onChange}
      thumbColor={colors.onPrimary}
      trackColor={{ false: colors.border, true: colors.primary }}
    />
  );
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={<ThemedSwitch title={rowProps.title} value={value} onChange={onChange} />}
    />
  );
}
