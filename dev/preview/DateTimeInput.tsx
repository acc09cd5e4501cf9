import dayjs from 'dayjs';
import { useState } from 'react';
import type { DateTimePickerProps } from '../../src/types/devices';

const MIN_DATE = '1970-01-01';

/** The browser's date and time inputs, in the role of the iOS picker. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimePickerProps) {
  const current = dayjs(value);
  const [incompleteText, setIncompleteText] = useState<string | null>(null);

  function handleChange(text: string) {
    const next = dayjs(
      mode === 'date'
        ? `${text}T${current.format('HH:mm:ss')}`
        : `${current.format('YYYY-MM-DD')}T${text}`,
    );
    // A date passes through empty and year-0002 values while it is being typed.
    const isComplete = next.isValid() && (mode === 'date' ? text >= MIN_DATE : text !== '');
    setIncompleteText(isComplete ? null : text);
    if (isComplete) {
      onChange(next.valueOf());
    }
  }

  return (
    <input
      className="date-time-input"
      type={mode}
      aria-label={label}
      value={incompleteText ?? current.format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm')}
      onChange={event => handleChange(event.target.value)}
      onBlur={() => setIncompleteText(null)}
    />
  );
}
