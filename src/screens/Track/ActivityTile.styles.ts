import { RADII, SHADOWS, SPACING } from '../../constants/theme';
import { defineStyles } from '../../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  tile: {
    flex: 1,
    padding: SPACING.card,
    gap: SPACING.gap,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  subcategory: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingLeft: 12,
    borderRadius: RADII.panel,
  },
  cornerIcon: { position: 'absolute', top: 16, right: 16 },
}));
