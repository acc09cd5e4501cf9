import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryError } from '../../components/QueryError';
import { StackScreen } from '../../components/StackScreen';
import { MAX_PLACES } from '../../constants/places';
import { useDialog } from '../../hooks/useDialog';
import { usePro } from '../../hooks/usePro';
import { useQuery } from '../../hooks/useQuery';
import { getPlaceLimitError } from '../../rules/placeDraft';
import { loadPlaces } from '../../services/places';
import type { ScreenProps } from '../../types/navigation';
import { PauseNotice } from './PauseNotice';
import { PlaceCard } from './PlaceCard';

export function PlacesScreen({ navigation }: ScreenProps<'Places'>) {
  const { data: overview, error } = useQuery(loadPlaces);
  const { runIfPro } = usePro();
  const showDialog = useDialog();
  if (!overview || error) {
    return (
      <StackScreen title="Places">
        <QueryError error={error} />
      </StackScreen>
    );
  }

  const { places, globalPauseReason, runningPlaceId } = overview;

  function openNewPlace() {
    const message = getPlaceLimitError(places.length);
    if (message) {
      showDialog({ title: 'No room for another place', message, actions: [], cancelLabel: 'OK' });
    } else {
      navigation.navigate('PlaceEditor', {});
    }
  }

  const addAction = {
    label: 'Add a place',
    icon: Plus,
    onPress: () => runIfPro('places', openNewPlace),
  };

  return (
    <StackScreen title="Places" footer={places.length > 0 && <Button {...addAction} />}>
      {globalPauseReason && <PauseNotice reason={globalPauseReason} />}
      {places.length === 0 && globalPauseReason !== 'permissionUndetermined' && (
        <EmptyState
          icon={MapPin}
          title="No places yet"
          hint="Add your office or your gym, and its timer starts when you arrive."
          action={addAction}
        />
      )}
      {places.map(place => (
        <PlaceCard
          key={place.id}
          place={place}
          isTracking={place.id === runningPlaceId}
          onPress={() => navigation.navigate('PlaceEditor', { placeId: place.id })}
        />
      ))}
      {places.length > 0 && (
        <AppText variant="caption" color="muted" centered>
          {`${places.length} of ${MAX_PLACES} places. Arriving starts a timer only if none is running, and iOS can take a few minutes to notice.`}
        </AppText>
      )}
    </StackScreen>
  );
}
