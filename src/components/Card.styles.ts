import { RADII, SHADOWS, SPACING } from '../constants/theme';
import { defineStyles } from '../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADII.card,
    padding: SPACING.card,
    gap: SPACING.gap,
    boxShadow: SHADOWS.card,
  },
  edge: { borderLeftWidth: 4, paddingLeft: SPACING.card - 4 },
}));
