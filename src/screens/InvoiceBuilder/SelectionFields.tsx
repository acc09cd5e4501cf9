import { useController, type Control } from 'react-hook-form';
import { ActivityMultiSelect } from '../../components/ActivitySelect';
import { DateRangeFields } from '../../components/DateRangeFields';
import { FormField } from '../../components/FormField';
import { RangePresets } from '../../components/RangePresets';
import { useNow } from '../../hooks/useNow';
import { listSelectableActivities } from '../../rules/activitySelection';
import { getPeriodBounds } from '../../rules/calendar';
import type { Catalog } from '../../rules/catalog';
import type { InvoiceDraft } from '../../rules/invoices/draft';
import type { Interval } from '../../types/time';

interface SelectionFieldsProps {
  control: Control<InvoiceDraft>;
  catalog: Catalog;
  unbilledRange: Interval;
}

/** The fields that choose which entries are billed. */
export function SelectionFields({ control, catalog, unbilledRange }: SelectionFieldsProps) {
  const now = useNow(null);
  const { field: range } = useController({ control, name: 'range' });
  const { field: activityIds } = useController({ control, name: 'activityIds' });
  const presets = [
    { label: 'All unbilled', value: unbilledRange },
    { label: 'This month', value: getPeriodBounds('month', now) },
    { label: 'Last month', value: getPeriodBounds('month', now, { offset: -1 }) },
  ];
  return (
    <>
      <FormField label="Period" hint="Takes finished, unbilled entries that start on these days.">
        <RangePresets presets={presets} value={range.value} onChange={range.onChange} />
        <DateRangeFields value={range.value} onChange={range.onChange} />
      </FormField>
      <FormField label="Activities" hint="An activity includes its subcategories.">
        <ActivityMultiSelect
          label="Activities"
          activities={listSelectableActivities(catalog)}
          value={activityIds.value}
          onChange={activityIds.onChange}
        />
      </FormField>
    </>
  );
}
