import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { useStyles } from './Chip.styles';
import { ColorDot } from './ColorDot';
import { layout } from './layout.styles';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Use `radio` or `checkbox` for a chip that has `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  dotColor?: string;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected,
  dotColor,
  icon: Icon,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {dotColor !== undefined && (
          <ColorDot color={isSelected ? colors.onPrimary : dotColor} size={9} />
        )}
        {Icon && <Icon size={15} color={isSelected ? colors.onPrimary : colors.link} />}
        <AppText
          variant="captionStrong"
          color={isSelected ? 'onPrimary' : 'text'}
          numberOfLines={1}
          style={layout.shrink}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
