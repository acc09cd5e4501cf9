import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import { useQuery } from '../../hooks/useQuery';
import { loadReview } from '../../services/repair/review';
import { styles } from './ReviewBadge.styles';

const MAX_SHOWN_COUNT = 99;

/** Leads to "To review". Renders nothing while that list is empty. */
export function ReviewBadge() {
  const navigation = useNavigation();
  const itemCount = useQuery(loadReview).data?.items.length ?? 0;
  if (itemCount === 0) {
    return null;
  }
  const label = `${itemCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : itemCount} to review`;
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Review')}
      style={styles.target}
    >
      <Badge label={label} tone="warning" icon={TriangleAlert} />
    </Touchable>
  );
}
