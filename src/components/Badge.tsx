import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { mixColors } from '../rules/color';
import { AppText, COMPACT_FONT_SCALE } from './AppText';
import { useStyles } from './Badge.styles';

export type Tone = 'link' | 'success' | 'warning' | 'error' | 'muted';

export function Badge({
  label,
  tone,
  icon: Icon,
}: {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { borderColor: mixColors(colors.surface, colors[tone], 0.4) }]}>
      {Icon && <Icon size={12} color={colors[tone]} />}
      <AppText variant="captionStrong" color={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

export function ProBadge() {
  return <Badge label="Pro" tone="link" icon={Lock} />;
}
