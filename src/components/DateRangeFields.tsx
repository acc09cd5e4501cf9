import { getPeriodBounds } from '../rules/calendar';
import type { Interval } from '../types/time';
import { DateRow } from './DateRow';

interface DateRangeFieldsProps {
  /** Whole days: `end` is the start of the day after the last one. */
  value: Interval;
  onChange(range: Interval): void;
}

/** "From" and "To" date pickers. Moving one past the other moves both. */
export function DateRangeFields({ value, onChange }: DateRangeFieldsProps) {
  function setFirstDay(instant: number) {
    const day = getPeriodBounds('day', instant);
    onChange({ start: day.start, end: Math.max(value.end, day.end) });
  }

  function setLastDay(instant: number) {
    const day = getPeriodBounds('day', instant);
    onChange({ start: Math.min(value.start, day.start), end: day.end });
  }

  return (
    <>
      <DateRow label="From" value={value.start} onChange={setFirstDay} />
      <DateRow
        label="To"
        value={getPeriodBounds('day', value.end - 1).start}
        onChange={setLastDay}
      />
    </>
  );
}
