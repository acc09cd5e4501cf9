import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import { ListRow, ListSection } from '../../components/ListSection';
import { usePro } from '../../hooks/usePro';
import { useQuery } from '../../hooks/useQuery';
import { formatCount } from '../../rules/text';
import { loadPlaces } from '../../services/places';

export function AutomationSettings() {
  const navigation = useNavigation();
  const { isPro, openPaywall, runIfPro } = usePro();
  const places = useQuery(loadPlaces).data?.places ?? [];
  const pausedCount = places.filter(place => place.pauseReason !== null).length;
  // Existing places stay viewable after Pro has ended.
  const arePlacesLocked = !isPro && places.length === 0;

  return (
    <ListSection title="Automatic tracking">
      <ListRow
        title="Places"
        subtitle={
          pausedCount > 0
            ? `${formatCount(pausedCount, 'place')} paused`
            : 'Start a timer when you arrive'
        }
        icon={MapPin}
        isLocked={arePlacesLocked}
        onPress={() => (arePlacesLocked ? openPaywall('places') : navigation.navigate('Places'))}
      />
      <ListRow
        title="Calendar import"
        subtitle="Log an event with one tap"
        icon={CalendarPlus}
        isLocked={!isPro}
        onPress={() => runIfPro('calendar', () => navigation.navigate('CalendarImport'))}
      />
      <ListRow
        title="Health import"
        subtitle="Add sleep and workouts"
        icon={HeartPulse}
        isLocked={!isPro}
        onPress={() => runIfPro('health', () => navigation.navigate('HealthImport'))}
      />
    </ListSection>
  );
}
