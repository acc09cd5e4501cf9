import type { LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';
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
  /** Further presses are ignored until a returned promise settles. */
  onPress(): unknown;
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
  // The second tap of a double tap can arrive before `isBusy` has rendered.
  const isPending = useRef(false);

  async function handlePress() {
    if (isBusy || isPending.current) {
      return;
    }
    isPending.current = true;
    try {
      await onPress();
    } finally {
      isPending.current = false;
    }
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={handlePress}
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
