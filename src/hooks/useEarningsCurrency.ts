import { useAppSelector } from '../redux/store';
import { CURRENCY } from '../rules/settings';
import { useSetting } from './useSetting';

/** Returns the currency in which to show earnings, or undefined if they are hidden. */
export function useEarningsCurrency(): string | undefined {
  const isPro = useAppSelector(state => state.entitlement.isPro);
  const [currency] = useSetting(CURRENCY);
  return isPro ? currency : undefined;
}
