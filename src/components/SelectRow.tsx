import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { ListRow } from './ListSection';
import { OptionRow } from './OptionRow';
import type { SelectProps } from './SegmentedControl';
import { Sheet } from './Sheet';

/** A ListRow that shows the selected option and opens a sheet with all of them. */
export function SelectRow<Value>({
  label,
  icon,
  options,
  value,
  onChange,
}: SelectProps<Value> & { icon?: LucideIcon }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={label}
        icon={icon}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map(option => (
              <OptionRow
                key={option.label}
                label={option.label}
                isSelected={option.value === value}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
