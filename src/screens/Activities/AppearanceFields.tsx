import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { getIconComponent } from '../../components/activityIconComponents';
import { Button } from '../../components/Button';
import { ColorDot } from '../../components/ColorDot';
import { FormField } from '../../components/FormField';
import { Touchable } from '../../components/Touchable';
import { ACTIVITY_COLORS } from '../../constants/activityColors';
import { ACTIVITY_ICONS, COMMON_ACTIVITY_ICONS } from '../../constants/activityIcons';
import { useActivityPalette } from '../../hooks/useActivityPalette';
import { useTheme } from '../../hooks/useTheme';
import type { ActivityDraft } from '../../rules/activityDraft';
import { useStyles } from './AppearanceFields.styles';

export function ColorField({ control }: { control: Control<ActivityDraft> }) {
  const styles = useStyles();
  const { field } = useController({ control, name: 'color' });
  return (
    <FormField label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.grid}>
        {ACTIVITY_COLORS.map(({ name, value }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={name}
            aria-checked={value === field.value}
            onPress={() => field.onChange(value)}
            style={styles.cell}
          >
            <View
              style={[styles.option, styles.round, value === field.value && { borderColor: value }]}
            >
              <ColorDot color={value} size={34} />
            </View>
          </Touchable>
        ))}
      </View>
    </FormField>
  );
}

export function IconField({ control }: { control: Control<ActivityDraft> }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'icon' });
  const palette = useActivityPalette(useWatch({ control, name: 'color' }));
  const [isExpanded, setIsExpanded] = useState(false);
  const icons = Object.entries(ACTIVITY_ICONS).filter(
    ([name]) => isExpanded || name === field.value || COMMON_ACTIVITY_ICONS.has(name),
  );
  return (
    <FormField label="Icon">
      <View role="radiogroup" aria-label="Icon" style={styles.grid}>
        {icons.map(([name, { label }]) => {
          const Icon = getIconComponent(name);
          const isSelected = name === field.value;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={`${label} icon`}
              aria-checked={isSelected}
              onPress={() => field.onChange(name)}
              style={styles.cell}
            >
              <View
                style={[
                  styles.option,
                  isSelected && { borderColor: palette.accent, backgroundColor: palette.tint },
                ]}
              >
                <Icon size={23} color={isSelected ? palette.accent : colors.muted} />
              </View>
            </Touchable>
          );
        })}
      </View>
      <Button
        label={isExpanded ? 'Fewer icons' : 'More icons'}
        variant="secondary"
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </FormField>
  );
}
