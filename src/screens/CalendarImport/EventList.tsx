import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { ActivitySelect } from '../../components/ActivitySelect';
import { ActivitySheet } from '../../components/ActivitySheet';
import { EmptyState } from '../../components/EmptyState';
import { FormField } from '../../components/FormField';
import { MINUTE_MS } from '../../constants/time';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { CALENDAR_ACTIVITY_ID, getUnloggableReason } from '../../rules/calendarEvents';
import { getActivity, listUnarchivedActivities } from '../../rules/catalog';
import { formatDuration } from '../../rules/format';
import { getLength } from '../../rules/intervals';
import {
  logCalendarEvent,
  type CalendarDay,
  type CalendarItem,
} from '../../services/calendarImport';
import { saveSetting } from '../../services/settings';
import { EventCard } from './EventCard';

export function EventList({ day }: { day: CalendarDay }) {
  const { bounds, catalog, defaultActivityId, items } = day;
  const navigation = useNavigation();
  const runAction = useAction();
  // An event that ends while the screen is open becomes loggable.
  const now = useNow(MINUTE_MS);
  const [itemWithoutActivity, setItemWithoutActivity] = useState<CalendarItem | null>(null);
  const activities = listUnarchivedActivities(catalog);

  function saveDefaultActivity(activityId: string | null) {
    return runAction(services => saveSetting(services, CALENDAR_ACTIVITY_ID, activityId));
  }

  /** Without `activityId`, the write decides, because the list may be stale. */
  function logItem(item: CalendarItem, activityId?: string) {
    setItemWithoutActivity(null);
    return runAction(
      services => logCalendarEvent(services, item, activityId),
      `Logged ${formatDuration(getLength(item))} from your calendar`,
    );
  }

  function handleItemPress(item: CalendarItem) {
    if (item.entryId !== null) {
      navigation.navigate('EntryEditor', { entryId: item.entryId });
    } else if (item.activityId !== null) {
      logItem(item);
    } else {
      setItemWithoutActivity(item);
    }
  }

  return (
    <>
      <FormField label="Log events as" hint="A title you’ve logged before keeps its activity.">
        <ActivitySelect
          label="Log events as"
          activities={activities}
          value={defaultActivityId}
          onChange={saveDefaultActivity}
        />
      </FormField>
      {items.length === 0 && (
        <EmptyState
          icon={CalendarDays}
          title="No events on this day"
          hint="Use the arrows to look at another day."
        />
      )}
      {items.map(item => (
        <EventCard
          key={item.externalId}
          item={item}
          activity={item.activityId === null ? null : getActivity(catalog, item.activityId)}
          dayStart={bounds.start}
          unloggableReason={item.entryId === null ? getUnloggableReason(item, now) : null}
          onPress={() => handleItemPress(item)}
        />
      ))}
      {itemWithoutActivity && (
        <ActivitySheet
          title="Log this event as"
          activities={activities}
          onSelect={activityId => logItem(itemWithoutActivity, activityId)}
          onClose={() => setItemWithoutActivity(null)}
        />
      )}
    </>
  );
}
