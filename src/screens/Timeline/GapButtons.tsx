import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layout.styles';
import { Touchable } from '../../components/Touchable';
import { TOUCH_TARGET } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { formatDuration, formatTimeRange } from '../../rules/format';
import { getLength } from '../../rules/intervals';
import type { Interval } from '../../types/time';
import { useStyles } from './GapButtons.styles';

interface GapButtonProps {
  gap: Interval;
  onPress(gap: Interval): void;
}

function describeGap(gap: Interval): string {
  return `Fill gap, ${formatDuration(getLength(gap))}, ${formatTimeRange(gap)}`;
}

/** Blank until pressed. It lies under the blocks, so a short gap is full height beside them. */
export function GapArea({
  gap,
  getOffset,
  onPress,
}: GapButtonProps & { getOffset(instant: number): number }) {
  const styles = useStyles();
  const top = getOffset(gap.start);
  const height = getOffset(gap.end) - top;
  const overhang = Math.max(0, TOUCH_TARGET - height) / 2;
  return (
    <Touchable
      aria-label={describeGap(gap)}
      onPress={() => onPress(gap)}
      style={[styles.target, { top: top - overhang, height: height + 2 * overhang }]}
    >
      {({ pressed }) => pressed && <View style={[styles.highlight, { height }]} />}
    </Touchable>
  );
}

export function GapRow({ gap, onPress }: GapButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={describeGap(gap)}
      onPress={() => onPress(gap)}
      style={[layout.row, styles.row]}
    >
      <Plus size={15} color={colors.muted} />
      <AppText variant="captionMedium" color="muted">
        {formatDuration(getLength(gap))} untracked
      </AppText>
    </Touchable>
  );
}
