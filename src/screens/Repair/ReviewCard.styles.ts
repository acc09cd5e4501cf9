import { RADII, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { defineStyles } from '../../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  card: { marginBottom: SPACING.gap, gap: 8 },
  titleRow: { justifyContent: 'space-between' },
  entry: {
    minHeight: TOUCH_TARGET,
    padding: 8,
    paddingRight: 12,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  actions: { marginTop: 4, rowGap: 8 },
  action: { flexGrow: 1, minHeight: TOUCH_TARGET },
}));
