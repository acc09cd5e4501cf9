import type { Interval } from '../types/time';
import { SegmentedControl, type SelectOption } from './SegmentedControl';

interface RangePresetsProps {
  presets: SelectOption<Interval>[];
  value: Interval;
  onChange(range: Interval): void;
}

/** Segments that each set a date range, such as "Last month". A custom range selects none. */
export function RangePresets({ presets, value, onChange }: RangePresetsProps) {
  const selected = presets.find(
    preset => preset.value.start === value.start && preset.value.end === value.end,
  );
  return (
    <SegmentedControl
      label="Period"
      options={presets}
      value={selected?.value}
      onChange={onChange}
    />
  );
}
