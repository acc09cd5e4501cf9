import { RADII, SHADOWS, SPACING, TOUCH_TARGET } from '../constants/theme';
import { defineStyles } from '../hooks/useTheme';
import { HEADER_OVERLAP } from './Header.styles';

export const useStyles = defineStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  overlapping: {
    marginTop: -HEADER_OVERLAP,
    marginHorizontal: SPACING.screen,
    padding: 10,
    zIndex: 1,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.raised,
  },
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
