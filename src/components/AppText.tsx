import { createContext, useContext, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ThemeColors } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { styles, textVariants } from './AppText.styles';

export const MAX_FONT_SCALE = 2;
/** For text in a box of fixed size, such as a timeline block or a calendar cell. */
export const COMPACT_FONT_SCALE = 1.2;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the text size in a bar that does not scroll, which leaves room for the content. */
export function CompactText({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textVariants;
  color?: keyof ThemeColors;
  /** Uses figures of equal width, so that changing times do not shift. */
  tabular?: boolean;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  tabular,
  centered,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        textVariants[variant],
        { color: colors[color] },
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
    />
  );
}
