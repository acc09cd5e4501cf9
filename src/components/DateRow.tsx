import { useDevices } from '../hooks/useServices';
import type { DateTimePickerProps } from '../types/devices';
import { AdaptiveRow } from './AdaptiveRow';
import { AppText } from './AppText';

/** A date picker with its label beside it. */
export function DateRow(pickerProps: Omit<DateTimePickerProps, 'mode'>) {
  const { DateTimePicker } = useDevices();
  return (
    <AdaptiveRow trailing={<DateTimePicker mode="date" {...pickerProps} />}>
      <AppText variant="bodyStrong">{pickerProps.label}</AppText>
    </AdaptiveRow>
  );
}
