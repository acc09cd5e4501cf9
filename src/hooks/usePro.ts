import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../redux/store';
import type { ProFeature } from '../types/billing';

export function usePro() {
  const navigation = useNavigation();
  const isPro = useAppSelector(state => state.entitlement.isPro);
  const openPaywall = (feature?: ProFeature) => navigation.navigate('Paywall', { feature });
  return {
    isPro,
    openPaywall,
    /** Runs `action` for a Pro user, and opens the Paywall for any other. */
    runIfPro: (feature: ProFeature, action: () => void) =>
      isPro ? action() : openPaywall(feature),
  };
}
