import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useTheme } from '../hooks/useTheme';
import { addDays, countDaysBetween, floorToMinute } from '../rules/calendar';
import type { DateTimePickerProps } from '../types/devices';

export function DateTimePicker({ mode, label, value, onChange }: DateTimePickerProps) {
  const { colors } = useTheme();

  // UIDatePicker has no seconds, so a new date is applied to `value` in order to keep them.
  function handleChange(picked: number) {
    onChange(
      mode === 'time' ? floorToMinute(picked) : addDays(value, countDaysBetween(value, picked)),
    );
  }

  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      accentColor={colors.link}
      value={new Date(value)}
      onValueChange={(_event, date) => handleChange(date.getTime())}
    />
  );
}
