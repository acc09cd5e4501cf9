import type { LucideIcon } from 'lucide-react-native';
import { useTheme } from '../hooks/useTheme';
import { useStyles } from './IconButton.styles';
import { Touchable } from './Touchable';

const ICON_COLORS = { header: 'onPrimary', inset: 'text', plain: 'muted' } as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'inset',
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon size={21} color={colors[ICON_COLORS[variant]]} />
    </Touchable>
  );
}
