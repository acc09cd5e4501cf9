import { View } from 'react-native';
import { Chip } from './Chip';
import { layout } from './layout.styles';
import type { SelectProps } from './SegmentedControl';

/** A lighter alternative to SegmentedControl, for a choice inside a card. */
export function RadioChips<Value>({ label, options, value, onChange }: SelectProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
