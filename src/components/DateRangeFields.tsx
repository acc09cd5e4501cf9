import { View } from 'react-native';
import { useDevices } from '../hooks/useServices';
import { getPeriodBounds } from '../rules/calendar';
import type { Interval } from '../types/time';
import { AppText } from './AppText';
import { layout } from './layout.styles';

interface DateRangeFieldsProps {
  /** Whole days: `end` is the start of the day after the last one. */
  value: Interval;
  onChange(range: Interval): void;
}

/** "From" and "To" date pickers. Moving one past the other moves both. */
export function DateRangeFields({ value, onChange }: DateRangeFieldsProps) {
  const { DateTimePicker } = useDevices();

  function setFirstDay(instant: number) {
    const day = getPeriodBounds('day', instant);
    onChange({ start: day.start, end: Math.max(value.end, day.end) });
  }

  function setLastDay(instant: number) {
    const day = getPeriodBounds('day', instant);
    onChange({ start: Math.min(value.start, day.start), end: day.end });
  }

  const fields = [
    { label: 'From', instant: value.start, setDay: setFirstDay },
    { label: 'To', instant: getPeriodBounds('day', value.end - 1).start, setDay: setLastDay },
  ];
  return fields.map(({ label, instant, setDay }) => (
    <View key={label} style={layout.row}>
      <AppText variant="bodyStrong" style={layout.fill}>
        {label}
      </AppText>
      <DateTimePicker mode="date" label={label} value={instant} onChange={setDay} />
    </View>
  ));
}
