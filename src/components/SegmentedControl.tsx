import { View } from 'react-native';
import { AppText } from './AppText';
import { useStyles } from './SegmentedControl.styles';
import { Touchable } from './Touchable';

export interface SelectOption<Value> {
  label: string;
  value: Value;
}

export interface SelectProps<Value> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SelectProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
