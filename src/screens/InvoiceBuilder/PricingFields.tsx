import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { CurrencySheet } from '../../components/CurrencySheet';
import { FormTextField } from '../../components/FormTextField';
import { ListRow, ListSection } from '../../components/ListSection';
import { SelectRow } from '../../components/SelectRow';
import type { InvoiceDraft } from '../../rules/invoices/draft';
import { ROUNDING_MINUTES } from '../../types/invoices';

const GROUPING_OPTIONS = [
  { label: 'Per entry', value: 'entry' },
  { label: 'Per activity and rate', value: 'activity' },
] as const;

const ROUNDING_OPTIONS = ROUNDING_MINUTES.map(minutes => ({
  label: minutes === 0 ? 'Exact time' : `Up to ${minutes} minutes`,
  value: minutes,
}));

/** The fields that turn the selected entries into lines and totals. */
export function PricingFields({ control }: { control: Control<InvoiceDraft> }) {
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  const { field: lineGrouping } = useController({ control, name: 'lineGrouping' });
  const { field: rounding } = useController({ control, name: 'roundingMinutes' });
  const { field: currency } = useController({ control, name: 'currency' });
  const [taxPercentage, taxLabel] = useWatch({ control, name: ['taxPercentage', 'taxLabel'] });
  return (
    <>
      <ListSection footnote="Rounding applies to each entry. The currency labels the amounts and converts nothing.">
        <SelectRow
          label="Lines"
          options={GROUPING_OPTIONS}
          value={lineGrouping.value}
          onChange={lineGrouping.onChange}
        />
        <SelectRow
          label="Rounding"
          options={ROUNDING_OPTIONS}
          value={rounding.value}
          onChange={rounding.onChange}
        />
        <ListRow
          title="Currency"
          value={currency.value}
          onPress={() => setIsCurrencySheetOpen(true)}
        />
      </ListSection>
      {isCurrencySheetOpen && (
        <CurrencySheet
          value={currency.value}
          onChange={currency.onChange}
          onClose={() => setIsCurrencySheetOpen(false)}
        />
      )}
      <FormTextField
        control={control}
        name="taxPercentage"
        label="Tax (%)"
        placeholder="No tax"
        inputMode="decimal"
      />
      {(taxPercentage !== '' || taxLabel !== '') && (
        <FormTextField
          control={control}
          name="taxLabel"
          label="Tax name"
          placeholder="VAT, GST or sales tax"
          returnKeyType="done"
        />
      )}
    </>
  );
}
