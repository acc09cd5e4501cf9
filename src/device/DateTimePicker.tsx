import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useTheme } from '../hooks/useTheme';
import { floorToMinute } from '../rules/calendar';
import type { DateTimePickerProps } from '../types/devices';

export function DateTimePicker({ mode, label, value, onChange }: DateTimePickerProps) {
  const { colors } = useTheme();
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      accentColor={colors.link}
      value={new Date(value)}
      onValueChange={(_event, date) =>
        onChange(mode === 'time' ? floorToMinute(date.getTime()) : date.getTime())
      }
    />
  );
}
