import NativeSlider from '@react-native-community/slider';
import { TOUCH_TARGET } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import type { SliderProps } from '../types/places';

export function Slider({ label, value, valueText, min, max, step, onChange }: SliderProps) {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.border}
      onValueChange={onChange}
      style={{ height: TOUCH_TARGET }}
    />
  );
}
