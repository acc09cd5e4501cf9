import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { useStyles } from './Button.styles';
import { layout } from './layout.styles';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'link',
  destructive: 'error',
  link: 'link',
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  disabled,
  isBusy,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const iconColor = useTheme().colors[LABEL_COLORS[variant]];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={iconColor} />
      ) : (
        Icon && <Icon size={18} color={iconColor} />
      )}
      <AppText
        variant={variant === 'link' ? 'bodyStrong' : 'cardTitle'}
        color={LABEL_COLORS[variant]}
        centered
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
