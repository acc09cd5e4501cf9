import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { useNow } from '../../hooks/useNow';
import { floorToSecond, splitIntoHours } from '../../rules/calendar';
import { getActivity } from '../../rules/catalog';
import { formatHour } from '../../rules/format';
import { containsInstant } from '../../rules/intervals';
import { computeTimelineLayout, HOUR_HEIGHT } from '../../rules/timelineLayout';
import type { TimelineDay } from '../../services/timeline';
import { useStyles } from './DayCanvas.styles';
import { EntryBlock } from './EntryBlock';

/** How much of the time before the now line is visible when today opens. */
const RECENT_PAST_HEIGHT = 5.5 * HOUR_HEIGHT;

export function DayCanvas({ day: { bounds, entries, catalog, loadedAt } }: { day: TimelineDay }) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const isToday = containsInstant(bounds, loadedAt);
  const now = useNow(isToday ? MINUTE_MS : null);
  const { blocks, getOffset } = computeTimelineLayout(entries, bounds, now);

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
    <ScrollView
      ref={scrollRef}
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
        <View style={styles.blocks}>
          {blocks.map(block => (
            <EntryBlock
              key={`${block.entry.id}-${block.start}`}
              block={block}
              activity={getActivity(catalog, block.entry.activityId)}
              now={now}
              getOffset={getOffset}
            />
          ))}
        </View>
        {isToday && (
          <View style={[styles.nowLine, { top: getOffset(floorToSecond(now) + SECOND_MS) }]} />
        )}
      </View>
    </ScrollView>
  );
}
