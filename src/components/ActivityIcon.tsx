import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useActivityPalette } from '../hooks/useActivityPalette';
import { useTheme } from '../hooks/useTheme';
import type { Activity } from '../types/records';
import { styles } from './ActivityIcon.styles';
import { getIconComponent } from './activityIconComponents';

interface IconSquareProps {
  icon: LucideIcon;
  /** Defaults to the primary colour. */
  color?: string;
  size?: number;
  /** Draws a white square, for use on a filled background. */
  isInverted?: boolean;
}

export function IconSquare({ icon: Icon, color, size = 48, isInverted }: IconSquareProps) {
  const { colors } = useTheme();
  const palette = useActivityPalette(color ?? colors.primary);
  const backgroundColor = isInverted ? colors.onPrimary : palette.tint;
  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, borderRadius: size * 0.29, backgroundColor },
      ]}
    >
      <Icon size={size * 0.52} color={isInverted ? palette.fill : palette.accent} />
    </View>
  );
}

interface ActivityIconProps extends Pick<IconSquareProps, 'size' | 'isInverted'> {
  activity: Pick<Activity, 'icon' | 'color'>;
}

export function ActivityIcon({ activity, ...squareProps }: ActivityIconProps) {
  return (
    <IconSquare icon={getIconComponent(activity.icon)} color={activity.color} {...squareProps} />
  );
}
