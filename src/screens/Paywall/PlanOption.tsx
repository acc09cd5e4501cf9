import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layout.styles';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { BILLING_INTERVALS, describeOffer, PLAN_NAMES } from '../../rules/proText';
import type { Product } from '../../types/billing';
import { useStyles } from './PlanOption.styles';

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

export function PlanOption({ product, isSelected, disabled, onPress }: PlanOptionProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = isSelected ? CircleCheck : Circle;
  const name = PLAN_NAMES[product.plan];
  const interval = BILLING_INTERVALS[product.plan];
  const offer = describeOffer(product);
  const price = (
    <>
      <AppText variant="heading">{product.displayPrice}</AppText>
      <AppText variant="footnote" color="muted">
        {interval}
      </AppText>
    </>
  );
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${product.displayPrice} ${interval}, ${offer}`}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon size={22} color={isSelected ? colors.link : colors.muted} />
      <AdaptiveRow trailing={price} style={layout.fill}>
        <AppText variant="cardTitle">{name}</AppText>
        <AppText variant="caption" color={product.trialDays > 0 ? 'success' : 'muted'}>
          {offer}
        </AppText>
      </AdaptiveRow>
    </Touchable>
  );
}
