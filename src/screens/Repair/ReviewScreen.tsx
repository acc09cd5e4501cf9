import CircleCheck from 'lucide-react-native/icons/circle-check';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { QueryError } from '../../components/QueryError';
import { StackScreen } from '../../components/StackScreen';
import { useQuery } from '../../hooks/useQuery';
import { loadReview } from '../../services/repair/review';
import type { ScreenProps } from '../../types/navigation';
import { ReviewItemCard } from './ReviewItemCard';

export function ReviewScreen({ navigation }: ScreenProps<'Review'>) {
  const { data: review, error } = useQuery(loadReview);
  const hasItems = review !== undefined && review.items.length > 0 && !error;
  return (
    <StackScreen title="To review" isScrollable={!hasItems}>
      <QueryError error={error} />
      {hasItems && (
        <CardList
          data={review.items}
          keyExtractor={item => item.key}
          getItemType={item => item.type}
          renderItem={({ item }) => <ReviewItemCard item={item} catalog={review.catalog} />}
        />
      )}
      {review?.items.length === 0 && !error && (
        <EmptyState
          icon={CircleCheck}
          title="Nothing to review"
          hint="Recent overlaps, very long entries and sync conflicts appear here."
          action={{ label: 'Back to Timeline', onPress: navigation.goBack }}
        />
      )}
    </StackScreen>
  );
}
