import { usePro } from '../hooks/usePro';
import type { ProFeature } from '../types/billing';
import { ProBadge } from './Badge';
import { FormField } from './FormField';
import { SelectButton } from './SelectButton';

interface LockedFieldProps {
  label: string;
  valueText: string;
  feature: ProFeature;
}

/** Shows a Pro field's value read-only, and opens the Paywall when pressed. */
export function LockedField({ label, valueText, feature }: LockedFieldProps) {
  const { openPaywall } = usePro();
  return (
    <FormField label={label} accessory={<ProBadge />}>
      <SelectButton
        label={label}
        valueText={valueText}
        isLocked
        onPress={() => openPaywall(feature)}
      />
    </FormField>
  );
}
