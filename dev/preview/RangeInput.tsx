import { TOUCH_TARGET } from '../../src/constants/theme';
import { useTheme } from '../../src/hooks/useTheme';
import type { SliderProps } from '../../src/types/places';

const INPUT_STYLE = { height: TOUCH_TARGET, margin: 0 };

/** The browser's range input, in the role of the iOS slider. */
export function RangeInput({ label, valueText, onChange, ...rangeProps }: SliderProps) {
  const { colors } = useTheme();
  return (
    <input
      {...rangeProps}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={event => onChange(event.target.valueAsNumber)}
      style={{ ...INPUT_STYLE, accentColor: colors.link }}
    />
  );
}
