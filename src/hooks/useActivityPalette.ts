import { useMemo } from 'react';
import { getActivityPalette, type ActivityPalette } from '../rules/color';
import { useTheme } from './useTheme';

export function useActivityPalette(color: string): ActivityPalette {
  const theme = useTheme();
  return useMemo(() => getActivityPalette(color, theme), [color, theme]);
}
