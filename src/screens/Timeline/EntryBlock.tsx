import { useNavigation } from '@react-navigation/native';
import { useId, useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { layout } from '../../components/layout.styles';
import { LiveDuration } from '../../components/LiveDuration';
import { Touchable } from '../../components/Touchable';
import { useActivityPalette } from '../../hooks/useActivityPalette';
import { useTheme } from '../../hooks/useTheme';
import type { CatalogActivity } from '../../rules/catalog';
import { formatDuration, formatTimeRange } from '../../rules/format';
import { getLength } from '../../rules/intervals';
import {
  getBlockDuration,
  getBlockPauses,
  isBlockGrowing,
  MIN_BLOCK_HEIGHT,
  type TimelineBlock,
} from '../../rules/timelineLayout';
import { CANVAS_PADDING_TOP } from './DayCanvas.styles';
import { useStyles } from './EntryBlock.styles';

const MIN_LABELED_PAUSE_HEIGHT = 16;
const MIN_STICKY_TRAVEL = 16;

function PauseBand({
  top,
  height,
  durationMs,
}: {
  top: number;
  height: number;
  durationMs: number;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View style={[styles.pause, { top, height }]}>
      <Svg width="100%" height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id={patternId} width={10} height={10} patternUnits="userSpaceOnUse">
            <Path d="M0 10L10 0M-1 1L1 -1M9 11L11 9" stroke={colors.border} strokeWidth={1.5} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      {height >= MIN_LABELED_PAUSE_HEIGHT && (
        <AppText
          variant="footnote"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.pauseLabel}
        >
          Paused {formatDuration(durationMs)}
        </AppText>
      )}
    </View>
  );
}

/** Keeps a tall block's label at the top of the viewport until the block has scrolled past. */
function getStickyStyle(scrollOffset: Animated.Value, top: number, height: number) {
  const travel = height - MIN_BLOCK_HEIGHT;
  if (travel < MIN_STICKY_TRAVEL) {
    return undefined;
  }
  const translateY = scrollOffset.interpolate({
    inputRange: [CANVAS_PADDING_TOP + top, CANVAS_PADDING_TOP + top + travel],
    outputRange: [0, travel],
    extrapolate: 'clamp',
  });
  return { transform: [{ translateY }] };
}

interface EntryBlockProps {
  block: TimelineBlock;
  activity: CatalogActivity;
  now: number;
  getOffset(instant: number): number;
  scrollOffset: Animated.Value;
}

export function EntryBlock({ block, activity, now, getOffset, scrollOffset }: EntryBlockProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const palette = useActivityPalette(activity.color);
  const { entry, columnIndex, columnCount } = block;
  const top = getOffset(block.start);
  const height = getOffset(block.end) - top;
  const stickyStyle = useMemo(
    () => getStickyStyle(scrollOffset, top, height),
    [scrollOffset, top, height],
  );
  const isGrowing = isBlockGrowing(block, now);
  const durationMs = getBlockDuration(block, now);
  const duration = <LiveDuration durationMs={durationMs} measuredAt={isGrowing ? now : null} />;
  const details = [
    isGrowing ? 'Running' : formatTimeRange(entry, block.start),
    entry.pauseStartedAt !== null && 'Paused',
    entry.note,
  ].filter(Boolean);
  const isNarrow = columnCount > 1;

  return (
    <Touchable
      aria-label={[activity.path, formatDuration(durationMs), ...details].join(', ')}
      onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
      style={[
        styles.frame,
        {
          top,
          height,
          left: `${(100 * columnIndex) / columnCount}%`,
          width: `${100 / columnCount}%`,
        },
      ]}
    >
      <View
        style={[styles.block, { backgroundColor: palette.tint, borderLeftColor: palette.accent }]}
      >
        {getBlockPauses(block).map(pause => (
          <PauseBand
            key={pause.start}
            top={getOffset(pause.start) - top}
            height={getOffset(pause.end) - getOffset(pause.start)}
            durationMs={getLength(pause)}
          />
        ))}
        <Animated.View style={[styles.texts, { backgroundColor: palette.tint }, stickyStyle]}>
          <View style={styles.titleRow}>
            <AppText
              variant="cardTitle"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={layout.fill}
            >
              {isNarrow ? activity.name : activity.path}
            </AppText>
            {!isNarrow && (
              <AppText variant="cardTitle" tabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {duration}
              </AppText>
            )}
          </View>
          <AppText variant="footnote" numberOfLines={1} maxFontSizeMultiplier={1}>
            {isNarrow ? duration : details.join(' · ')}
          </AppText>
        </Animated.View>
      </View>
    </Touchable>
  );
}
