import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { View } from 'react-native';
import { ActivitySheet } from '../../components/ActivitySheet';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { layout } from '../../components/layout.styles';
import { ListRow, ListSection } from '../../components/ListSection';
import { QueryError } from '../../components/QueryError';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { formatDuration, formatTimeRange } from '../../rules/format';
import { getLength } from '../../rules/intervals';
import { logCalendarEvent, type CalendarItem } from '../../services/calendarImport';
import {
  fillGap,
  listGapEvents,
  loadGapOptions,
  type GapOptions,
} from '../../services/repair/gaps';
import type { Interval } from '../../types/time';
import { styles } from './GapSheet.styles';

const TITLE = 'Fill this gap';

interface GapSheetProps {
  gap: Interval;
  onClose(): void;
}

function GapChoices({ gap, options, onClose }: GapSheetProps & { options: GapOptions }) {
  const { activities, overnightGap } = options;
  const runAction = useAction();
  const [isOvernight, setIsOvernight] = useState(false);
  // A tapped event waits here if it has no activity to be logged under.
  const [pendingEvent, setPendingEvent] = useState<CalendarItem | null>(null);
  const interval = isOvernight && overnightGap ? overnightGap : gap;
  const { data: events = [] } = useQuery(listGapEvents, interval);
  const getName = (activityId: string | null) =>
    activities.find(({ id }) => id === activityId)?.name;

  function logTime(activityId: string, event: CalendarItem | null) {
    onClose();
    runAction(
      services =>
        event
          ? logCalendarEvent(services, event, activityId)
          : fillGap(services, interval, activityId),
      `Logged ${formatDuration(getLength(event ?? interval))} of ${getName(activityId)}`,
    );
  }

  function selectEvent(event: CalendarItem) {
    if (event.activityId === null) {
      setPendingEvent(event);
    } else {
      logTime(event.activityId, event);
    }
  }

  const shownInterval = pendingEvent ?? interval;
  const header = (
    <View style={styles.header}>
      <AppText color="muted">
        {[
          pendingEvent?.title,
          formatTimeRange(shownInterval, gap.start),
          formatDuration(getLength(shownInterval)),
        ]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      {overnightGap && !pendingEvent && (
        <View style={layout.wrap}>
          <Chip
            role="checkbox"
            icon={Moon}
            label={`Across midnight: ${formatDuration(getLength(overnightGap))}`}
            isSelected={isOvernight}
            onPress={() => setIsOvernight(!isOvernight)}
          />
        </View>
      )}
      {events.length > 0 && !pendingEvent && (
        <ListSection title="From your calendar">
          {events.map(event => (
            <ListRow
              key={event.externalId}
              icon={CalendarPlus}
              title={event.title || 'Untitled event'}
              subtitle={[formatTimeRange(event, gap.start), getName(event.activityId)]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => selectEvent(event)}
            />
          ))}
        </ListSection>
      )}
      <SectionHeading style={styles.listTitle}>Likeliest first</SectionHeading>
    </View>
  );

  return (
    <ActivitySheet
      title={pendingEvent ? 'Log this event as' : TITLE}
      activities={activities}
      firstRow={header}
      onSelect={activityId => logTime(activityId, pendingEvent)}
      onClose={onClose}
    />
  );
}

/** Opens once the activities are ranked, so that none moves under the user's finger. */
export function GapSheet({ gap, onClose }: GapSheetProps) {
  const { data: options, error } = useQuery(loadGapOptions, gap);
  if (options) {
    return <GapChoices gap={gap} options={options} onClose={onClose} />;
  }
  return error === undefined ? null : (
    <Sheet title={TITLE} onClose={onClose}>
      <QueryError error={error} />
    </Sheet>
  );
}
