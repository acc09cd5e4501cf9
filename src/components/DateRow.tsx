import { View } from 'react-native';
import { useDevices } from '../hooks/useServices';
import type { DateTimePickerProps } from '../types/devices';
import { AppText } from './AppText';
import { layout } from './layout.styles';

/** A date picker with its label beside it. */
export function DateRow(pickerProps: Omit<DateTimePickerProps, 'mode'>) {
  const { DateTimePicker } = useDevices();
  return (
    <View style={layout.row}>
      <AppText variant="bodyStrong" style={layout.fill}>
        {pickerProps.label}
      </AppText>
      <DateTimePicker mode="date" {...pickerProps} />
    </View>
  );
}
