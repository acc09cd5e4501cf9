import { useMemo } from 'react';
import { useTheme } from '../../hooks/useTheme';
import { getActivityPalette } from '../../rules/color';
import type { SeriesLabel } from '../../rules/insights/series';

/** Returns the colour of each series, adjusted to contrast with a card. */
export function useSeriesColors(series: readonly SeriesLabel[]): string[] {
  const theme = useTheme();
  return useMemo(
    () => series.map(({ color }) => getActivityPalette(color, theme).accent),
    [series, theme],
  );
}
