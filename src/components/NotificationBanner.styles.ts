import { RADII, SHADOWS, SPACING, TOUCH_TARGET } from '../constants/theme';
import { defineStyles } from '../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  banner: {
    position: 'absolute',
    left: SPACING.gap,
    right: SPACING.gap,
    marginTop: 6,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.raised,
  },
  mainRow: { flexDirection: 'row', alignItems: 'center' },
  message: { minHeight: TOUCH_TARGET, paddingVertical: SPACING.gap },
  links: {
    justifyContent: 'space-between',
    marginRight: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
