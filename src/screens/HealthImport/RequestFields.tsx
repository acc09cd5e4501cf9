import { useController, type Control } from 'react-hook-form';
import { ActivitySelect } from '../../components/ActivitySelect';
import { DateRangeFields } from '../../components/DateRangeFields';
import { FormField } from '../../components/FormField';
import { RangePresets } from '../../components/RangePresets';
import { getRecentDays } from '../../rules/calendar';
import { listUnarchivedActivities, type Catalog } from '../../rules/catalog';
import { type HealthRequest } from '../../rules/health/request';

const RANGE_PRESETS = [
  { label: '7 days', dayCount: 7 },
  { label: '30 days', dayCount: 30 },
  { label: '1 year', dayCount: 365 },
];

interface RequestFieldsProps {
  control: Control<HealthRequest>;
  catalog: Catalog;
  now: number;
}

export function RequestFields({ control, catalog, now }: RequestFieldsProps) {
  const activities = listUnarchivedActivities(catalog);
  const sleep = useController({ control, name: 'sleepActivityId' });
  // Choosing either activity clears the error that the sleep field shows.
  const workouts = useController({
    control,
    name: 'workoutActivityId',
    rules: { deps: 'sleepActivityId' },
  });
  const range = useController({ control, name: 'range' });
  const presets = RANGE_PRESETS.map(({ label, dayCount }) => ({
    label,
    value: getRecentDays(dayCount, now),
  }));
  const activityFields = [
    { label: 'Log sleep as', ...sleep },
    { label: 'Log workouts as', ...workouts },
  ];

  return (
    <>
      {activityFields.map(({ label, field, fieldState }) => (
        <FormField key={label} label={label} error={fieldState.error?.message}>
          <ActivitySelect
            label={label}
            activities={activities}
            isOptional
            value={field.value}
            onChange={field.onChange}
          />
        </FormField>
      ))}
      <FormField
        label="Dates"
        error={range.fieldState.error?.message}
        hint="A night belongs to the day you woke up."
      >
        <RangePresets presets={presets} value={range.field.value} onChange={range.field.onChange} />
        <DateRangeFields value={range.field.value} onChange={range.field.onChange} />
      </FormField>
    </>
  );
}
