import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

/** Opened by a tap on the widget or the Live Activity, outside their buttons. */
const TRACK_URL = 'daystripe://track';

/** Shows the Track tab when its link opens. A cold start is already there. */
export function useTrackLink() {
  const navigation = useNavigation();
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url === TRACK_URL) {
        navigation.navigate('Tabs', { screen: 'Track' }, { pop: true });
      }
    });
    return () => subscription.remove();
  }, [navigation]);
}
