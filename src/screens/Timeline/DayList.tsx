import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { EntryCard } from '../../components/EntryCard';
import { useEarningsCurrency } from '../../hooks/useEarningsCurrency';
import { getActivity } from '../../rules/catalog';
import { formatTimeRange } from '../../rules/format';
import { styles } from './DayList.styles';
import { GapRow } from './GapButtons';
import { useDayLayout, type DayViewProps } from './useDayLayout';

export function DayList({ day, onGapPress }: DayViewProps) {
  const navigation = useNavigation();
  const currency = useEarningsCurrency();
  const { gaps } = useDayLayout(day);
  return (
    <FlashList
      data={[...day.entries, ...gaps].sort((a, b) => a.start - b.start)}
      keyExtractor={item => ('id' in item ? item.id : String(item.start))}
      getItemType={item => ('id' in item ? 'entry' : 'gap')}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item }) =>
        'id' in item ? (
          <EntryCard
            entry={item}
            activity={getActivity(day.catalog, item.activityId)}
            timeText={formatTimeRange(item, day.bounds.start)}
            currency={currency}
            onPress={() => navigation.navigate('EntryEditor', { entryId: item.id })}
          />
        ) : (
          <GapRow gap={item} onPress={onGapPress} />
        )
      }
    />
  );
}
