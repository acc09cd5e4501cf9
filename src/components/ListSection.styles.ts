import { RADII, SHADOWS, SPACING } from '../constants/theme';
import { defineStyles } from '../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  section: { gap: 8 },
  title: { marginTop: 8, marginHorizontal: 4 },
  footnote: { marginHorizontal: 4 },
  card: {
    borderRadius: RADII.panel,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
    overflow: 'hidden',
  },
  // Every row draws a top border. This offset clips the first one.
  rows: { marginTop: -1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  // On iOS, Switch defaults to `flex-start`.
  switch: { alignSelf: 'center' },
}));
