import { useMemo, useRef, useState } from 'react';
import { Animated, View, type ScrollView } from 'react-native';
import { AppText } from '../../components/AppText';
import { SECOND_MS } from '../../constants/time';
import { floorToSecond, splitIntoHours } from '../../rules/calendar';
import { getActivity } from '../../rules/catalog';
import { formatHour } from '../../rules/format';
import { HOUR_HEIGHT } from '../../rules/timelineLayout';
import { useStyles } from './DayCanvas.styles';
import { EntryBlock } from './EntryBlock';
import { GapArea } from './GapButtons';
import { useDayLayout, type DayViewProps } from './useDayLayout';

/** How much of the time before the now line is visible when today opens. */
const RECENT_PAST_HEIGHT = 5.5 * HOUR_HEIGHT;

export function DayCanvas({ day, onGapPress }: DayViewProps) {
  const { bounds, catalog } = day;
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const { isToday, now, blocks, gaps, getOffset } = useDayLayout(day);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
        useNativeDriver: true,
      }),
    [scrollOffset],
  );

  function scrollToInitialOffset() {
    if (!hasScrolled.current) {
      hasScrolled.current = true;
      const firstStart = blocks.find(block => block.start > bounds.start)?.start ?? bounds.start;
      const offset = isToday
        ? getOffset(now) - RECENT_PAST_HEIGHT
        : getOffset(firstStart) - HOUR_HEIGHT / 2;
      scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    }
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      onScroll={handleScroll}
      scrollEventThrottle={1}
      onContentSizeChange={scrollToInitialOffset}
      contentContainerStyle={styles.content}
    >
      <View style={{ height: getOffset(bounds.end) }}>
        {splitIntoHours(bounds).map(({ start }) => (
          <View key={start} aria-hidden style={[styles.hour, { top: getOffset(start) }]}>
            <AppText
              variant="footnote"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.hourLabel}
            >
              {formatHour(start)}
            </AppText>
            <View style={styles.hourLine} />
          </View>
        ))}
        {gaps.map(gap => (
          <GapArea key={gap.start} gap={gap} getOffset={getOffset} onPress={onGapPress} />
        ))}
        <View style={styles.blocks}>
          {blocks.map(block => (
            <EntryBlock
              key={`${block.entry.id}-${block.start}`}
              block={block}
              activity={getActivity(catalog, block.entry.activityId)}
              now={now}
              getOffset={getOffset}
              scrollOffset={scrollOffset}
            />
          ))}
        </View>
        {isToday && (
          <View style={[styles.nowLine, { top: getOffset(floorToSecond(now) + SECOND_MS) }]} />
        )}
      </View>
    </Animated.ScrollView>
  );
}
