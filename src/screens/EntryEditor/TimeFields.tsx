import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { layout } from '../../components/layout.styles';
import { TextField } from '../../components/TextField';
import { useDevices } from '../../hooks/useServices';
import { formatDurationInput, parseDurationInput } from '../../rules/durationInput';
import { getDuration } from '../../rules/entryTiming';
import { formatDuration } from '../../rules/format';
import type { EntryTiming } from '../../types/records';

interface InstantFieldProps {
  label: string;
  value: number;
  onChange(instant: number): void;
  error?: string;
  /** A value that would correct `error`. */
  suggestion?: { label: string; value: number };
}

export function InstantField({ label, value, onChange, error, suggestion }: InstantFieldProps) {
  const { DateTimePicker } = useDevices();
  return (
    <FormField label={label} error={error}>
      <View style={[layout.wrap, layout.stack]}>
        <DateTimePicker mode="date" label={`${label} date`} value={value} onChange={onChange} />
        <DateTimePicker mode="time" label={`${label} time`} value={value} onChange={onChange} />
      </View>
      {suggestion && (
        <Button
          label={suggestion.label}
          variant="secondary"
          onPress={() => onChange(suggestion.value)}
        />
      )}
    </FormField>
  );
}

interface DurationFieldProps {
  timing: EntryTiming;
  /** Receives null while the text is not a duration. */
  onChange(durationMs: number | null): void;
  error?: string;
}

export function DurationField({ timing, onChange, error }: DurationFieldProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const durationMs = getDuration(timing, timing.start);
  // The typed text stays for as long as it is invalid or still describes the entry.
  const showsTypedText =
    typedText !== null && (error !== undefined || parseDurationInput(typedText) === durationMs);
  const hint =
    timing.pausedMs > 0
      ? `Not counting ${formatDuration(timing.pausedMs)} of pauses. Changing it moves the end.`
      : 'Hours and minutes. Changing it moves the end.';
  return (
    <FormField label="Duration" hint={hint} error={error}>
      <TextField
        label="Duration"
        value={showsTypedText ? typedText : formatDurationInput(durationMs)}
        onChangeText={text => {
          setTypedText(text);
          onChange(parseDurationInput(text));
        }}
        isInvalid={error !== undefined}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        selectTextOnFocus
      />
    </FormField>
  );
}
