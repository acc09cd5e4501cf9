import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { EntryCard } from '../../components/EntryCard';
import { useEarningsCurrency } from '../../hooks/useEarningsCurrency';
import { getActivity } from '../../rules/catalog';
import { formatTimeRange } from '../../rules/format';
import type { TimelineDay } from '../../services/timeline';
import { styles } from './DayList.styles';

export function DayList({ day }: { day: TimelineDay }) {
  const navigation = useNavigation();
  const currency = useEarningsCurrency();
  return (
    <FlashList
      data={day.entries}
      keyExtractor={entry => entry.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item: entry }) => (
        <EntryCard
          entry={entry}
          activity={getActivity(day.catalog, entry.activityId)}
          timeText={formatTimeRange(entry, day.bounds.start)}
          currency={currency}
          onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
        />
      )}
    />
  );
}
