import { useController, useWatch, type Control } from 'react-hook-form';
import { ActivitySelect } from '../../components/ActivitySelect';
import { FieldError, FormField } from '../../components/FormField';
import { RadioChips } from '../../components/RadioChips';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import type { Catalog } from '../../rules/catalog';
import { parseTargetMinutes, type GoalDraft } from '../../rules/goals/draft';
import { describeNudge, DIRECTION_NAMES } from '../../rules/goals/text';
import { GOAL_DIRECTIONS } from '../../types/goals';

const TARGET_TYPE_OPTIONS = [
  { label: 'An activity', value: 'activity' },
  { label: 'A group', value: 'group' },
];
const DIRECTION_OPTIONS = GOAL_DIRECTIONS.map(value => ({ label: DIRECTION_NAMES[value], value }));
const PERIOD_OPTIONS = [
  { label: 'Day', value: 'day' },
  { label: 'Week', value: 'week' },
  { label: 'Month', value: 'month' },
];
const SUGGESTED_DURATIONS = {
  day: ['15m', '30m', '1h', '2h', '8h'],
  week: ['1h', '3h', '5h', '10h', '40h'],
  month: ['5h', '10h', '20h', '40h', '80h'],
};

interface GoalFieldProps {
  control: Control<GoalDraft>;
}

export function SubjectField({ control, catalog }: GoalFieldProps & { catalog: Catalog }) {
  const { field: typeField } = useController({ control, name: 'targetType' });
  const { field, fieldState } = useController({ control, name: 'targetId' });
  const activities = catalog.activities.filter(
    ({ id, archived }) => !archived || id === field.value,
  );

  function changeTargetType(targetType: string) {
    if (targetType !== typeField.value) {
      typeField.onChange(targetType);
      field.onChange('');
    }
  }

  return (
    <FormField label="Goal for" error={fieldState.error?.message}>
      {catalog.groups.length > 0 && (
        <SegmentedControl
          label="Goal for"
          options={TARGET_TYPE_OPTIONS}
          value={typeField.value}
          onChange={changeTargetType}
        />
      )}
      {typeField.value === 'group' && (
        <RadioChips
          label="Group"
          options={catalog.groups.map(({ id, name }) => ({ label: name, value: id }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
      {typeField.value === 'activity' && (
        <ActivitySelect
          label="Activity"
          activities={activities}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </FormField>
  );
}

export function RuleFields({ control }: GoalFieldProps) {
  const { field: directionField } = useController({ control, name: 'direction' });
  const { field: periodField } = useController({
    control,
    name: 'period',
    rules: { deps: 'duration' },
  });
  return (
    <>
      <FormField
        label="Direction"
        hint={describeNudge({ direction: directionField.value, period: periodField.value })}
      >
        <SegmentedControl
          label="Direction"
          options={DIRECTION_OPTIONS}
          value={directionField.value}
          onChange={directionField.onChange}
        />
      </FormField>
      <FormField label="Period">
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={periodField.value}
          onChange={periodField.onChange}
        />
      </FormField>
    </>
  );
}

export function TargetField({ control }: GoalFieldProps) {
  const { field, fieldState } = useController({ control, name: 'duration' });
  const [period, direction] = useWatch({ control, name: ['period', 'direction'] });
  const label = direction === 'atLeast' ? 'Target' : 'Limit';
  const suggestions = SUGGESTED_DURATIONS[period];
  const targetMinutes = parseTargetMinutes(field.value);
  return (
    <FormField label={label}>
      <TextField
        ref={field.ref}
        label={label}
        value={field.value}
        onChangeText={field.onChange}
        isInvalid={fieldState.invalid}
        placeholder="1h 30m"
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
      />
      <FieldError message={fieldState.error?.message} />
      <RadioChips
        label="Suggested times"
        options={suggestions.map(value => ({ label: value, value }))}
        value={suggestions.find(value => parseTargetMinutes(value) === targetMinutes)}
        onChange={field.onChange}
      />
    </FormField>
  );
}
