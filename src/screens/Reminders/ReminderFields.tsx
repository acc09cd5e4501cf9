import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { ActivitySelect } from '../../components/ActivitySelect';
import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { FormField } from '../../components/FormField';
import { layout } from '../../components/layout.styles';
import { Touchable } from '../../components/Touchable';
import { useDevices } from '../../hooks/useServices';
import { listUnarchivedActivities, type Catalog } from '../../rules/catalog';
import { toggleItem } from '../../rules/collections';
import { listWeekdays } from '../../rules/format';
import type { ReminderDraft } from '../../rules/reminders';
import { toDisplayInstant, toTimeOfDay } from '../../rules/timeOfDay';
import { useStyles } from './ReminderFields.styles';

interface ReminderFieldProps {
  control: Control<ReminderDraft>;
}

export function TimeField({ control }: ReminderFieldProps) {
  const { DateTimePicker } = useDevices();
  const { field } = useController({ control, name: 'time' });
  return (
    <FormField label="Time">
      <View style={layout.wrap}>
        <DateTimePicker
          mode="time"
          label="Time"
          value={toDisplayInstant(field.value)}
          onChange={instant => field.onChange(toTimeOfDay(instant))}
        />
      </View>
    </FormField>
  );
}

export function WeekdaysField({
  control,
  weekStartsOn,
}: ReminderFieldProps & { weekStartsOn: number }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const longNames = listWeekdays(weekStartsOn, 'long');
  return (
    <FormField label="Days" error={fieldState.error?.message}>
      <View style={styles.weekdays}>
        {listWeekdays(weekStartsOn, 'narrow').map(({ weekday, name }, index) => {
          const isSelected = field.value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={longNames[index]?.name}
              aria-checked={isSelected}
              onPress={() => field.onChange(toggleItem(field.value, weekday).sort())}
              style={styles.target}
            >
              <View style={[styles.circle, isSelected && styles.selected]}>
                <AppText
                  variant="bodyStrong"
                  color={isSelected ? 'onPrimary' : 'text'}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {name}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

export function ActivityField({ control, catalog }: ReminderFieldProps & { catalog: Catalog }) {
  const { field } = useController({ control, name: 'activityId' });
  return (
    <FormField label="Activity" hint="Tapping the reminder offers to start this activity.">
      <ActivitySelect
        label="Activity"
        activities={listUnarchivedActivities(catalog)}
        value={field.value}
        onChange={field.onChange}
        isOptional
      />
    </FormField>
  );
}
